import { useNavigation } from '@react-navigation/native';

import { useRetryItem } from '../../../hooks/useItems';
import { getErrorCode } from '../../../services/api/apiError';
import { Button } from '../../ui/Button';
import { showErrorToast, showToast } from '../../ui/toasts';

interface ReprocessButtonProps {
  itemId: string;
  label: string;
  variant?: 'secondary' | 'text';
}

/** Queues the item for processing, and offers Upgrade when the weekly limit refuses that. */
export function ReprocessButton({ itemId, label, variant = 'secondary' }: ReprocessButtonProps) {
  const navigation = useNavigation();
  const retryItem = useRetryItem(itemId);

  function reprocessItem() {
    retryItem.mutateAsync().then(
      () => showToast('success', 'Processing again'),
      (error) => showErrorToast('Couldn’t process it again', error),
    );
  }

  return (
    <>
      <Button
        isCompact
        label={label}
        icon="refresh"
        variant={variant}
        isLoading={retryItem.isPending}
        onPress={reprocessItem}
      />
      {getErrorCode(retryItem.error) === 'save_limit_reached' && (
        <Button isCompact label="Upgrade" onPress={() => navigation.navigate('Plan')} />
      )}
    </>
  );
}
