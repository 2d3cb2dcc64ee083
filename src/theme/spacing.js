export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 };

export const layout = {
  gutter: 20,
  sectionGap: 28,
  controlHeight: 52,
  minTouchTarget: 44,
  photoAspectRatio: 3 / 4,
};
