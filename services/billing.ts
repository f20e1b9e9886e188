export type ProductId = 'monthly' | 'yearly';

export interface Product {
  id: ProductId;
  price: number;
  /** The price as the store formats it for the user's region. */
  displayPrice: string;
}

/** The store's proof of a subscription. Only the server turns it into an entitlement. */
export interface Purchase {
  receipt: string;
}

export interface Billing {
  /** Resolves to an empty list when upgrades are unavailable. */
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels. */
  purchase(product: ProductId): Promise<Purchase | null>;
  /** Asks the store for earlier purchases, which may prompt the user to sign in to it. */
  restore(): Promise<Purchase | null>;
  /** Returns the active subscription that the store knows on this phone, without a prompt. */
  currentEntitlement(): Promise<Purchase | null>;
}

/** Offers nothing. App store billing replaces it: see docs/release.md. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: async (product) => {
    throw new Error(`Cannot purchase product "${product}": store billing is not configured`);
  },
  restore: async () => null,
  currentEntitlement: async () => null,
};
