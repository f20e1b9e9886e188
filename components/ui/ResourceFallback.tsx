import type { ReactNode } from 'react';

import type { Resource } from '../../hooks/useResource';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { CardListSkeleton } from './Skeleton';

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  skeleton?: ReactNode;
  notFoundState?: ReactNode;
  /** Names the resource when it is only part of a screen. A failure then shows as a notice. */
  sectionName?: string;
}

/** Renders the loading, offline, not-found or error state of a resource, and nothing once ready. */
export function ResourceFallback({
  resource,
  skeleton = <CardListSkeleton />,
  notFoundState,
  sectionName,
}: ResourceFallbackProps) {
  if (resource.status === 'ready') return null;
  if (resource.status === 'loading') return skeleton;
  if (resource.status === 'notFound' && notFoundState) return notFoundState;

  const retryButton = (
    <Button
      isCompact={sectionName !== undefined}
      label="Retry"
      icon="refresh"
      variant="secondary"
      isLoading={resource.isRefreshing}
      onPress={resource.refresh}
    />
  );

  if (sectionName) {
    return (
      <Notice
        tone="warning"
        title={`Couldn’t load ${sectionName}`}
        message={getErrorMessage(resource.error)}
      >
        {retryButton}
      </Notice>
    );
  }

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
