import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { parseJson } from '../../utils/parseJson';
import type { QueryFamily } from './queryKeys';

const KEY_PREFIX = 'tuckaway:cache:';
/** Raise this when a persisted API response changes shape. Entries of other versions are dropped. */
const CACHE_VERSION = 1;

/** Android's AsyncStorage holds 2 MB per entry and 6 MB in all, pending shares included. */
export const MAX_ENTRY_BYTES = 1_000_000;
export const MAX_CACHE_BYTES = 3_500_000;
const MAX_PAGE_COUNT = 10;
export const WRITE_DELAY_MS = 500;

const recordSchema = z.looseObject({ id: z.string() });
const createPagesSchema = (listField: string) =>
  z.object({
    pages: z.array(z.looseObject({ [listField]: z.array(recordSchema) })),
    pageParams: z.array(z.string().nullable()),
  });
const pagesSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

/** The persisted families with the outline of their data. Earlier ones get space first. */
const DATA_SCHEMAS = new Map<QueryFamily, z.ZodType>([
  ['usage', z.looseObject({ save_count: z.number() })],
  ['entitlement', z.looseObject({ pro: z.boolean() })],
  ['folders', z.array(recordSchema)],
  ['library', createPagesSchema('items')],
  ['folder', recordSchema],
  ['folderItems', createPagesSchema('items')],
  ['item', recordSchema],
  ['questions', createPagesSchema('questions')],
]);

export const PERSISTED_FAMILIES = [...DATA_SCHEMAS.keys()];

const entrySchema = z
  .object({
    queryKey: z.tuple([z.enum(PERSISTED_FAMILIES)], z.string()),
    updatedAt: z.number(),
    data: z.unknown(),
  })
  .refine(({ queryKey: [family], data }) => DATA_SCHEMAS.get(family)?.safeParse(data).success);

interface Entry {
  /** The query's data when it was serialized, to skip queries that have not changed since. */
  data: unknown;
  json: string;
  byteCount: number;
}

/** Mirrors one account's queries to AsyncStorage, one entry per query, within a size limit. */
export class OfflineCache {
  private storedEntries = new Map<string, Entry>();
  private writeTimer: ReturnType<typeof setTimeout> | null = null;
  private unsubscribe: (() => void) | null = null;

  constructor(private readonly queryClient: QueryClient) {}

  /**
   * Replaces the queries in memory with the stored ones of `accountId`, and deletes every other
   * entry: those of other accounts and versions, and corrupt ones. Null deletes them all.
   */
  async open(accountId: string | null): Promise<void> {
    this.close();
    this.queryClient.clear();
    const keyPrefix = accountId && `${KEY_PREFIX}v${CACHE_VERSION}:${accountId}:`;

    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const accountKeys = keys.filter((key) => keyPrefix && key.startsWith(keyPrefix));
    await Promise.allSettled(accountKeys.map((key) => this.restoreEntry(key)));
    await AsyncStorage.multiRemove(keys.filter((key) => !this.storedEntries.has(key)));
    void this.queryClient.invalidateQueries({ refetchType: 'none' });

    if (!keyPrefix) return;
    this.unsubscribe = this.queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === 'updated' || type === 'removed') this.scheduleWrite(keyPrefix);
    });
  }

  /** Stops mirroring and leaves the stored entries as they are. */
  close(): void {
    this.unsubscribe?.();
    if (this.writeTimer) clearTimeout(this.writeTimer);
    this.writeTimer = null;
    this.storedEntries = new Map();
  }

  private async restoreEntry(key: string): Promise<void> {
    const json = await AsyncStorage.getItem(key);
    const entry = parseJson(json, entrySchema);
    if (json === null || !entry) return;

    const { queryKey, data, updatedAt } = entry;
    this.queryClient.setQueryData(queryKey, data, { updatedAt });
    this.storedEntries.set(key, { data, json, byteCount: countBytes(json) });
  }

  private scheduleWrite(keyPrefix: string): void {
    this.writeTimer ??= setTimeout(() => {
      this.writeTimer = null;
      this.write(keyPrefix).catch(console.warn);
    }, WRITE_DELAY_MS);
  }

  private async write(keyPrefix: string): Promise<void> {
    const oldEntries = this.storedEntries;
    const newEntries = this.selectEntries(keyPrefix);
    this.storedEntries = newEntries;

    const changedEntries = [...newEntries].filter(([key, entry]) => entry !== oldEntries.get(key));
    await Promise.all([
      AsyncStorage.multiRemove([...oldEntries.keys()].filter((key) => !newEntries.has(key))),
      ...changedEntries.map(([key, { json }]) => AsyncStorage.setItem(key, json)),
    ]);
  }

  private selectEntries(keyPrefix: string): Map<string, Entry> {
    const entries = new Map<string, Entry>();
    let freeBytes = MAX_CACHE_BYTES;

    for (const query of PERSISTED_FAMILIES.flatMap((family) => this.listNewestFirst(family))) {
      const key = keyPrefix + query.queryKey.join(':');
      const storedEntry = this.storedEntries.get(key);
      const entry =
        storedEntry && storedEntry.data === query.state.data ? storedEntry : serializeQuery(query);
      if (entry.byteCount > Math.min(MAX_ENTRY_BYTES, freeBytes)) continue;
      freeBytes -= entry.byteCount;
      entries.set(key, entry);
    }
    return entries;
  }

  private listNewestFirst(family: QueryFamily): Query[] {
    return this.queryClient
      .getQueryCache()
      .findAll({ queryKey: [family], predicate: ({ state }) => state.data !== undefined })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  }
}

function serializeQuery({ queryKey, state }: Query): Entry {
  const json = JSON.stringify({
    queryKey,
    updatedAt: state.dataUpdatedAt,
    data: limitPages(state.data),
  });
  return { data: state.data, json, byteCount: countBytes(json) };
}

function limitPages(data: unknown): unknown {
  const { data: list } = pagesSchema.safeParse(data);
  if (!list) return data;
  return {
    pages: list.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: list.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
