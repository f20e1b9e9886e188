import type { ReactNode } from 'react';

import type { Resource } from '../../hooks/useResource';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { CardListSkeleton } from './Skeleton';

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  skeleton?: ReactNode;
  notFoundState?: ReactNode;
}

/** Renders the loading, offline, not-found or error state of a resource, and nothing once ready. */
export function ResourceFallback({
  resource,
  skeleton = <CardListSkeleton />,
  notFoundState,
}: ResourceFallbackProps) {
  if (resource.status === 'ready') return null;
  if (resource.status === 'loading') return skeleton;
  if (resource.status === 'notFound' && notFoundState) return notFoundState;

  const retryButton = (
    <Button
      label="Retry"
      icon="refresh"
      variant="secondary"
      isLoading={resource.isRefreshing}
      onPress={resource.refresh}
    />
  );

  return resource.status === 'offline' ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="No connection"
      message="This will load as soon as you’re back online."
    >
      {retryButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn’t load this"
      message={getErrorMessage(resource.error)}
    >
      {retryButton}
    </EmptyState>
  );
}
