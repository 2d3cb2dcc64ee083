export const DISCLAIMER_TEXT =
  'Fadeline is a tracking and estimation tool, not a medical device. Its figures are estimates, so always follow your provider’s guidance.';
