import type { ListRenderItem } from '@shopify/flash-list';

import { useLibrary } from '../../../hooks/useItems';
import { usePendingShares } from '../../../hooks/useShares';
import type { Category, ItemSummary } from '../../../services/api/types';
import { CATEGORY_STYLES } from '../../items/categories';
import { ItemCard } from '../../items/ItemCard';
import { PendingShareCard } from '../../items/PendingShareCard';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ResourceFallback } from '../../ui/ResourceFallback';
import { StaleDataNotice } from '../../ui/StaleDataNotice';
import { EmptyLibrary } from './EmptyLibrary';
import { CATEGORY_ROW_HEIGHT } from './LibraryHeader';

const renderItem: ListRenderItem<ItemSummary> = ({ item }) => <ItemCard item={item} />;

interface LibraryListProps {
  category: Category | undefined;
  onClearCategory: () => void;
}

export function LibraryList({ category, onClearCategory }: LibraryListProps) {
  const library = useLibrary(category);
  const pendingShares = usePendingShares();

  function renderEmptyState() {
    if (library.status !== 'ready')
      return <ResourceFallback resource={library} name="your library" />;
    if (!category) return pendingShares.length === 0 ? <EmptyLibrary /> : null;

    const { icon, label } = CATEGORY_STYLES[category];
    return (
      <EmptyState
        icon={`${icon}-outline`}
        title={`Nothing in ${label} yet`}
        message="Saves are sorted into categories for you as they come in."
      >
        <Button label="Show all saves" variant="secondary" onPress={onClearCategory} />
      </EmptyState>
    );
  }

  return (
    <List
      source={library}
      data={library.data}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      headerAccessoryHeight={CATEGORY_ROW_HEIGHT}
      header={
        <>
          <StaleDataNotice resource={library} />
          {!category &&
            pendingShares.map((share) => <PendingShareCard key={share.localId} share={share} />)}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}
