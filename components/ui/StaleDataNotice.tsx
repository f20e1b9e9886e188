import { useIsOnline } from '../../hooks/useConnectivity';
import type { Resource } from '../../hooks/useResource';
import { LoadErrorNotice } from './LoadErrorNotice';
import { OfflineNotice } from './OfflineNotice';

const MESSAGE = 'Showing what’s stored on this phone.';

interface StaleDataNoticeProps {
  resource: Resource<unknown>;
}

/** Explains that `resource` holds cached data which could not be refreshed. */
export function StaleDataNotice({ resource }: StaleDataNoticeProps) {
  const isOnline = useIsOnline();

  if (resource.status !== 'ready') return null;
  if (!isOnline) return <OfflineNotice message={MESSAGE} />;
  if (!resource.error) return null;
  return <LoadErrorNotice resource={resource} title="Couldn’t refresh" message={MESSAGE} />;
}
