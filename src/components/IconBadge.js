import { View } from 'react-native';

import { getToneColors, radius, useTheme } from '../theme';

/**
 * An outline icon on a tinted square or circle.
 * @param {{icon: import('lucide-react-native').LucideIcon, tone?: import('../theme/colors').Tone,
 *   size?: number, isRound?: boolean}} props
 */
export function IconBadge({ icon: Icon, tone = 'accent', size = 40, isRound }) {
  const { foreground, background } = getToneColors(useTheme().colors, tone);
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: isRound ? radius.pill : size * 0.3,
        backgroundColor: background,
      }}
    >
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}
