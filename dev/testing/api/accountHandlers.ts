import type { Route } from '../../../services/api/routes';
import { paginate, QUESTION_LIMIT, SAVE_LIMIT, throwError, type Handlers } from './handlerSupport';

const DAY_MS = 86_400_000;

function addDaysToNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export const accountHandlers: Handlers<
  Extract<Route, `${string} /${'me' | 'usage' | 'entitlement'}${string}` | 'GET /questions'>
> = {
  'GET /me': (_, { user }) => user,

  'PATCH /me': ({ body }, { user }) => Object.assign(user, { tz: body.tz }),

  'DELETE /me': (_, { db, user }) => {
    db.users.splice(db.users.indexOf(user), 1);
    db.items = db.items.filter((item) => item.owner_id !== user.id);
  },

  'GET /me/export': (_, { db, user }) => ({
    exported_at: addDaysToNow(0),
    profile: user,
    items: db.items.filter((item) => item.owner_id === user.id),
    folders: db.listFolders(user).map((folder) => db.viewFolder(folder, user)),
    questions: db.questions,
  }),

  'GET /questions': ({ query }, { db, user }) => {
    const { items: questions, next_cursor } = paginate(db.questions, query);
    const readyItems = db.listVisibleItems(user).filter(({ status }) => status === 'ready');
    return { questions, next_cursor, ready_item_count: readyItems.length };
  },

  'GET /usage': (_, { db }) => ({
    ...db.usage,
    save_limit: db.entitlement.pro ? null : SAVE_LIMIT,
    question_limit: db.entitlement.pro ? null : QUESTION_LIMIT,
    resets_at: addDaysToNow(3),
  }),

  'GET /entitlement': (_, { db }) => db.entitlement,

  'POST /entitlement': ({ body }, { db }) => {
    const product =
      (['monthly', 'yearly'] as const).find((id) => body.receipt === `dev:${id}`) ??
      throwError('invalid_receipt');
    db.entitlement = { pro: true, product, expires_at: addDaysToNow(30) };
    return db.entitlement;
  },
};
