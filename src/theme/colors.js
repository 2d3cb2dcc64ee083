const ACCENT = '#be9055';

/** Colours of anything drawn over a photo, the same in both themes. */
export const photoColors = {
  text: '#ffffff',
  textSecondary: '#ddd5cd',
  backdrop: '#0f0d0e',
  scrim: 'rgba(15, 13, 14, 0.72)',
  scrimStrong: 'rgba(15, 13, 14, 0.92)',
  scrimClear: 'rgba(15, 13, 14, 0)',
  track: 'rgba(255, 255, 255, 0.22)',
  outline: 'rgba(15, 13, 14, 0.6)',
};

/** One swatch for each Fitzpatrick skin type. */
export const skinTypeColors = {
  1: '#f7dfd0',
  2: '#efc9ac',
  3: '#dcab84',
  4: '#bb8459',
  5: '#8a5636',
  6: '#4f3021',
};

export const inkColors = {
  paper: '#f1e7d8',
  black: '#1c1d24',
  red: '#c23b3b',
  blue: '#2f6fc0',
  green: '#2e8b5a',
  yellow: '#e6b92e',
};

const sharedColors = {
  accent: ACCENT,
  onAccent: '#0f0d0e',
  accentShadow: 'rgba(190, 144, 85, 0.3)',
  modalBackdrop: 'rgba(15, 13, 14, 0.66)',
  switchThumb: '#ffffff',
};

/** Adds `accentTint`, `successTint` and so on: each tone at `alphaHex` opacity. */
function addTints(colors, alphaHex) {
  const tones = ['accent', 'success', 'warning', 'error', 'info'];
  const tints = tones.map((tone) => [`${tone}Tint`, colors[tone] + alphaHex]);
  return { ...colors, ...Object.fromEntries(tints) };
}

export const darkColors = addTints(
  {
    ...sharedColors,
    page: '#171516',
    deep: '#0f0d0e',
    card: '#262022',
    inset: '#302a2c',
    input: '#1f1b1d',
    cardBorder: '#332d2f',
    controlBorder: '#807176',
    text: '#ffffff',
    textSecondary: '#a0978e',
    accentText: '#c69e6a',
    success: '#10bb82',
    warning: '#f59e0b',
    error: '#f47a7a',
    info: '#6ba1f8',
  },
  '26',
);

export const lightColors = addTints(
  {
    ...sharedColors,
    page: '#f8fafc',
    deep: '#f1f5f9',
    card: '#ffffff',
    inset: '#f8fafc',
    input: '#f1f5f9',
    cardBorder: '#e2e8f0',
    controlBorder: '#7690b0',
    text: '#171516',
    textSecondary: '#6b6560',
    accentText: '#876234',
    success: '#0a7854',
    warning: '#945f06',
    error: '#cc1111',
    info: '#0b5de5',
  },
  '1f',
);

/** @typedef {typeof darkColors} Colors */
/** @typedef {'accent' | 'success' | 'warning' | 'error' | 'info' | 'neutral'} Tone */

/**
 * @param {Colors} colors
 * @param {Tone} tone
 * @returns {{foreground: string, background: string}}
 */
export function getToneColors(colors, tone) {
  if (tone === 'neutral') return { foreground: colors.textSecondary, background: colors.deep };
  if (tone === 'accent') return { foreground: colors.accentText, background: colors.accentTint };
  return { foreground: colors[tone], background: colors[`${tone}Tint`] };
}
