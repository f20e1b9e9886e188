import type { components } from './schema.generated';

type Schemas = components['schemas'];

export type Profile = Schemas['Profile'];
export type Item = Schemas['Item'];
export type ItemSummary = Schemas['ItemSummary'];
export type Category = Schemas['Category'];
export type Source = Schemas['ItemSource'];
export type Folder = Schemas['Folder'];
export type FolderItem = Schemas['FolderItem'];
export type FolderMember = Schemas['FolderMember'];
export type InvitePreview = Schemas['InvitePreview'];
export type SearchResult = Schemas['SearchResult'];
export type Snippet = Schemas['Snippet'];
export type SnippetField = Schemas['SnippetField'];
export type Question = Schemas['Question'];
export type Usage = Schemas['Usage'];
export type Entitlement = Schemas['Entitlement'];
export type ServerErrorCode = Schemas['ErrorCode'];

export const CATEGORIES = [
  'recipe',
  'travel',
  'place',
  'product',
  'article',
  'howto',
  'fitness',
  'other',
] as const satisfies Category[];
