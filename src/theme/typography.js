import { Platform } from 'react-native';

/** The names under which `fontFiles` loads each weight. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  wordmark: 'CormorantGaramond_600SemiBold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

const createTextStyle = (fontFamily, fontSize, lineHeight, extraStyle) => ({
  fontFamily,
  fontSize,
  lineHeight,
  ...extraStyle,
});

const { regular, semiBold, bold, extraBold, wordmark, monospace } = fontFamilies;
const tabularDigits = { fontVariant: ['tabular-nums'] };

export const typography = {
  h1: createTextStyle(extraBold, 28, 34, { letterSpacing: -0.5 }),
  h2: createTextStyle(bold, 22, 28, { letterSpacing: -0.3 }),
  h3: createTextStyle(semiBold, 18, 24),
  h4: createTextStyle(semiBold, 16, 22),
  body: createTextStyle(regular, 15, 22),
  bodyStrong: createTextStyle(semiBold, 15, 22),
  small: createTextStyle(regular, 13, 18),
  smallStrong: createTextStyle(semiBold, 13, 18),
  chip: createTextStyle(semiBold, 12, 16),
  caption: createTextStyle(regular, 11, 14),
  label: createTextStyle(semiBold, 11, 14, { letterSpacing: 0.8, textTransform: 'uppercase' }),
  figure: createTextStyle(extraBold, 32, 38, tabularDigits),
  stat: createTextStyle(extraBold, 18, 24, tabularDigits),
  monospace: createTextStyle(monospace, 13, 18),
  wordmark: createTextStyle(wordmark, 36, 44, { letterSpacing: 8, textTransform: 'uppercase' }),
};
