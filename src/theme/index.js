export { darkColors, getToneColors, inkColors, photoColors, skinTypeColors } from './colors';
export { layout, radius, spacing } from './spacing';
export { ThemeProvider, useStyles, useTheme } from './ThemeProvider';
export { fontFamilies, typography } from './typography';
