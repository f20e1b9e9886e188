import type { ListRenderItem } from '@shopify/flash-list';
import { useMemo } from 'react';

import type { SearchResource } from '../../../hooks/useSearch';
import type { Category, SearchResult } from '../../../services/api/types';
import { CATEGORY_STYLES } from '../../items/categories';
import { SearchResultCard } from '../../items/SearchResultCard';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { OfflineNotice } from '../../ui/OfflineNotice';
import { ResourceFallback } from '../../ui/ResourceFallback';
import { SectionTitle } from '../../ui/SectionTitle';
import { CardListSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { CATEGORY_ROW_HEIGHT } from './LibraryHeader';

/** A section title or a result. */
type Row = string | SearchResult;

const SECTIONS = [
  { matchType: 'text', title: 'Best matches' },
  { matchType: 'related', title: 'Related' },
] as const;

function buildRows(results: SearchResult[] = []): Row[] {
  return SECTIONS.flatMap(({ matchType, title }) => {
    const matches = results.filter((result) => result.match_type === matchType);
    return matches.length > 0 ? [title, ...matches] : [];
  });
}

const renderRow: ListRenderItem<Row> = ({ item: row }) =>
  typeof row === 'string' ? <SectionTitle title={row} /> : <SearchResultCard result={row} />;

interface SearchResultListProps {
  search: SearchResource;
  category: Category | undefined;
  onClearCategory: () => void;
}

export function SearchResultList({ search, category, onClearCategory }: SearchResultListProps) {
  const rows = useMemo(() => buildRows(search.data), [search.data]);
  const hasOnlyRelatedResults =
    rows.length > 0 && search.data?.every((result) => result.match_type === 'related');

  function renderEmptyState() {
    if (search.status !== 'ready') return <ResourceFallback resource={search} name="the results" />;
    if (search.isSearching) return <CardListSkeleton rowCount={3} />;

    return (
      <EmptyState
        icon="search-outline"
        title={category ? `No results in ${CATEGORY_STYLES[category].label}` : 'No results'}
        message="Try another word you remember hearing, reading or seeing on screen."
      >
        {category && (
          <Button label="Search all saves" variant="secondary" onPress={onClearCategory} />
        )}
      </EmptyState>
    );
  }

  return (
    <List
      // Different results start at the top again.
      key={search.data?.map((result) => result.item.id).join()}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.item.id)}
      getItemType={(row) => typeof row}
      headerAccessoryHeight={CATEGORY_ROW_HEIGHT}
      header={
        <>
          {search.isOffline && (
            <OfflineNotice message="Searching only the saves stored on this phone." />
          )}
          {hasOnlyRelatedResults && (
            <Text tone="secondary" className="px-1">
              No save has those words, but these come close.
            </Text>
          )}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
    />
  );
}
