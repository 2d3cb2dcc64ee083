/**
 * @typedef {{tier: 'free' | 'pro', proExpiresAt: string | null, store: string | null,
 *   receipt: string | null}} BillingStatus `store` and `receipt` are null without a purchase.
 */

/**
 * Every method rejects with a `BillingError`.
 * @typedef {object} Billing
 * @property {() => Promise<string | null>} getPriceText The store's localized price and period.
 * @property {() => Promise<BillingStatus>} purchaseSubscription
 * @property {() => Promise<BillingStatus>} restorePurchases
 * @property {() => Promise<BillingStatus>} getStatus
 */

/** A store operation that did not complete. */
export class BillingError extends Error {
  /**
   * @param {'billing_unavailable' | 'purchase_cancelled' | 'purchase_pending' |
   *   'purchase_failed'} code
   */
  constructor(code) {
    super(`Billing operation ended with ${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

const rejectAsUnavailable = () => Promise.reject(new BillingError('billing_unavailable'));

/**
 * The billing of a build that has no store adapter.
 * @type {Billing}
 */
export const unavailableBilling = {
  getPriceText: rejectAsUnavailable,
  purchaseSubscription: rejectAsUnavailable,
  restorePurchases: rejectAsUnavailable,
  getStatus: rejectAsUnavailable,
};
