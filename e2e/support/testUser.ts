import { randomBytes } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Route, RouteInput, RouteOutput } from '../../services/api/routes';
import type { Folder, Item, ItemSummary } from '../../services/api/types';
import { getOrigins } from './origins';
import { getSampleUrl, type Sample } from './samples';

export const PROCESSING_TIMEOUT_MS = 180_000;

interface UntypedInput {
  path?: Record<string, string>;
  query?: Record<string, string | number>;
  body?: unknown;
}

async function sendRequest<R extends Route>(
  route: R,
  input: RouteInput<R> & UntypedInput,
  headers: Record<string, string> = {},
): Promise<RouteOutput<R>> {
  const [method, path] = route
    .replace(/\{(\w+)\}/g, (_, name) => input.path?.[name] ?? '')
    .split(' ');
  const query = new URLSearchParams(
    Object.entries(input.query ?? {}).map(([name, value]) => [name, String(value)]),
  );
  const response = await fetch(`${getOrigins().api}${path}?${query}`, {
    method,
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(input.body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${text}`);
  const isJson = response.headers.get('content-type')?.includes('json');
  return JSON.parse(isJson ? text : 'null');
}

/** A test login's session on the API, for arranging a test and for reading the server's state. */
export class TestUser {
  private constructor(
    readonly name: string,
    private readonly accessToken: string,
  ) {}

  static async signIn(name: string): Promise<TestUser> {
    const session = await sendRequest('POST /auth/google', {
      body: { id_token: `dev:${name}`, tz: Intl.DateTimeFormat().resolvedOptions().timeZone },
    });
    return new TestUser(name, session.access_token);
  }

  /** Creates an account that no other test uses. */
  static create(): Promise<TestUser> {
    return TestUser.signIn(`tester-${randomBytes(4).toString('hex')}`);
  }

  request<R extends Route>(route: R, input: RouteInput<R> & UntypedInput): Promise<RouteOutput<R>> {
    return sendRequest(route, input, { authorization: `Bearer ${this.accessToken}` });
  }

  async listItems(): Promise<ItemSummary[]> {
    return (await this.request('GET /items', { query: { limit: 100 } })).items;
  }

  async getSaveCount(): Promise<number> {
    return (await this.request('GET /usage', {})).save_count;
  }

  getItem({ id }: ItemSummary): Promise<Item> {
    return this.request('GET /items/{id}', { path: { id } });
  }

  /** Fails as soon as the first attempt does, without waiting for the worker's retries. */
  async waitUntilReady(item: ItemSummary): Promise<Item> {
    const hasFinishedAttempt = async () => {
      const { status, error } = await this.getItem(item);
      return status === 'ready' || error !== null;
    };
    await expect
      .poll(hasFinishedAttempt, { timeout: PROCESSING_TIMEOUT_MS, intervals: [250] })
      .toBe(true);

    const processedItem = await this.getItem(item);
    expect(processedItem, item.url).toMatchObject({ status: 'ready', error: null });
    return processedItem;
  }

  /** Saves `sample` and waits for the worker. */
  async saveSample(sample: Sample, folder?: Folder): Promise<Item> {
    const body = { url: getSampleUrl(sample), folder_id: folder?.id };
    return this.waitUntilReady(await this.request('POST /items', { body }));
  }

  /** Saves pages titled "Note 1" to "Note <itemCount>", without waiting for the worker. */
  async saveNotes(itemCount: number): Promise<void> {
    for (let noteNumber = 1; noteNumber <= itemCount; noteNumber++) {
      const url = `${getOrigins().noteSite}/${noteNumber}`;
      await this.request('POST /items', { body: { url } });
    }
  }

  async setPlan(plan: 'monthly' | 'yearly' | 'expired'): Promise<void> {
    await this.request('POST /entitlement', { body: { receipt: `dev:${plan}` } });
  }

  createFolder(name: string): Promise<Folder> {
    return this.request('POST /folders', { body: { name } });
  }

  async joinFolder(folder: Folder): Promise<void> {
    await this.request('POST /folders/join', { body: { code: getInviteCode(folder) } });
  }
}

export function getInviteCode(folder: Folder): string {
  if (!folder.invite_code) throw new Error(`Folder ${folder.id} has no invite_code`);
  return folder.invite_code;
}
