import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface DeletedItemStateProps {
  onBack: () => void;
}

export function DeletedItemState({ onBack }: DeletedItemStateProps) {
  return (
    <EmptyState
      icon="trash-outline"
      title="This save is gone"
      message="It was deleted, or it’s no longer in a folder shared with you."
    >
      <Button label="Go back" variant="secondary" onPress={onBack} />
    </EmptyState>
  );
}
