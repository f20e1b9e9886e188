import { useRestorePurchases } from '../../../hooks/useBilling';
import { showErrorToast, showToast } from '../../ui/toasts';

/** Restores purchases and reports the outcome in a toast. */
export function useRestoreAction() {
  const restoreMutation = useRestorePurchases();

  function restorePurchases(): void {
    restoreMutation.mutateAsync().then(
      (outcome) =>
        outcome === 'restored'
          ? showToast('success', 'Purchases restored')
          : showToast('info', 'No purchases to restore'),
      (error) => showErrorToast('Couldn’t restore purchases', error),
    );
  }

  return { restorePurchases, isRestoring: restoreMutation.isPending };
}
