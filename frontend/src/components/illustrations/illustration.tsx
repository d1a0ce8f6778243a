import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/theme/use-theme';

import {
  AnnouncementsDrawing,
  CalendarDrawing,
  ChoresDrawing,
  HouseDrawing,
  MoneyDrawing,
  ShoppingDrawing,
} from './feature-drawings';
import {
  ErrorDrawing,
  ImportDrawing,
  MailDrawing,
  SearchDrawing,
  StudentDrawing,
} from './status-drawings';

const DRAWINGS = {
  house: HouseDrawing,
  chores: ChoresDrawing,
  money: MoneyDrawing,
  shopping: ShoppingDrawing,
  calendar: CalendarDrawing,
  announcements: AnnouncementsDrawing,
  search: SearchDrawing,
  error: ErrorDrawing,
  student: StudentDrawing,
  import: ImportDrawing,
  mail: MailDrawing,
} as const;

const VIEW_BOX_WIDTH = 220;
const VIEW_BOX_HEIGHT = 210;

export type IllustrationName = keyof typeof DRAWINGS;

/** A decorative drawing on the shared backdrop: a tinted circle and a ground line. `size` is its width. */
export function Illustration({
  name,
  size = VIEW_BOX_WIDTH,
}: {
  name: IllustrationName;
  size?: number;
}): ReactElement {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={(size * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Circle cx={110} cy={103} r={99} fill={colors.primaryContainer} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Drawing
            paper={colors.illustrationPaper}
            accent={colors.illustrationAccent}
            line={colors.illustrationLine}
            yellow={colors.illustrationYellow}
            green={colors.illustrationGreen}
            purple={colors.illustrationPurple}
          />
          <Path
            d="M6 188h208"
            stroke={colors.illustrationGround}
            strokeWidth={4.5}
          />
        </G>
      </Svg>
    </View>
  );
}
