import { useMutation, useQuery } from '@tanstack/react-query';

import type { Entitlement } from '../services/api/types';
import type { Product, ProductId } from '../services/billing';
import { createEntitlementQuery } from '../services/cache/queries';
import { queryKeys } from '../services/cache/queryKeys';
import { updateEntitlement } from '../services/entitlement';
import { useResource, type Resource } from './useResource';
import { useRuntime } from './useRuntime';

export function useEntitlement(): Resource<Entitlement> {
  const query = useQuery(createEntitlementQuery(useRuntime().api));
  return useResource(query, query.data);
}

/** An empty list means that upgrades are unavailable. */
export function useProducts(): Resource<Product[]> {
  const { billing } = useRuntime();
  const query = useQuery({ queryKey: queryKeys.products(), queryFn: () => billing.getProducts() });
  return useResource(query, query.data);
}

export function usePurchase() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async (product: ProductId): Promise<'purchased' | 'cancelled'> => {
      const purchase = await runtime.billing.purchase(product);
      if (!purchase) return 'cancelled';

      const { pro } = await updateEntitlement(runtime, purchase);
      if (!pro) throw new Error(`The receipt for product "${product}" granted no entitlement`);
      return 'purchased';
    },
  });
}

export function useRestorePurchases() {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: async (): Promise<'restored' | 'nothingToRestore'> => {
      const { pro } = await updateEntitlement(runtime, await runtime.billing.restore());
      return pro ? 'restored' : 'nothingToRestore';
    },
  });
}
