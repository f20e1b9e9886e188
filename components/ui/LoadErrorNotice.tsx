import type { Resource } from '../../hooks/useResource';
import { isConnectionError } from '../../services/api/apiError';
import { getErrorMessage } from '../../utils/errorMessages';
import { Notice } from './Notice';
import { RetryButton } from './RetryButton';

interface LoadErrorNoticeProps {
  resource: Resource<unknown>;
  title: string;
  message?: string;
}

/** Reports that one part of a screen failed to load. */
export function LoadErrorNotice({
  resource,
  title,
  message = getErrorMessage(resource.error),
}: LoadErrorNoticeProps) {
  const isOffline = isConnectionError(resource.error);

  return (
    <Notice
      tone={isOffline ? 'info' : 'warning'}
      icon={isOffline ? 'cloud-offline' : undefined}
      title={title}
      message={message}
    >
      <RetryButton isCompact resource={resource} />
    </Notice>
  );
}
