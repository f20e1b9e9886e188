import { randomUUID } from 'node:crypto';

import type {
  Entitlement,
  Folder,
  FolderItem,
  Item,
  ItemSummary,
  Profile,
  Question,
} from '../../../services/api/types';
import { toItemSummary } from '../../../services/cache/itemCache';
import { getInitials } from '../../../utils/initials';
import { getSource } from '../../../utils/links';
import { getDeviceTimeZone } from '../../../utils/timeZone';

export interface FolderRow {
  id: string;
  name: string;
  inviteCode: string;
  /** The owner first. */
  members: [Profile, ...Profile[]];
  itemIds: string[];
  createdAt: string;
}

interface FolderSeed {
  name?: string;
  owner?: Profile;
  /** The members besides the owner. */
  members?: Profile[];
  items?: ItemSummary[];
}

/** The rows behind the in-memory API. Lists hold the newest row first. */
export class Database {
  readonly users: Profile[] = [];
  items: Item[] = [];
  folders: FolderRow[] = [];
  questions: Question[] = [];
  usage = { save_count: 0, question_count: 0 };
  entitlement: Entitlement = { pro: false, product: null, expires_at: null };

  private rowCount = 0;
  private readonly startTime = Date.now() - 60_000;

  /** The user whom `renderApp` signs in, and the default owner of seeded rows. */
  readonly user = this.addUser('Alex Rivera');

  addUser(displayName: string): Profile {
    const user = {
      id: randomUUID(),
      display_name: displayName,
      email: `${displayName.toLowerCase().replace(/\W+/g, '.')}@example.com`,
      tz: getDeviceTimeZone(),
      created_at: this.createTimestamp(),
    };
    this.users.push(user);
    return user;
  }

  /** Adds a ready web page of `user`, unless `fields` says otherwise. */
  addItem(fields: Partial<Item> = {}): Item {
    const { owner_id: ownerId = this.user.id, status = 'ready' } = fields;
    const createdAt = this.createTimestamp();
    const url = fields.url ?? `https://blog.example/post-${this.rowCount}`;
    const item: Item = {
      id: randomUUID(),
      owner_id: ownerId,
      owner_display_name: this.users.find(({ id }) => id === ownerId)?.display_name ?? '',
      url,
      canonical_url: url,
      source: getSource(url),
      kind: 'page',
      title: `Post ${this.rowCount}`,
      author: null,
      thumbnail_url: null,
      status,
      error: null,
      processing_notice: null,
      next_attempt_at: null,
      summary: null,
      category: 'other',
      category_locked: false,
      created_at: createdAt,
      processed_at: status === 'ready' ? createdAt : null,
      caption: null,
      transcript: null,
      screen_text: null,
      page_text: null,
      folders: [],
      ...fields,
    };
    this.items.unshift(item);
    return item;
  }

  /** Changes an item as the worker or another phone would. */
  updateItem(itemId: string, changes: Partial<Item>): void {
    this.items = this.items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
  }

  deleteItem(itemId: string): void {
    this.items = this.items.filter(({ id }) => id !== itemId);
  }

  addFolder({
    name = 'Dinners',
    owner = this.user,
    members = [],
    items = [],
  }: FolderSeed = {}): FolderRow {
    const folder: FolderRow = {
      id: randomUUID(),
      name,
      inviteCode: this.createInviteCode(),
      members: [owner, ...members],
      itemIds: items.map(({ id }) => id),
      createdAt: this.createTimestamp(),
    };
    this.folders.unshift(folder);
    return folder;
  }

  deleteFolder(folderId: string): void {
    this.folders = this.folders.filter(({ id }) => id !== folderId);
  }

  /** The member's items leave the folder with them. */
  removeMember(folder: FolderRow, userId: string): void {
    const [owner, ...members] = folder.members;
    folder.members = [owner, ...members.filter(({ id }) => id !== userId)];
    folder.itemIds = this.listFolderItems(folder)
      .filter((item) => item.owner_id !== userId)
      .map(({ id }) => id);
  }

  addQuestion({ sources = [], ...fields }: Partial<Question> = {}): Question {
    const question: Question = {
      id: randomUUID(),
      text: 'What did I save?',
      status: 'answered',
      answer: null,
      source_item_ids: sources.map(({ id }) => id),
      sources,
      has_removed_sources: false,
      created_at: this.createTimestamp(),
      ...fields,
    };
    this.questions.unshift(question);
    return question;
  }

  createInviteCode(): string {
    this.rowCount += 1;
    return `JQ${String(this.rowCount).padStart(6, '7')}`;
  }

  listFolders(user: Profile): FolderRow[] {
    return this.folders.filter(({ members }) => members.some(({ id }) => id === user.id));
  }

  listFolderItems({ itemIds }: FolderRow): FolderItem[] {
    return this.items
      .filter(({ id }) => itemIds.includes(id))
      .map((item) => ({
        ...toItemSummary(item),
        added_by: item.owner_id,
        added_at: item.created_at,
      }));
  }

  /** The user's own items and those in their folders, each with the folders that they can see. */
  listVisibleItems(user: Profile): Item[] {
    const userFolders = this.listFolders(user);
    return this.items
      .map((item) => ({
        ...item,
        folders: userFolders
          .filter(({ itemIds }) => itemIds.includes(item.id))
          .map(({ id, name }) => ({ id, name })),
      }))
      .filter((item) => item.owner_id === user.id || item.folders.length > 0);
  }

  viewFolder(folder: FolderRow, user: Profile): Folder {
    const [owner] = folder.members;
    const items = this.listFolderItems(folder);
    return {
      id: folder.id,
      owner_id: owner.id,
      name: folder.name,
      role: owner.id === user.id ? 'owner' : 'member',
      item_count: items.length,
      members: folder.members.map((member) => ({
        user_id: member.id,
        display_name: member.display_name,
        initials: getInitials(member.display_name),
        role: member === owner ? 'owner' : 'member',
      })),
      cover_items: items
        .slice(0, 4)
        .map(({ id, category, thumbnail_url }) => ({ id, category, thumbnail_url })),
      created_at: folder.createdAt,
      ...(owner.id === user.id && viewInvite(folder)),
    };
  }

  /** Each timestamp is later than the last. */
  private createTimestamp(): string {
    this.rowCount += 1;
    return new Date(this.startTime + this.rowCount).toISOString();
  }
}

export function viewInvite({ inviteCode }: FolderRow) {
  return { invite_code: inviteCode, invite_url: `https://api.example/join/${inviteCode}` };
}
