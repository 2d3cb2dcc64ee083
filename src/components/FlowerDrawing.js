import { Circle, G, Path } from 'react-native-svg';

import { inkColors } from '../theme';

const PETAL_PATH = 'M0,-4C-7,-8 -7,-16 0,-21C7,-16 7,-8 0,-4Z';
const PETAL_VEIN_PATH = 'M0,-6V-13';
const LEAF_PATH = 'M0,-12C-4,-16 -3,-21 0,-25C3,-21 4,-16 0,-12Z';
const PETAL_ANGLES = [0, 60, 120, 180, 240, 300];

/**
 * A flower tattoo for illustrations, as an SVG group of radius 25 around the origin.
 * `petalFills` repeats around the flower. Without `leafFill` it has no leaves.
 * @param {import('react-native-svg').GProps & {petalFills?: string[], petalOpacity?: number,
 *   centerFill?: string, leafFill?: string, veinColor?: string}} props
 */
export function FlowerDrawing(props) {
  const { petalFills = ['none'], petalOpacity = 1, centerFill = 'none', ...otherProps } = props;
  const { leafFill, veinColor, ...groupProps } = otherProps;
  return (
    <G
      stroke={inkColors.black}
      strokeWidth={1.4}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...groupProps}
    >
      {PETAL_ANGLES.map((angle, index) => (
        <G key={angle} transform={`rotate(${angle})`}>
          {leafFill && <Path d={LEAF_PATH} transform="rotate(30)" fill={leafFill} stroke="none" />}
          <Path
            d={PETAL_PATH}
            fill={petalFills[index % petalFills.length]}
            fillOpacity={petalOpacity}
          />
          {veinColor && <Path d={PETAL_VEIN_PATH} stroke={veinColor} strokeWidth={0.9} />}
        </G>
      ))}
      <Circle r={3.6} fill={centerFill} />
    </G>
  );
}

/** `FlowerDrawing` props for black lines with gray shading. */
export const SHADED_FLOWER = {
  petalFills: [inkColors.black],
  petalOpacity: 0.2,
  centerFill: inkColors.black,
  leafFill: inkColors.black,
  veinColor: inkColors.black,
};
