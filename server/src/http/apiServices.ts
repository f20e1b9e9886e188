import type { IdTokenVerifier } from '../auth/idTokenVerifier.js';
import type { ReceiptVerifier } from '../billing/receiptVerifier.js';
import type { ItemRow } from '../items/itemRows.js';
import type { NewItem } from '../items/newItems.js';
import type { Resources } from '../openResources.js';

/** Everything that a route handler may use. */
export interface ApiServices extends Resources {
  idTokenVerifier: IdTokenVerifier;
  receiptVerifier: ReceiptVerifier;
  /** Calls `insertNewItems` together with concurrent saves, outside any transaction. */
  insertNewItem(newItem: NewItem): Promise<ItemRow | undefined>;
}
