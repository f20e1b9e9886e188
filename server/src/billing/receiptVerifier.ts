export const PRODUCTS = ['monthly', 'yearly'] as const;

export interface Subscription {
  product: (typeof PRODUCTS)[number];
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to the subscription that `receipt` proves for `userId`, or undefined if none. */
  verifyReceipt(receipt: string, userId: string): Promise<Subscription | undefined>;
}

/** Grants nothing. Store billing replaces it, as docs/release.md describes. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(undefined),
};
