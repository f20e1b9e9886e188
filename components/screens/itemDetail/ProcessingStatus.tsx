import dayjs from 'dayjs';

import type { Item } from '../../../services/api/types';
import { isInProgress } from '../../../utils/itemStatus';
import { FAILURE_MESSAGES, PROCESSING_NOTICES } from '../../items/processingMessages';
import { Notice } from '../../ui/Notice';
import { ReprocessButton } from './ReprocessButton';

interface ProcessingStatusProps {
  item: Item;
  isEditable: boolean;
}

export function ProcessingStatus({ item, isEditable }: ProcessingStatusProps) {
  const reason = FAILURE_MESSAGES[item.error ?? 'internal_error'];

  if (item.status === 'failed') {
    return (
      <Notice tone="danger" title="Processing failed" message={reason}>
        {isEditable && <ReprocessButton itemId={item.id} label="Retry" />}
      </Notice>
    );
  }

  if (item.status === 'queued' && item.next_attempt_at) {
    const time = dayjs(item.next_attempt_at).format('h:mm A');
    return (
      <Notice
        tone="warning"
        icon="time"
        title="Waiting to try again"
        message={`${reason} Tuckaway will try again at ${time}.`}
      >
        {isEditable && <ReprocessButton itemId={item.id} label="Retry now" />}
      </Notice>
    );
  }

  if (isInProgress(item)) {
    return (
      <Notice
        tone="info"
        icon="time"
        title="Processing"
        message="Tuckaway is writing everything down. No need to wait here."
      />
    );
  }

  // The notice about the transcript is shown in the transcript's section.
  if (!item.processing_notice || item.processing_notice === 'low_accuracy_transcript') return null;
  return <Notice tone="info" {...PROCESSING_NOTICES[item.processing_notice]} />;
}
