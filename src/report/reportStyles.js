import { lightColors as colors } from '../theme/colors';

export const PAGE_MARGIN_PT = 44;

/**
 * Blocks that must not split across pages are `inline-block` as well as `break-inside: avoid`,
 * because WebKit's support for that property is partial.
 */
export const REPORT_CSS = `
@page { margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${colors.text};
  font: 12.5px/1.45 -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  orphans: 1;
  widows: 1;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1 { font-size: 26px; line-height: 1.2; letter-spacing: -0.4px; margin-top: 16px; }
h2 { font-size: 15px; margin-bottom: 8px; }
.block { display: inline-block; width: 100%; vertical-align: top; break-inside: avoid; }
.section { margin-top: 20px; }
.row { display: flex; gap: 12px; }
.row > * { flex: 1; min-width: 0; }
.spread { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; }
.secondary { color: ${colors.textSecondary}; }
.small { font-size: 11px; }
.label {
  color: ${colors.textSecondary};
  font-size: 9.5px;
  font-weight: 600;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}
header { padding-bottom: 8px; border-bottom: 2px solid ${colors.accent}; }
.wordmark {
  color: ${colors.accentText};
  font: 600 17px Georgia, serif;
  letter-spacing: 5px;
  text-transform: uppercase;
}
.stat { padding: 10px 12px; border: 1px solid ${colors.cardBorder}; border-radius: 10px; }
.stat strong { display: block; font-size: 19px; line-height: 1.35; }
.photo { display: block; border-radius: 8px; background: ${colors.deep}; object-fit: contain; }
.featured { flex: none; width: 240px; }
.large { width: 100%; height: 320px; margin-bottom: 6px; }
.thumbnail { flex: none; width: 54px; height: 72px; }
.attributes { padding-left: 6px; line-height: 1.3; }
.attributes > div + div { margin-top: 7px; }
.session { padding: 6px 0; border-top: 1px solid ${colors.cardBorder}; }
.result { color: ${colors.accentText}; white-space: nowrap; }
.note { white-space: pre-line; }
.panel { padding: 12px 14px; border-radius: 10px; background: ${colors.deep}; }
.disclaimer { margin-top: 8px; }
code { font: 11.5px Menlo, monospace; }
svg { display: block; width: 100%; height: auto; }
`;
