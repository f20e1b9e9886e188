import type { Resource } from '../../hooks/useResource';
import { Button } from './Button';

interface RetryButtonProps {
  resource: Resource<unknown>;
  isCompact?: boolean;
}

export function RetryButton({ resource, isCompact }: RetryButtonProps) {
  return (
    <Button
      isCompact={isCompact}
      label="Retry"
      icon="refresh"
      variant="secondary"
      isLoading={resource.isRefreshing}
      onPress={resource.refresh}
    />
  );
}
