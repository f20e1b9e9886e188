import { z } from 'zod';

/** Oldest first. Fewer than the weekly save limit, so that the demo user can still save. */
const DEMO_PAGES = [
  'why-we-forget',
  'gooseneck-kettle',
  'lantern-noodle-bar',
  'banana-bread',
  'repot-monstera',
  'morning-workout',
  'lisbon-guide',
  'lemon-pasta',
] as const;

type DemoPage = (typeof DEMO_PAGES)[number];

const GUEST_PAGE = 'shakshuka';

const DEMO_FOLDERS: { name: string; pages: DemoPage[]; isShared: boolean }[] = [
  { name: 'Summer trip', pages: ['lisbon-guide'], isShared: false },
  {
    name: 'Slow Sundays',
    pages: ['why-we-forget', 'gooseneck-kettle', 'banana-bread', 'repot-monstera'],
    isShared: false,
  },
  {
    name: 'What to eat',
    pages: ['lantern-noodle-bar', 'banana-bread', 'lemon-pasta'],
    isShared: true,
  },
];

const sessionSchema = z.object({ access_token: z.string() });
const itemSchema = z.object({ id: z.string() });
const itemPageSchema = z.object({ items: z.array(itemSchema) });
const folderSchema = z.object({ id: z.string(), invite_code: z.string() });

type SendRequest = (method: string, path: string, body?: object) => Promise<unknown>;

function createClient(apiOrigin: string, headers: Record<string, string> = {}): SendRequest {
  return async (method, path, body) => {
    const response = await fetch(new URL(path, apiOrigin), {
      method,
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    const responseBody: unknown = response.status === 204 ? undefined : await response.json();
    return responseBody;
  };
}

async function signIn(apiOrigin: string, userName: string): Promise<SendRequest> {
  const session = sessionSchema.parse(
    await createClient(apiOrigin)('POST', '/auth/google', {
      id_token: `dev:${userName}`,
      tz: Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
  );
  return createClient(apiOrigin, { authorization: `Bearer ${session.access_token}` });
}

/**
 * Saves the sample site's pages as the test user `demo`, with one folder shared with `guest`.
 * Returns once the saves are queued for the worker. Does nothing if `demo` already has an item.
 */
export async function seedSampleLibrary({
  apiOrigin,
  siteOrigin,
}: {
  apiOrigin: string;
  siteOrigin: string;
}): Promise<void> {
  const sendAsDemo = await signIn(apiOrigin, 'demo');
  const { items } = itemPageSchema.parse(await sendAsDemo('GET', '/items?limit=1'));
  if (items.length > 0) return;

  const savedItems: { page: DemoPage; id: string }[] = [];
  for (const page of DEMO_PAGES) {
    const url = `${siteOrigin}/${page}`;
    const { id } = itemSchema.parse(await sendAsDemo('POST', '/items', { url }));
    savedItems.push({ page, id });
  }

  for (const { name, pages, isShared } of DEMO_FOLDERS) {
    const folder = folderSchema.parse(await sendAsDemo('POST', '/folders', { name }));
    for (const item of savedItems.filter(({ page }) => pages.includes(page))) {
      await sendAsDemo('PUT', `/folders/${folder.id}/items/${item.id}`);
    }
    if (isShared) {
      const sendAsGuest = await signIn(apiOrigin, 'guest');
      await sendAsGuest('POST', '/folders/join', { code: folder.invite_code });
      await sendAsGuest('POST', '/items', {
        url: `${siteOrigin}/${GUEST_PAGE}`,
        folder_id: folder.id,
      });
    }
  }
}
