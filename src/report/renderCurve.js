import { lightColors as colors } from '../theme/colors';
import { buildFadeCurve } from '../utils/fadeCurve';
import { html } from './markup';

const SIZE = { width: 680, height: 180 };

/**
 * @param {import('../stores/tattooView').TattooView} tattoo
 * @returns {ReturnType<typeof html> | false} False with fewer than two measurements.
 */
export function renderCurve(tattoo) {
  const curve = buildFadeCurve(tattoo, SIZE);
  if (curve.points.length < 2) return false;
  const { plot, projectionPath } = curve;
  const renderRule = (y, color) =>
    html`<path d="M${plot.left},${y}H${plot.right}" stroke="${color}" />`;
  return html`<div class="block section">
    <div class="spread">
      <h2>Fade by sessions since the first photo</h2>
      <span class="secondary small">
        Dots: measured. ${projectionPath && 'Dashes: projected.'} Green line: goal.
      </span>
    </div>
    <svg viewBox="0 0 ${SIZE.width} ${SIZE.height}" font-size="10" fill="${colors.textSecondary}">
      ${curve.yTicks.map(
        ({ value, y }) =>
          html`${renderRule(y, colors.cardBorder)}
            <text x="${plot.left - 8}" y="${y + 3}" text-anchor="end">${value}%</text>`,
      )}
      ${curve.xTicks.map(
        ({ value, x }) =>
          html`<text x="${x}" y="${plot.bottom + 17}" text-anchor="middle">${value}</text>`,
      )}
      ${renderRule(curve.goalY, colors.success)}
      <path d="${curve.areaPath}" fill="${colors.accent}" fill-opacity="0.14" />
      <g fill="none" stroke="${colors.accentText}" stroke-width="2" stroke-linecap="round">
        <path d="${curve.measuredPath}" />
        ${projectionPath && html`<path d="${projectionPath}" stroke-dasharray="4 6" />`}
      </g>
      <g fill="${colors.accentText}">
        ${curve.points.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="${curve.pointRadius}" />`)}
      </g>
    </svg>
  </div>`;
}
