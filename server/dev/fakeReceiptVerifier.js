function parseReceipt(receipt) {
  try {
    return JSON.parse(receipt) ?? {};
  } catch {
    return {};
  }
}

/**
 * Believes any receipt of the form `{"transactionId", "expiresAt"}`. `signedAt` is optional and
 * defaults to now, so posting a past `expiresAt` ends the subscription.
 * @param {string} receipt
 * @returns {Promise<import('../services/subscriptionService.js').VerifiedSubscription | null>}
 */
export async function verifyFakeReceipt(receipt) {
  const { transactionId, expiresAt, signedAt = new Date().toISOString() } = parseReceipt(receipt);
  const hasValidTimes = [expiresAt, signedAt].every((time) => !Number.isNaN(Date.parse(time)));
  if (typeof transactionId !== 'string' || !hasValidTimes) return null;
  return { transactionId, expiresAt: new Date(expiresAt), signedAt: new Date(signedAt) };
}
