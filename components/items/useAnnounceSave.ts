import type { SaveOutcome } from '../../hooks/useShares';
import { playSuccessHaptic, playWarningHaptic } from '../ui/haptics';
import { showToast } from '../ui/toasts';
import { useOpenItem } from './useOpenItem';

/** Returns a function that tells the user how a save ended, and opens the item of a duplicate. */
export function useAnnounceSave(): (outcome: SaveOutcome) => void {
  const openItem = useOpenItem();

  return (outcome) => {
    switch (outcome.type) {
      case 'saved':
        playSuccessHaptic();
        showToast(
          'success',
          'Saved, processing',
          outcome.isFolderMissing ? 'That folder is gone, so it’s in your library.' : undefined,
        );
        break;
      case 'duplicate':
        showToast('info', 'Already in your library');
        openItem(outcome.item.id);
        break;
      case 'queued':
        playSuccessHaptic();
        showToast('info', 'Link queued', 'It will be saved once Tuckaway connects.');
        break;
      case 'limitReached':
        playWarningHaptic();
        showToast('warning', 'Weekly save limit reached');
        break;
    }
  };
}
