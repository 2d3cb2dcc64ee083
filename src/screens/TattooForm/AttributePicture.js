import Svg, { Circle, G, Path } from 'react-native-svg';

import { FlowerDrawing, SHADED_FLOWER } from '../../components/FlowerDrawing';
import { inkColors, skinTypeColors, useTheme } from '../../theme';
import { BodyPicture } from './BodyPicture';

const { paper, black, red, blue, green, yellow } = inkColors;

const SIZE = 56;
const STAR_PATH = 'M-1,-15L4,-4L15,-5L6,3L10,14L-1,8L-10,15L-7,3L-15,-4L-4,-5Z';
const HEART_PATH = 'M0,24C-34,2 -22,-28 0,-13C22,-28 34,2 0,24Z';

const SOLID_FLOWER = { ...SHADED_FLOWER, petalOpacity: 1, veinColor: paper };
const FLOWERS_BY_INK_AMOUNT = {
  minimal: { strokeWidth: 0.9 },
  moderate: SHADED_FLOWER,
  significant: { ...SOLID_FLOWER, strokeWidth: 2.4 },
};
const FLOWERS_BY_COLORS = {
  black: SOLID_FLOWER,
  mostly_black_red: { ...SOLID_FLOWER, centerFill: red, leafFill: red },
  black_red_other: { ...SOLID_FLOWER, petalFills: [black, red], leafFill: green },
  multicolor: { petalFills: [blue, red, yellow], centerFill: yellow, leafFill: green },
};

const SCAR_PATHS = ['M-11,5Q-2,1 11,-7', 'M-14,-5Q-7,-7 2,-15', 'M-3,15Q5,9 15,4'];
const SCARS = {
  none: { count: 0 },
  minimal: { count: 1, width: 1.5 },
  moderate: { count: 2, width: 3 },
  significant: { count: 3, width: 5 },
};
const DEFAULT_SKIN_TYPE = 3;

/**
 * The picture for one value of a Kirby-Desai attribute. Scars are drawn on `skinType`.
 * @param {{attribute: string, value: string | number, skinType: number | null}} props
 */
export function AttributePicture({ attribute, value, skinType }) {
  if (attribute === 'location') return <BodyPicture location={value} />;
  if (attribute === 'skinType') return <Swatch fill={skinTypeColors[value]} />;
  if (attribute === 'scarring') {
    return (
      <Swatch fill={skinTypeColors[skinType ?? DEFAULT_SKIN_TYPE]}>
        <Scars {...SCARS[value]} />
      </Swatch>
    );
  }
  return (
    <Swatch fill={paper}>
      {attribute === 'inkAmount' && <InkAmountDrawing inkAmount={value} />}
      {attribute === 'colors' && <FlowerDrawing {...FLOWERS_BY_COLORS[value]} />}
      {value === 'cover_up' && <Path d={HEART_PATH} fill={blue} opacity={0.45} />}
      {attribute === 'layering' && <FlowerDrawing {...SHADED_FLOWER} transform="scale(0.85)" />}
    </Swatch>
  );
}

function Swatch({ fill, children }) {
  const { colors } = useTheme();
  return (
    <Svg width={SIZE} height={SIZE} viewBox="-32 -32 64 64">
      <Circle r={31} fill={fill} stroke={colors.cardBorder} />
      {children}
    </Svg>
  );
}

function InkAmountDrawing({ inkAmount }) {
  if (inkAmount !== 'amateur') return <FlowerDrawing {...FLOWERS_BY_INK_AMOUNT[inkAmount]} />;
  return (
    <Path
      d={STAR_PATH}
      fill="none"
      stroke={black}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeDasharray="0.1 2.8"
    />
  );
}

function Scars({ count, width }) {
  return SCAR_PATHS.slice(0, count).map((path) => (
    <G key={path} fill="none" strokeWidth={width} strokeLinecap="round">
      <Path d={path} stroke={black} opacity={0.25} transform="translate(0.8 1.2)" />
      <Path d={path} stroke={paper} opacity={0.8} />
    </G>
  ));
}
