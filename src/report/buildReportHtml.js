import { formatDate } from '../utils/dates';
import { DISCLAIMER_TEXT } from '../utils/disclaimer';
import { getSessionResultLabel, getSessionTitle } from '../utils/sessionLabels';
import { html } from './markup';
import { renderCurve } from './renderCurve';
import { listProgressFigures, listTattooFigures } from './reportFigures';
import { REPORT_CSS } from './reportStyles';

const renderPhoto = (uri, size) =>
  uri
    ? html`<img class="photo ${size}" src="${uri}" alt="" />`
    : html`<div class="photo ${size} secondary small">No photo</div>`;

const renderStat = ({ label, value, detail }) =>
  html`<div class="stat">
    <div class="label">${label}</div>
    <strong>${value}</strong>
    <div class="secondary small">${detail}</div>
  </div>`;

const renderAttribute = ({ label, value }) =>
  html`<div>
    <div class="label">${label}</div>
    ${value}
  </div>`;

const renderNote = (label, text) =>
  text && html`<p class="note"><span class="secondary">${label}:</span> <bdi>${text}</bdi></p>`;

const renderFeaturedPhoto = ({ session, uri }, sessions) =>
  html`<div class="featured">
    ${renderPhoto(uri, 'large')}
    <div class="spread">
      <strong>${getSessionTitle(session, sessions)}</strong>
      <span class="secondary">${formatDate(session.visitDate)}</span>
    </div>
  </div>`;

function renderSessionHeading(session, sessions) {
  return html`<div class="spread">
    <span>
      <strong>${getSessionTitle(session, sessions)}</strong>
      <span class="secondary">· ${formatDate(session.visitDate)}</span>
    </span>
    <strong class="result">${getSessionResultLabel(session).label}</strong>
  </div>`;
}

function renderSessions(sessions, thumbnails) {
  const isSampled = thumbnails.size < sessions.length;
  // The heading is inside the first row's block, so that no page ends with it.
  const heading = html`<div class="spread section">
    <h2>Sessions</h2>
    <span class="secondary small">
      ${isSampled && `Photos are shown for ${thumbnails.size} of ${sessions.length}.`}
    </span>
  </div>`;
  return sessions.map(
    (session, index) =>
      html`<div class="block">
        ${index === 0 && heading}
        <div class="row session">
          ${thumbnails.has(session.id) && renderPhoto(thumbnails.get(session.id), 'thumbnail')}
          <div>
            ${renderSessionHeading(session, sessions)}
            ${
              session.treatmentCount > 1 &&
              renderNote('Treatments since the last photo', session.treatmentCount)
            }
            ${renderNote('Laser settings', session.laserNote)}
            ${renderNote('Clinic note', session.note)}
          </div>
        </div>
      </div>`,
  );
}

function renderLedgerHead({ head, syncState }) {
  if (head.seq === 0)
    return html`<p>Nothing has been uploaded yet, so there is no hash to show.</p>`;
  return html`<div class="label">Ledger head, entry ${head.seq} (SHA-256)</div>
    <code>${head.hash}</code>
    <p class="secondary small">
      Each entry’s hash depends on all those before it, so any later change to them shows.
      ${syncState !== 'synced' && 'Changes that hadn’t been uploaded yet aren’t covered by it.'}
    </p>`;
}

/**
 * @param {{tattoo: import('../stores/tattooView').TattooView, today: string,
 *   photos: import('./loadReportPhotos').ReportPhotos}} report
 * @returns {string} A self-contained document, with every user's text escaped.
 */
export function buildReportHtml({ tattoo, photos, today }) {
  const { sessions } = tattoo;
  const head = html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fadeline report: ${tattoo.name}</title>`;
  const body = html`<header class="spread">
      <span class="wordmark">Fadeline</span>
      <span class="secondary">Tattoo removal report · ${formatDate(today)}</span>
    </header>
    <h1><bdi>${tattoo.name}</bdi></h1>
    <div class="row section">${listProgressFigures(tattoo, today).map(renderStat)}</div>
    <div class="block section">
      <div class="row">
        ${photos.featured.map((photo) => renderFeaturedPhoto(photo, sessions))}
        <div class="attributes">${listTattooFigures(tattoo).map(renderAttribute)}</div>
      </div>
    </div>
    ${renderCurve(tattoo)}
    <div class="block section">
      <div class="panel">${renderLedgerHead(tattoo)}</div>
      <p class="secondary small disclaimer">
        Fade is the drop in contrast between the ink and nearby skin, measured from the patient’s
        own photos. ${DISCLAIMER_TEXT}
      </p>
    </div>
    ${renderSessions(sessions, photos.thumbnails)}`;
  return `<!doctype html><html lang="en"><head>${head.source}<style>${REPORT_CSS}</style></head><body>${body.source}</body></html>`;
}
