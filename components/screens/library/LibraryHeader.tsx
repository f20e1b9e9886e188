import { useState } from 'react';
import { View } from 'react-native';

import type { Category } from '../../../services/api/types';
import { MAX_QUERY_LENGTH } from '../../../utils/validation';
import { CategoryFilter } from '../../items/CategoryFilter';
import { HeaderFrame, TitlePill } from '../../ui/Header';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { LoaderRing } from '../../ui/LoaderRing';
import { Pill } from '../../ui/Pill';
import { TextInput } from '../../ui/TextInput';
import { MAX_BAR_FONT_SCALE, sizes, textColors } from '../../ui/theme';

export const CATEGORY_ROW_HEIGHT = sizes.touchTarget;

interface LibraryHeaderProps {
  query: string;
  onQueryChange: (query: string) => void;
  category: Category | undefined;
  onCategoryChange: (category: Category | undefined) => void;
  isSearching: boolean;
}

export function LibraryHeader({
  query,
  onQueryChange,
  category,
  onCategoryChange,
  isSearching,
}: LibraryHeaderProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isSearchActive = isFocused || query !== '';

  return (
    <HeaderFrame accessory={<CategoryFilter value={category} onChange={onCategoryChange} />}>
      {!isSearchActive && <TitlePill title="Library" />}
      <Pill className="flex-1">
        <View className="w-10 items-center pl-1">
          {isSearching ? (
            <LoaderRing label="Searching" size={19} />
          ) : (
            <Icon name="search" size={19} color={isFocused ? textColors.accent : undefined} />
          )}
        </View>
        <TextInput
          role="searchbox"
          aria-label="Search your saves"
          placeholder={isSearchActive ? 'A word, a dish, a place…' : 'Search'}
          value={query}
          onChangeText={onQueryChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxLength={MAX_QUERY_LENGTH}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={{ flex: 1, height: sizes.touchTarget }}
        />
        {query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            onPress={() => onQueryChange('')}
          />
        )}
      </Pill>
    </HeaderFrame>
  );
}
