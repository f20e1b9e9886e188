import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';

import type { ItemSummary } from '../services/api/types';
import { createItemQuery } from '../services/cache/queries';
import { invalidateFamilies } from '../services/cache/queryClient';
import { isInProgress } from '../utils/itemStatus';
import { useIsOnline } from './useConnectivity';
import { useRuntime } from './useRuntime';

export const POLL_INTERVAL_MS = 2_000;
/** Keeps a long queue within the server's request limit. */
const MAX_POLLED_ITEM_COUNT = 5;

/**
 * Refetches those of `items` (newest first) that are queued or processing, which updates their
 * cards in place. Nothing is polled offline, nor in the background, where react-query pauses.
 */
export function useItemPolling(items: ItemSummary[] | undefined): void {
  const { api, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const unfinishedItems = useMemo(() => items?.filter(isInProgress) ?? [], [items]);

  useQueries({
    queries: sortInProcessingOrder(unfinishedItems)
      .slice(0, MAX_POLLED_ITEM_COUNT)
      .map((item) => ({
        ...createItemQuery(api, item.id),
        enabled: isOnline,
        refetchInterval: () => getPollInterval(item),
        notifyOnChangeProps: [],
      })),
  });

  const previousItems = useRef(unfinishedItems);
  useEffect(() => {
    const unfinishedIds = new Set(unfinishedItems.map(({ id }) => id));
    const hasItemFinished = previousItems.current.some(({ id }) => !unfinishedIds.has(id));
    previousItems.current = unfinishedItems;
    if (!hasItemFinished) return;

    // The item now has a category, a cover and searchable text, or its save was refunded.
    invalidateFamilies(queryClient, 'folders', 'search', 'questions', 'usage');
    void queryClient.invalidateQueries({
      predicate: ({ queryKey: [family, filter] }) => family === 'library' && filter !== 'all',
    });
  }, [queryClient, unfinishedItems]);
}

/** The worker takes the oldest item first. An item that waits for a retry comes after the others. */
function sortInProcessingOrder(items: ItemSummary[]): ItemSummary[] {
  return [...items]
    .reverse()
    .sort((a, b) => (a.next_attempt_at ?? '').localeCompare(b.next_attempt_at ?? ''));
}

function getPollInterval({ next_attempt_at: nextAttemptAt }: ItemSummary): number {
  const isWaitingForRetry = nextAttemptAt !== null && Date.parse(nextAttemptAt) > Date.now();
  return isWaitingForRetry ? 5 * POLL_INTERVAL_MS : POLL_INTERVAL_MS;
}
