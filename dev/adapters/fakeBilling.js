import { BillingError } from '../../src/adapters/billing';

const SUBSCRIPTION_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

/** @typedef {'grant' | 'cancel' | 'pend' | 'fail' | 'unavailable'} Outcome */

const ERROR_CODES = {
  cancel: 'purchase_cancelled',
  pend: 'purchase_pending',
  fail: 'purchase_failed',
};

/**
 * A store that keeps one purchase in memory. Playwright and the JavaScript debugger's console
 * reach its switches through the global `fakeBilling`.
 * @returns {import('../../src/adapters/billing').Billing & {
 *   setOutcome: (outcome: Outcome) => void, setPriceText: (priceText: string) => void,
 *   grantSubscription: () => void, lapseSubscription: () => void}} `setOutcome` decides how later
 *   purchases end. A grant or a lapse reaches the server on the next foreground or restore.
 */
export function createFakeBilling() {
  let outcome = 'grant';
  let priceText = null;
  let purchase = null;

  function assertAvailable() {
    if (outcome === 'unavailable') throw new BillingError('billing_unavailable');
  }

  async function getStatus() {
    assertAvailable();
    if (!purchase) return { tier: 'free', proExpiresAt: null, store: null, receipt: null };
    return {
      tier: new Date(purchase.expiresAt) > new Date() ? 'pro' : 'free',
      proExpiresAt: purchase.expiresAt,
      store: 'dev',
      receipt: JSON.stringify(purchase),
    };
  }

  function grantSubscription() {
    purchase = {
      transactionId: Math.random().toString(36).slice(2),
      expiresAt: new Date(Date.now() + SUBSCRIPTION_DURATION_MS).toISOString(),
    };
  }

  globalThis.fakeBilling = {
    getStatus,
    restorePurchases: getStatus,
    async getPriceText() {
      assertAvailable();
      return priceText;
    },
    async purchaseSubscription() {
      if (outcome in ERROR_CODES) throw new BillingError(ERROR_CODES[outcome]);
      assertAvailable();
      grantSubscription();
      return getStatus();
    },
    grantSubscription,
    lapseSubscription() {
      purchase &&= { ...purchase, expiresAt: new Date(Date.now() - 60_000).toISOString() };
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setPriceText(nextPriceText) {
      priceText = nextPriceText;
    },
  };
  return globalThis.fakeBilling;
}
