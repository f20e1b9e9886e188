import type { IdTokenVerifier } from '../auth/idTokenVerifier.js';
import type { ReceiptVerifier } from '../billing/receiptVerifier.js';
import type { Resources } from '../openResources.js';

/** Everything that a route handler may use. */
export interface ApiServices extends Resources {
  idTokenVerifier: IdTokenVerifier;
  receiptVerifier: ReceiptVerifier;
}
