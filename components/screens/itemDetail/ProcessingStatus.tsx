import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';

import { useRetryItem } from '../../../hooks/useItems';
import { getErrorCode } from '../../../services/api/apiError';
import type { Item } from '../../../services/api/types';
import { isInProgress } from '../../../utils/itemStatus';
import { FAILURE_MESSAGES, PROCESSING_NOTICES } from '../../items/processingMessages';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { showErrorToast } from '../../ui/showErrorToast';
import { showToast } from '../../ui/ToastHost';

interface ProcessingStatusProps {
  item: Item;
  isEditable: boolean;
}

export function ProcessingStatus({ item, isEditable }: ProcessingStatusProps) {
  if (item.status === 'failed') return <FailureNotice item={item} isEditable={isEditable} />;

  if (item.status === 'queued' && item.next_attempt_at) {
    const reason = item.error ? FAILURE_MESSAGES[item.error] : 'The last try didn’t work.';
    const time = dayjs(item.next_attempt_at).format('h:mm A');
    return (
      <Notice
        tone="warning"
        icon="time"
        title="Waiting to try again"
        message={`${reason} Tuckaway will try again at ${time}.`}
      />
    );
  }

  if (isInProgress(item)) {
    return (
      <Notice
        tone="info"
        icon="time"
        title="Processing"
        message="Tuckaway is writing everything down. You can leave; it finishes by itself."
      />
    );
  }

  return item.processing_notice ? (
    <Notice tone="info" {...PROCESSING_NOTICES[item.processing_notice]} />
  ) : null;
}

function FailureNotice({ item, isEditable }: ProcessingStatusProps) {
  const navigation = useNavigation();
  const retryItem = useRetryItem(item.id);
  const isLimitReached = getErrorCode(retryItem.error) === 'save_limit_reached';

  function retry() {
    retryItem.mutate(undefined, { onError: (error) => showErrorToast('Couldn’t retry', error) });
  }

  return (
    <Notice
      tone="danger"
      title="Processing failed"
      message={FAILURE_MESSAGES[item.error ?? 'internal_error']}
    >
      {isEditable && (
        <Button
          isCompact
          label="Retry"
          icon="refresh"
          variant="secondary"
          isLoading={retryItem.isPending}
          onPress={retry}
        />
      )}
      {isLimitReached && (
        <Button isCompact label="Upgrade" onPress={() => navigation.navigate('Plan')} />
      )}
    </Notice>
  );
}

interface ProcessAgainButtonProps {
  itemId: string;
}

export function ProcessAgainButton({ itemId }: ProcessAgainButtonProps) {
  const retryItem = useRetryItem(itemId);

  // The button unmounts on success, which would drop a callback passed to `mutate`.
  function processAgain() {
    retryItem.mutateAsync().then(
      () => showToast('success', 'Processing again'),
      (error) => showErrorToast('Couldn’t process it again', error),
    );
  }

  return (
    <Button
      isCompact
      label="Process again"
      icon="refresh"
      variant="text"
      isLoading={retryItem.isPending}
      onPress={processAgain}
    />
  );
}
