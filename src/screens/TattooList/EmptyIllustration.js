import { useWindowDimensions } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { FlowerDrawing, SHADED_FLOWER } from '../../components/FlowerDrawing';
import { skinTypeColors, useTheme } from '../../theme';

const VIEW_WIDTH = 320;
const VIEW_HEIGHT = 220;
const MAX_WINDOW_HEIGHT_RATIO = 0.26;

/** In drawing order. `progress` is the filled share of the line under each photo. */
const PRINTS = [
  { transform: 'translate(66 122) rotate(-11)', inkOpacity: 1, progress: 0.06 },
  { transform: 'translate(160 104)', inkOpacity: 0.45, progress: 0.55 },
  { transform: 'translate(254 122) rotate(11)', inkOpacity: 0.12, progress: 0.95 },
];

/** Three prints of one tattoo, each fainter than the last. */
export function EmptyIllustration() {
  const { colors } = useTheme();
  const height = Math.min(VIEW_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO);
  const lineProps = { strokeWidth: 4, strokeLinecap: 'round' };
  return (
    <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      <Circle cx={160} cy={110} r={108} fill={colors.accentTint} />
      {PRINTS.map(({ transform, inkOpacity, progress }) => (
        <G key={transform} transform={transform}>
          <Rect
            x={-52}
            y={-70}
            width={104}
            height={140}
            rx={14}
            fill={colors.card}
            stroke={colors.cardBorder}
            strokeWidth={1.5}
          />
          <Rect x={-45} y={-63} width={90} height={106} rx={9} fill={skinTypeColors[3]} />
          <FlowerDrawing
            {...SHADED_FLOWER}
            transform="translate(0 -10) scale(1.45)"
            strokeWidth={1}
            opacity={inkOpacity}
          />
          <Path d="M-40,56h80" stroke={colors.cardBorder} {...lineProps} />
          <Path d={`M-40,56h${80 * progress}`} stroke={colors.accent} {...lineProps} />
        </G>
      ))}
    </Svg>
  );
}
