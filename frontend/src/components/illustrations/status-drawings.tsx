import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { DrawingColors } from './drawing-colors';

function DocumentSheet({
  paper,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path
        d="M46 188V54a12 12 0 0 1 12-12h80a12 12 0 0 1 12 12v134z"
        fill={paper}
      />
      <Rect x={62} y={62} width={18} height={18} rx={5} fill={yellow} />
      <Rect x={62} y={96} width={18} height={18} rx={5} fill={purple} />
      <Rect x={62} y={130} width={18} height={18} rx={5} fill={green} />
      <Path d="M94 71h38m-38 34h30m-30 34h24" stroke={line} strokeWidth={7} />
    </>
  );
}

export function SearchDrawing(colors: DrawingColors): ReactElement {
  return (
    <>
      <DocumentSheet {...colors} />
      <Circle
        cx={142}
        cy={124}
        r={31}
        fill={colors.paper}
        stroke={colors.accent}
        strokeWidth={11}
      />
      <Path d="m166 149 22 25" stroke={colors.accent} strokeWidth={14} />
      <Path
        d="M127 122a16 16 0 0 1 14-13"
        stroke={colors.line}
        strokeWidth={5}
      />
    </>
  );
}

export function ImportDrawing(colors: DrawingColors): ReactElement {
  return (
    <>
      <DocumentSheet {...colors} />
      <Circle cx={154} cy={140} r={33} fill={colors.accent} />
      <Path
        d="M154 124v31m-13-12 13 13 13-13"
        stroke={colors.paper}
        strokeWidth={7}
      />
    </>
  );
}

export function ErrorDrawing({
  paper,
  accent,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path
        d="M66 130a30 30 0 0 1-4-59.7A44 44 0 0 1 146 62a34 34 0 0 1 8 68z"
        fill={paper}
      />
      <Circle cx={92} cy={90} r={5.5} fill={accent} />
      <Circle cx={128} cy={90} r={5.5} fill={accent} />
      <Path d="M99 113q11-10 22 0" stroke={accent} strokeWidth={5} />
      <Path
        d="m116 138-19 25h14l-5 20 22-28h-14l8-17z"
        fill={yellow}
        stroke={yellow}
        strokeWidth={3}
      />
      <Path d="m72 146-6 16" stroke={purple} strokeWidth={8} />
      <Path d="m156 146-6 16" stroke={green} strokeWidth={8} />
      <Circle cx={178} cy={52} r={5} fill={line} />
    </>
  );
}

export function StudentDrawing({
  paper,
  accent,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Rect x={42} y={160} width={136} height={27} rx={8} fill={green} />
      <Rect x={58} y={168} width={120} height={11} fill={paper} />
      <Rect x={52} y={133} width={120} height={27} rx={8} fill={purple} />
      <Rect x={52} y={141} width={104} height={11} fill={paper} />
      <Path d="M72 90h76v28c0 20-76 20-76 0z" fill={paper} />
      <Path
        d="M110 46l76 30-76 30-76-30z"
        fill={accent}
        stroke={accent}
        strokeWidth={8}
      />
      <Path d="m110 76 62 10v24" stroke={yellow} strokeWidth={5} />
      <Circle cx={172} cy={116} r={8} fill={yellow} />
    </>
  );
}

export function MailDrawing({
  paper,
  accent,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path d="M40 104l70-52 70 52v84H40z" fill={accent} />
      <Rect x={58} y={46} width={104} height={110} rx={10} fill={paper} />
      <Circle cx={84} cy={82} r={9} fill={yellow} />
      <Circle cx={110} cy={82} r={9} fill={purple} />
      <Circle cx={136} cy={82} r={9} fill={green} />
      <Path d="M90 108h40" stroke={line} strokeWidth={7} />
      <Path d="m40 104 70 42 70-42v84H40z" fill={accent} />
      <Path d="m54 176 34-26m78 26-34-26" stroke={paper} strokeWidth={4} />
    </>
  );
}
