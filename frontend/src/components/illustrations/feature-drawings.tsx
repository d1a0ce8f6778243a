import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import type { DrawingColors } from './drawing-colors';

export function HouseDrawing({
  paper,
  accent,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path d="M34 96 110 32l76 64v92H34z" fill={paper} />
      <Path d="M22 101 110 29l88 72" stroke={accent} strokeWidth={13} />
      <Circle cx={110} cy={85} r={12.5} fill={purple} />
      <Rect x={49} y={117} width={27} height={27} rx={7} fill={yellow} />
      <Rect x={144} y={117} width={27} height={27} rx={7} fill={green} />
      <Path d="M90 188v-46a20 20 0 0 1 40 0v46z" fill={accent} />
    </>
  );
}

export function ChoresDrawing({
  paper,
  accent,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path d="M84 34 62 134" stroke={accent} strokeWidth={10} />
      <Path d="M47 138l30 6 7 44H24z" fill={yellow} />
      <Path d="M47 135l30 6" stroke={purple} strokeWidth={13} />
      <Path d="M46 170l-5 18m21-16-1 16" stroke={paper} strokeWidth={4} />
      <Circle cx={126} cy={107} r={16} fill={paper} />
      <Circle cx={150} cy={101} r={20} fill={paper} />
      <Circle cx={168} cy={112} r={11} fill={paper} />
      <Path d="M105 120h78l-9 68h-60z" fill={paper} />
      <Path d="M102 120h84" stroke={accent} strokeWidth={12} />
      <Circle cx={144} cy={157} r={18} fill={green} />
      <Path d="m136 157 6 6 11-12" stroke={paper} strokeWidth={5} />
      <Circle cx={128} cy={62} r={9} fill={purple} />
      <Circle cx={156} cy={52} r={6} fill={yellow} />
      <Circle cx={174} cy={72} r={5} fill={line} />
    </>
  );
}

export function MoneyDrawing({
  paper,
  accent,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path d="M58 40l13 8 13-8 13 8 13-8 13 8 13-8v90H58z" fill={paper} />
      <Path d="M74 68h46M74 85h28" stroke={line} strokeWidth={7} />
      <Rect
        x={112}
        y={78}
        width={44}
        height={62}
        rx={7}
        fill={green}
        transform="rotate(14 134 109)"
      />
      <Rect x={38} y={108} width={126} height={80} rx={16} fill={accent} />
      <Rect x={122} y={133} width={48} height={30} rx={12} fill={paper} />
      <Circle cx={139} cy={148} r={6} fill={purple} />
      <Circle cx={170} cy={60} r={17} fill={yellow} />
      <Circle cx={170} cy={60} r={9} stroke={paper} strokeWidth={3.5} />
      <Rect x={170} y={175} width={32} height={12} rx={6} fill={yellow} />
    </>
  );
}

export function ShoppingDrawing({
  paper,
  accent,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Rect
        x={58}
        y={38}
        width={26}
        height={96}
        rx={13}
        fill={yellow}
        transform="rotate(-14 71 86)"
      />
      <Path d="m59 61 11-6m-7 22 11-6" stroke={paper} strokeWidth={4} />
      <Path d="M94 68l10-16h20l10 16v56H94z" fill={paper} />
      <Rect x={103} y={41} width={22} height={13} rx={4} fill={purple} />
      <Rect x={94} y={80} width={40} height={15} fill={line} />
      <Circle cx={154} cy={97} r={22} fill={green} />
      <Path d="M154 77c0-6 3-10 8-12" stroke={accent} strokeWidth={5} />
      <Path d="M42 116h136l-14 72H56z" fill={paper} />
      <Path d="M36 116h148" stroke={accent} strokeWidth={13} />
      <Path
        d="m78 141 3 28m29-28v28m32-28-3 28"
        stroke={line}
        strokeWidth={8}
      />
    </>
  );
}

export function CalendarDrawing({
  paper,
  accent,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path d="M42 76h136v112H42z" fill={paper} />
      <Path
        d="M42 84V68a16 16 0 0 1 16-16h104a16 16 0 0 1 16 16v16z"
        fill={accent}
      />
      <Path d="M76 41v22m68-22v22" stroke={yellow} strokeWidth={11} />
      <Rect x={60} y={102} width={26} height={26} rx={7} fill={line} />
      <Rect x={97} y={102} width={26} height={26} rx={7} fill={purple} />
      <Rect x={134} y={102} width={26} height={26} rx={7} fill={line} />
      <Rect x={60} y={141} width={26} height={26} rx={7} fill={yellow} />
      <Rect x={97} y={141} width={26} height={26} rx={7} fill={line} />
      <Rect x={134} y={141} width={26} height={26} rx={7} fill={green} />
    </>
  );
}

export function AnnouncementsDrawing({
  paper,
  accent,
  line,
  yellow,
  green,
  purple,
}: DrawingColors): ReactElement {
  return (
    <>
      <Path d="M66 160v26m88-26v26" stroke={accent} strokeWidth={10} />
      <Rect
        x={36}
        y={50}
        width={148}
        height={110}
        rx={14}
        fill={paper}
        stroke={accent}
        strokeWidth={10}
      />
      <Rect
        x={56}
        y={76}
        width={56}
        height={60}
        rx={7}
        fill={yellow}
        transform="rotate(-6 84 106)"
      />
      <Path d="m69 103 30-3m-28 17 19-2" stroke={paper} strokeWidth={5} />
      <Circle cx={81} cy={77} r={7} fill={accent} />
      <Rect
        x={126}
        y={74}
        width={38}
        height={36}
        rx={7}
        fill={green}
        transform="rotate(7 145 92)"
      />
      <Circle cx={147} cy={74} r={6} fill={purple} />
      <Path d="M128 127h36m-36 13h22" stroke={line} strokeWidth={6} />
    </>
  );
}
