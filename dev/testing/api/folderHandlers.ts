import type { Route } from '../../../services/api/routes';
import { getInitials } from '../../../utils/initials';
import { viewInvite, type FolderRow } from './Database';
import { paginate, throwError, type HandlerContext, type Handlers } from './handlerSupport';
import { getOwnItem } from './itemHandlers';

const MAX_MEMBER_COUNT = 20;

function getFolder({ db, user }: HandlerContext, folderId: string): FolderRow {
  return db.listFolders(user).find(({ id }) => id === folderId) ?? throwError('folder_not_found');
}

function getOwnFolder(context: HandlerContext, folderId: string): FolderRow {
  const folder = getFolder(context, folderId);
  return folder.members[0].id === context.user.id ? folder : throwError('forbidden');
}

function getInvitation({ db, user }: HandlerContext, code: string) {
  const folder =
    db.folders.find(({ inviteCode }) => inviteCode === code) ?? throwError('invalid_invite_code');
  const isMember = db.listFolders(user).includes(folder);
  return { folder, isMember, isFull: folder.members.length >= MAX_MEMBER_COUNT };
}

export const folderHandlers: Handlers<
  Extract<Route, `${string} /${'folders' | 'invites'}${string}`>
> = {
  'GET /folders': (_, { db, user }) => ({
    folders: db.listFolders(user).map((folder) => db.viewFolder(folder, user)),
  }),

  'POST /folders': ({ body }, { db, user, setStatus }) => {
    setStatus(201);
    return db.viewFolder(db.addFolder({ name: body.name, owner: user }), user);
  },

  'GET /folders/{id}': ({ path }, context) =>
    context.db.viewFolder(getFolder(context, path.id), context.user),

  'PATCH /folders/{id}': ({ path, body }, context) => {
    const folder = getOwnFolder(context, path.id);
    folder.name = body.name;
    return context.db.viewFolder(folder, context.user);
  },

  'DELETE /folders/{id}': ({ path }, context) =>
    context.db.deleteFolder(getOwnFolder(context, path.id).id),

  'GET /folders/{id}/items': ({ path, query }, context) =>
    paginate(context.db.listFolderItems(getFolder(context, path.id)), query),

  'PUT /folders/{id}/items/{item_id}': ({ path }, context) => {
    getFolder(context, path.id).itemIds.push(getOwnItem(context, path.item_id).id);
  },

  'DELETE /folders/{id}/items/{item_id}': ({ path }, context) => {
    const folder = getFolder(context, path.id);
    if (folder.members[0].id !== context.user.id) getOwnItem(context, path.item_id);
    folder.itemIds = folder.itemIds.filter((itemId) => itemId !== path.item_id);
  },

  'POST /folders/{id}/invite': ({ path }, context) => {
    const folder = getOwnFolder(context, path.id);
    folder.inviteCode = context.db.createInviteCode();
    return viewInvite(folder);
  },

  'GET /invites/{code}': ({ path }, context) => {
    const { folder, isMember, isFull } = getInvitation(context, path.code);
    return {
      name: folder.name,
      owner_initials: getInitials(folder.members[0].display_name),
      member_count: folder.members.length,
      is_full: isFull,
      folder_id: isMember ? folder.id : null,
    };
  },

  'POST /folders/join': ({ body }, context) => {
    const { folder, isMember, isFull } = getInvitation(context, body.code);
    if (!isMember && isFull) throwError('folder_full');
    if (!isMember) folder.members.push(context.user);
    return context.db.viewFolder(folder, context.user);
  },

  'POST /folders/{id}/leave': ({ path }, context) =>
    context.db.removeMember(getFolder(context, path.id), context.user.id),

  'DELETE /folders/{id}/members/{user_id}': ({ path }, context) => {
    const folder = getOwnFolder(context, path.id);
    context.db.removeMember(folder, path.user_id);
    folder.inviteCode = context.db.createInviteCode();
  },
};
