import { formatCount } from '../../utils/text';

/**
 * @param {{status: 'intact', entryCount: number, photoCount: number} |
 *   {status: 'broken', seq: number, reason: string} | {status: 'unverified', reason: string}} verdict
 * @param {number} unsentCount Entries that the server doesn't have yet, which Verify can't check.
 * @returns {{tone: import('../../theme/colors').Tone, title: string, message: string}}
 */
export function describeVerdict(verdict, unsentCount) {
  if (verdict.status === 'broken') {
    return { tone: 'error', title: `Broken at entry ${verdict.seq}`, message: verdict.reason };
  }
  if (verdict.status === 'unverified') {
    return { tone: 'warning', title: 'Couldn’t verify', message: verdict.reason };
  }
  const entriesText = formatCount(verdict.entryCount, 'entry', 'entries');
  const checkedText = `Checked ${entriesText} and ${formatCount(verdict.photoCount, 'photo')}.`;
  const unsentText =
    unsentCount > 0 ? ` Still to upload: ${formatCount(unsentCount, 'entry', 'entries')}.` : '';
  return {
    tone: 'success',
    title: 'Intact',
    message: `${checkedText} Nothing has been tampered with.${unsentText}`,
  };
}
