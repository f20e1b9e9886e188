import type { ItemSummary } from '../services/api/types';

export function isInProgress({ status }: Pick<ItemSummary, 'status'>): boolean {
  return status === 'queued' || status === 'processing';
}
