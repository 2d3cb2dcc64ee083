/** What users read when sync changes or stops something that they saved. */
export const SYNC_MESSAGES = {
  rebased: 'This tattoo was also changed on another device. Your changes were added after those.',
  editDropped: 'One of your edits no longer applies, because its session or photo was changed.',
  sessionRemoved: 'This photo’s session was removed or retaken on another device.',
  sessionLost: 'This photo is missing from your account. Try again to add it back.',
  detailsCorrected: 'The details are updated. Try again to upload this photo.',
  tattooDeleted: 'This tattoo was deleted on another device.',
  retakeNeeded: 'This photo couldn’t be uploaded. Please take it again.',
  changeUnreadable: 'A change saved on this phone couldn’t be read. Please check your last edits.',
  detailsUnreadable:
    'The details saved with this photo couldn’t be read. Try again, then check its date and boxes.',
  editRefused: (reason) => `Your change wasn’t saved. ${reason}`,
  tattooRefused: (name, reason) => `“${name}” wasn’t saved. ${reason}`,
};
