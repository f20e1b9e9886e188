import type { ReactNode } from 'react';

import type { Resource } from '../../hooks/useResource';
import { getErrorMessage } from '../../utils/errorMessages';
import { EmptyState } from './EmptyState';
import { LoadErrorNotice } from './LoadErrorNotice';
import { RetryButton } from './RetryButton';
import { CardListSkeleton } from './Skeleton';

interface ResourceFallbackProps {
  resource: Resource<unknown>;
  /** The object of "Couldn’t load", such as "your library". */
  name: string;
  skeleton?: ReactNode;
  notFoundState?: ReactNode;
  /** The resource is only part of a screen, so a failure shows as a notice. */
  isSection?: boolean;
}

/** Renders the loading, offline, not-found or error state of a resource, and nothing once ready. */
export function ResourceFallback({
  resource,
  name,
  skeleton = <CardListSkeleton />,
  notFoundState,
  isSection = false,
}: ResourceFallbackProps) {
  if (resource.status === 'ready') return null;
  if (resource.status === 'loading') return skeleton;
  if (resource.status === 'notFound' && notFoundState) return notFoundState;

  const errorTitle = `Couldn’t load ${name}`;
  if (isSection) return <LoadErrorNotice resource={resource} title={errorTitle} />;

  const isOffline = resource.status === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? 'No connection' : errorTitle}
      message={
        isOffline
          ? 'This will load as soon as you’re back online.'
          : getErrorMessage(resource.error)
      }
    >
      <RetryButton resource={resource} />
    </EmptyState>
  );
}
