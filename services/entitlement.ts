import type { Entitlement } from './api/types';
import type { Purchase } from './billing';
import { createEntitlementQuery } from './cache/queries';
import { invalidateFamilies } from './cache/queryClient';
import { queryKeys } from './cache/queryKeys';
import type { Runtime } from './runtime';

/**
 * Has the server verify `purchase`, or only reads the entitlement when there is none. For a pro
 * user it then sends the shares that the weekly limit has blocked.
 */
export async function updateEntitlement(
  { api, queryClient, shareQueue }: Runtime,
  purchase: Purchase | null,
): Promise<Entitlement> {
  const entitlement = purchase
    ? await api.request('POST /entitlement', { body: { receipt: purchase.receipt } })
    : await queryClient.fetchQuery(createEntitlementQuery(api));

  queryClient.setQueryData(queryKeys.entitlement(), entitlement);
  invalidateFamilies(queryClient, 'usage');
  if (entitlement.pro) shareQueue.releaseBlockedShares().catch(console.warn);
  return entitlement;
}
