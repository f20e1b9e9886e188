import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useSaveLink } from '../../../hooks/useShares';
import { useAnnounceSave } from '../../items/useAnnounceSave';
import { playWarningHaptic } from '../../ui/haptics';
import { showErrorToast } from '../../ui/toasts';

type SaveLinkInput = Parameters<ReturnType<typeof useSaveLink>['mutate']>[0];

/** The state that the two share forms have in common. `onDone` closes the sheet. */
export function useSaveForm(onDone: () => void) {
  const [folderId, setFolderId] = useState<string>();
  const saveLink = useSaveLink();
  const announceSave = useAnnounceSave();

  async function save(link: Omit<SaveLinkInput, 'folderId'>): Promise<void> {
    Keyboard.dismiss();
    // A toast, not an inline error: the user can close the sheet before the request ends.
    try {
      const outcome = await saveLink.mutateAsync({ ...link, folderId });
      if (outcome.type === 'limitReached') return playWarningHaptic();
      onDone();
      announceSave(outcome);
    } catch (error) {
      showErrorToast('Couldn’t save the link', error);
    }
  }

  return {
    folderId,
    setFolderId,
    save,
    isSaving: saveLink.isPending,
    isLimitReached: saveLink.data?.type === 'limitReached',
  };
}
