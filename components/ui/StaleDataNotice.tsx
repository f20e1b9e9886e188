import { useIsOnline } from '../../hooks/useConnectivity';
import type { Resource } from '../../hooks/useResource';
import { Button } from './Button';
import { Notice } from './Notice';

const MESSAGE = 'Showing what’s stored on this phone.';

interface StaleDataNoticeProps {
  resource: Resource<unknown>;
}

/** Explains that `resource` holds cached data which could not be refreshed. */
export function StaleDataNotice({ resource }: StaleDataNoticeProps) {
  const isOnline = useIsOnline();

  if (resource.status !== 'ready') return null;
  if (!isOnline) {
    return <Notice tone="info" icon="cloud-offline" title="You’re offline" message={MESSAGE} />;
  }
  if (!resource.error) return null;

  return (
    <Notice tone="warning" title="Couldn’t refresh" message={MESSAGE}>
      <Button
        isCompact
        label="Retry"
        variant="secondary"
        isLoading={resource.isRefreshing}
        onPress={resource.refresh}
      />
    </Notice>
  );
}
