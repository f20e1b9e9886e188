import { DateTime } from 'luxon';
import type { IdTokenVerifier } from '../src/auth/idTokenVerifier.js';
import type { ReceiptVerifier, Subscription } from '../src/billing/receiptVerifier.js';

const DEFAULT_USER_NAME = 'tester';

/** `dev:<name>` is the test user `<name>`. Any other token is the default test user. */
export const testLoginVerifier: IdTokenVerifier = {
  verifyIdToken(idToken) {
    const name = idToken.match(/^dev:(.+)$/)?.[1] ?? DEFAULT_USER_NAME;
    return Promise.resolve({
      subject: `dev:${name}`,
      name: name.replace(/^\p{L}/u, (letter) => letter.toUpperCase()),
      email: `${name.replace(/\s+/g, '.')}@example.com`,
    });
  },
};

/** Accepts the receipts `dev:monthly`, `dev:yearly` and `dev:expired`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const now = DateTime.now();
    const subscriptions = new Map<string, Subscription>([
      ['dev:monthly', { product: 'monthly', expiresAt: now.plus({ months: 1 }).toJSDate() }],
      ['dev:yearly', { product: 'yearly', expiresAt: now.plus({ years: 1 }).toJSDate() }],
      ['dev:expired', { product: 'monthly', expiresAt: now.minus({ days: 1 }).toJSDate() }],
    ]);
    return Promise.resolve(subscriptions.get(receipt));
  },
};
