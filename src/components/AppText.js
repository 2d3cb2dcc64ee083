import { Text } from 'react-native';

import { typography, useTheme } from '../theme';

const MAX_FONT_SCALE = 2;

/**
 * @param {import('react-native').TextProps & {variant?: keyof typeof typography,
 *   color?: keyof import('../theme/colors').Colors, isCentered?: boolean}} props
 */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
