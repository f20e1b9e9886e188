import { z } from 'zod';
import type { Database } from '../db/pool.js';
import { queryOptionalRow } from '../db/query.js';
import { orNull, timestampSchema } from '../http/commonSchemas.js';
import { PRODUCTS, type Subscription } from './receiptVerifier.js';

export const entitlementSchema = z
  .object({
    pro: z.boolean().describe('False once expires_at has passed.'),
    product: orNull(z.enum(PRODUCTS).meta({ id: 'Product' })),
    expires_at: timestampSchema.nullable(),
  })
  .meta({ id: 'Entitlement' });
type Entitlement = z.infer<typeof entitlementSchema>;

/** Whether the row of `entitlements` is in force. It is false for the null row of an outer join. */
export const IS_PRO = `(
  entitlements.pro IS TRUE AND coalesce(entitlements.expires_at > now(), true)
)`;

export async function getEntitlement(db: Database, userId: string): Promise<Entitlement> {
  const entitlement = await queryOptionalRow<Entitlement>(
    db,
    `SELECT ${IS_PRO} AS pro, product, expires_at FROM entitlements WHERE user_id = $1`,
    [userId],
  );
  return entitlement ?? { pro: false, product: null, expires_at: null };
}

export async function storeSubscription(
  db: Database,
  userId: string,
  { product, expiresAt }: Subscription,
): Promise<void> {
  await db.query(
    `INSERT INTO entitlements (user_id, pro, product, expires_at)
     VALUES ($1, $3::timestamptz > now(), $2, $3)
     ON CONFLICT (user_id) DO UPDATE
     SET pro = excluded.pro,
         product = excluded.product,
         expires_at = excluded.expires_at,
         updated_at = now()`,
    [userId, product, expiresAt],
  );
}
