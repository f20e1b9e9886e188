import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useSearch } from '../../../hooks/useSearch';
import type { Category } from '../../../services/api/types';
import type { TabScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { useAndroidBackButton } from '../../ui/useAndroidBackButton';
import { LibraryHeader } from './LibraryHeader';
import { LibraryList } from './LibraryList';
import { SearchResultList } from './SearchResultList';

export function LibraryScreen({ route }: TabScreenProps<'Library'>) {
  const [query, setQuery] = useState(route.params?.query ?? '');
  const [category, setCategory] = useState<Category>();
  const [appliedParams, setAppliedParams] = useState(route.params);
  const search = useSearch(query, category);
  const clearCategory = () => setCategory(undefined);

  useAndroidBackButton(() => setQuery(''), useIsFocused() && query !== '');

  // Another screen has requested a search.
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setQuery(route.params.query);
    clearCategory();
  }

  return (
    <Screen>
      <LibraryHeader
        query={query}
        onQueryChange={setQuery}
        category={category}
        onCategoryChange={setCategory}
        isSearching={search.isSearching}
      />
      {query.trim() ? (
        <SearchResultList search={search} category={category} onClearCategory={clearCategory} />
      ) : (
        <LibraryList key={category} category={category} onClearCategory={clearCategory} />
      )}
    </Screen>
  );
}
