import { isCalendarDate } from '../../domain/calendarDate';
import { getSessionState, toCanonicalJson } from '../../domain/ledger';
import { parsePayload } from '../../domain/ledgerPayload';
import { formatDate } from './dates';
import { formatMoney } from './money';
import { getSessionResultLabel, getSessionTitle } from './sessionLabels';

/**
 * @typedef {{label: string, text: string, previousText?: string, isHash?: boolean}} RecordedField
 *   `previousText` is set for a field that a correction changed.
 * @typedef {object} TimelineEntry
 * @property {import('../stores/tattooView').LedgerEntryView} entry
 * @property {string} recordedAt From the payload, because no hash covers `entry.createdAt`.
 * @property {string} kindLabel
 * @property {string} title The session that the entry is about.
 * @property {string} description
 * @property {{label: string, tone: import('../theme/colors').Tone}} status
 * @property {boolean} isCurrent Whether this is the latest entry of a session that still exists.
 * @property {RecordedField[]} fields
 */

const KIND_LABELS = {
  baseline: 'First photo',
  session: 'New session',
  correction: 'Correction',
  void: 'Removal',
};

const formatPct = (fraction) => `${Math.round(fraction * 100)}%`;
const formatRect = ({ x, y, w, h }) =>
  `${formatPct(w)} × ${formatPct(h)} of the photo, ${formatPct(x)} across, ${formatPct(y)} down`;
const formatNote = (note) => note || 'None';

const FIELD_FORMATS = {
  visitDate: { label: 'Visit date', format: formatDate },
  treatmentCount: { label: 'Treatments since the last photo', format: String },
  isHealing: { label: 'Still healing', format: (isHealing) => (isHealing ? 'Yes' : 'No') },
  note: { label: 'Clinic note', format: formatNote },
  laserNote: { label: 'Laser settings', format: formatNote },
  cost: { label: 'Price', format: (cost) => (cost ? formatMoney(cost) : 'None') },
  inkRect: { label: 'Ink box', format: formatRect },
  skinRect: { label: 'Skin box', format: formatRect },
  photoSha256: { label: 'Photo fingerprint', format: String, isHash: true },
};

/** Returns null for a tampered payload that can't be parsed, or whose values can't be formatted. */
function readPayload(payloadText) {
  try {
    const payload = parsePayload(payloadText);
    if (payload.kind === 'void') return payload;
    const hasValidCurrency = !payload.cost || /^[A-Z]{3}$/.test(payload.cost.currency);
    return isCalendarDate(payload.visitDate) && hasValidCurrency ? payload : null;
  } catch {
    return null;
  }
}

function listRecordedFields(state) {
  return Object.entries(FIELD_FORMATS)
    .filter(([name]) => state[name])
    .map(([name, { label, format, isHash }]) => ({ label, text: format(state[name]), isHash }));
}

function listChangedFields(state, previousState) {
  return Object.entries(FIELD_FORMATS)
    .filter(([name]) => toCanonicalJson(state[name]) !== toCanonicalJson(previousState[name]))
    .map(([name, { label, format, isHash }]) => ({
      label: name === 'photoSha256' ? 'Photo' : label,
      text: format(state[name]),
      previousText: format(previousState[name]),
      isHash,
    }));
}

/** Links each readable entry to the previous and the next entry of its session. */
function linkEntries(entries) {
  const latestLinks = new Map();
  return entries.map((entry) => {
    const payload = readPayload(entry.payload);
    if (!payload) return { entry };
    const previous = latestLinks.get(payload.sessionId);
    const isBaseline = previous?.isBaseline ?? payload.kind === 'baseline';
    const state = payload.kind === 'void' ? previous?.state : getSessionState(payload, isBaseline);
    const link = { entry, payload, state, isBaseline, previous };
    if (previous) previous.next = link;
    latestLinks.set(payload.sessionId, link);
    return link;
  });
}

function getTitle({ payload }, session, sessions) {
  if (!payload) return 'Unknown session';
  return session ? getSessionTitle(session, sessions) : 'Removed session';
}

function getStatus({ entry, payload, next }, session) {
  if (!payload) return { label: 'Unreadable', tone: 'error' };
  if (entry.isUnsent) return { label: 'Waiting to upload', tone: 'warning' };
  if (next) {
    const verb = next.payload.kind === 'void' ? 'Removed' : 'Replaced';
    return { label: `${verb} by entry ${next.entry.seq}`, tone: 'neutral' };
  }
  return session ? getSessionResultLabel(session) : { label: 'Removed', tone: 'neutral' };
}

function listFields({ payload, state, previous }) {
  if (!state) return [];
  if (payload.kind === 'void') return listRecordedFields({ visitDate: state.visitDate });
  return previous?.state ? listChangedFields(state, previous.state) : listRecordedFields(state);
}

/**
 * Describes a chain in the users' words. Accepts any payload, since the chain may be tampered with.
 * @param {import('../stores/tattooView').LedgerEntryView[]} entries In seq order.
 * @param {import('../stores/tattooView').SessionView[]} sessions
 * @returns {TimelineEntry[]} Newest first.
 */
export function buildLedgerTimeline(entries, sessions) {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const describeLink = (link) => {
    const { entry, payload, state, next } = link;
    const session = sessionsById.get(payload?.sessionId);
    return {
      entry,
      recordedAt: payload?.createdAt ?? entry.createdAt,
      kindLabel: KIND_LABELS[entry.kind] ?? 'Unknown',
      title: getTitle(link, session, sessions),
      description: state
        ? `Taken ${formatDate(state.visitDate)}`
        : 'What this entry recorded can’t be read.',
      status: getStatus(link, session),
      isCurrent: Boolean(session) && !next,
      fields: listFields(link),
    };
  };
  return linkEntries(entries).map(describeLink).reverse();
}
