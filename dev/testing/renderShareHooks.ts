import { usePurchase } from '../../hooks/useBilling';
import { useLibrary } from '../../hooks/useItems';
import {
  useDiscardDraft,
  useDiscardShare,
  useDraftShare,
  usePendingShares,
  useResendShare,
  useSaveLink,
  type SaveLinkInput,
} from '../../hooks/useShares';
import type { InMemoryApi } from './api/InMemoryApi';
import { renderAppHook, runAction, type AppOptions } from './startApp';

function useShareHooks() {
  return {
    draft: useDraftShare(),
    pending: usePendingShares(),
    library: useLibrary(),
    saveLink: useSaveLink(),
    resend: useResendShare(),
    discard: useDiscardShare(),
    discardDraft: useDiscardDraft(),
    purchase: usePurchase(),
  };
}

/** Renders the hooks behind the share sheet and Library's pending shares. */
export async function renderShareHooks(options: AppOptions = {}) {
  const app = await renderAppHook(useShareHooks, options);
  const save = (input: SaveLinkInput) =>
    runAction(() => app.result.current.saveLink.mutateAsync(input));

  return {
    ...app,
    save,
    saveDraft() {
      const { draft } = app.result.current;
      if (!draft?.urls[0]) throw new Error('saveDraft needs a draft with a URL');
      return save({ url: draft.urls[0], caption: draft.caption, draftId: draft.localId });
    },
    restart() {
      app.unmount();
      return renderShareHooks({ api: app.api });
    },
  };
}

/** Oldest first. */
export function listSavedUrls(api: InMemoryApi): string[] {
  return api.items.map(({ url }) => url).reverse();
}
