/** The derived fields of a session that has no result. */
export const EMPTY_MEASUREMENT = {
  failureMessage: null,
  inkL: null,
  skinL: null,
  contrast: null,
  fadePct: null,
  alignment: null,
};

/** The result of every later session while the baseline is failed. */
export const BASELINE_FAILED_RESULT = {
  status: 'failed',
  failureMessage: 'Your first photo couldn’t be measured. Retake it or redraw its boxes.',
};
