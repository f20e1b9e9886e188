import type { Route } from '../../../services/api/routes';
import type { Item } from '../../../services/api/types';
import { toItemSummary } from '../../../services/cache/itemCache';
import { getHostname } from '../../../utils/links';
import { searchItems } from '../../../utils/offlineSearch';
import {
  chargeUsage,
  paginate,
  throwError,
  type HandlerContext,
  type Handlers,
} from './handlerSupport';

function getVisibleItem({ db, user }: HandlerContext, itemId: string): Item {
  return db.listVisibleItems(user).find(({ id }) => id === itemId) ?? throwError('not_found');
}

export function getOwnItem(context: HandlerContext, itemId: string): Item {
  const item = getVisibleItem(context, itemId);
  return item.owner_id === context.user.id ? item : throwError('forbidden');
}

function updateOwnItem(context: HandlerContext, itemId: string, changes: Partial<Item>): Item {
  context.db.updateItem(getOwnItem(context, itemId).id, changes);
  return getOwnItem(context, itemId);
}

export const itemHandlers: Handlers<Extract<Route, `${string} /${'items' | 'search'}${string}`>> = {
  'POST /items': ({ body: { url, caption, folder_id: folderId } }, context) => {
    const { db, user } = context;
    const folder = db.listFolders(user).find(({ id }) => id === folderId);
    if (folderId && !folder) throwError('folder_not_found');

    let item = db.items.find((other) => other.owner_id === user.id && other.url === url);
    if (!item) {
      chargeUsage(db, 'save');
      const title = caption ?? getHostname(url);
      item = db.addItem({
        owner_id: user.id,
        url,
        title,
        caption: caption ?? null,
        status: 'queued',
      });
      context.setStatus(201);
    }
    folder?.itemIds.push(item.id);
    return getOwnItem(context, item.id);
  },

  'GET /items': ({ query }, { db, user }) => {
    const items = db.items.filter(
      (item) => item.owner_id === user.id && (!query?.category || item.category === query.category),
    );
    return paginate(items.map(toItemSummary), query);
  },

  'GET /items/{id}': ({ path }, context) => getVisibleItem(context, path.id),

  'PATCH /items/{id}': ({ path, body }, context) =>
    updateOwnItem(context, path.id, { category: body.category, category_locked: true }),

  'DELETE /items/{id}': ({ path }, context) =>
    context.db.deleteItem(getOwnItem(context, path.id).id),

  'POST /items/{id}/retry': ({ path }, context) => {
    if (getOwnItem(context, path.id).status === 'failed') chargeUsage(context.db, 'save');
    return updateOwnItem(context, path.id, {
      status: 'queued',
      error: null,
      next_attempt_at: null,
    });
  },

  'GET /search': ({ query }, { db, user }) => {
    const items = db
      .listVisibleItems(user)
      .filter(({ category }) => !query.category || category === query.category);
    return { results: searchItems(items, query.q) };
  },
};
