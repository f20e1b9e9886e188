import type { Billing, Product, Purchase } from '../../services/billing';
import { getAccountId } from '../../store/session';

const PRODUCTS: Product[] = [
  { id: 'monthly', price: 4.99, displayPrice: '$4.99' },
  { id: 'yearly', price: 39.99, displayPrice: '$39.99' },
];

/** Completes every purchase at once, with a receipt that only the dev server accepts. */
export function createFakeBilling(): Billing {
  const purchasesByAccount = new Map<string | null, Purchase>();

  return {
    getProducts: async () => PRODUCTS,
    purchase: async (product) => {
      const purchase = { receipt: `dev:${product}` };
      purchasesByAccount.set(getAccountId(), purchase);
      return purchase;
    },
    restore: async () => purchasesByAccount.get(getAccountId()) ?? null,
    // Reporting the purchase here would undo a `dev:expired` receipt at the next foreground.
    currentEntitlement: async () => null,
  };
}
