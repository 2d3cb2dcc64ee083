import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../theme';

/** The figure's right half, as tapering shapes; the left half is its mirror image. */
const HALF_PATHS = {
  head_neck: 'M0,13H2.2L2.6,17.4H0Z',
  upper_trunk: 'M0,18.6H4C8,19.2 12,20 13.4,23.4L9.2,27.4L8,36H0Z',
  lower_trunk: 'M0,37.2H7.9C7.6,41 9.4,45 9.6,48.4L1,53.4H0Z',
  proximal_limb:
    'M13.9,24.6C15.2,28 15.8,33 16.8,38L12.6,39.2L9.9,28.4Z' +
    'M9.7,49.8C10.2,57 9,64 8.2,70.4H2.8C2.2,65 1.2,60 1.1,54.8Z',
  distal_limb:
    'M17.1,39.2C19,43 19.4,47 20,50.4C22,53 22,57.4 20.2,57.8C18.2,58 17,54.4 17.2,51.2L12.9,40.4Z' +
    'M8.2,71.6C9.2,77 7.8,84 7.2,89.6L9.6,93.4Q9.8,95 8,95H4.6Q3.4,95 3.6,93L3.9,89.6C3.2,83 2.2,77 2.8,71.6Z',
};
const VIEW_WIDTH = 48;
const VIEW_HEIGHT = 96;

/**
 * A figure with one body location highlighted.
 * @param {{location: string}} props
 */
export function BodyPicture({ location }) {
  const { colors } = useTheme();
  const getFill = (region) =>
    region === location ? { fill: colors.accent } : { fill: colors.controlBorder, opacity: 0.4 };
  return (
    <Svg width={40} height={80} viewBox={`${-VIEW_WIDTH / 2} 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      {Object.entries(HALF_PATHS).map(([region, path]) => (
        <G key={region} {...getFill(region)}>
          {region === 'head_neck' && <Circle cy={7.6} r={6.4} />}
          <Path d={path} />
          <Path d={path} transform="translate(0.2 0) scale(-1 1)" />
        </G>
      ))}
    </Svg>
  );
}
