import { ScrollView } from 'react-native';

import { CATEGORIES, type Category } from '../../services/api/types';
import { ChipButton } from '../ui/ChipButton';
import { playSelectionHaptic } from '../ui/haptics';
import { CATEGORY_STYLES } from './categories';

interface CategoryFilterProps {
  /** Undefined selects all categories. */
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps) {
  function selectCategory(category: Category | undefined) {
    playSelectionHaptic();
    onChange(category === value ? undefined : category);
  }

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Filter by category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-4"
    >
      <ChipButton label="All" isSelected={!value} onPress={() => selectCategory(undefined)} />
      {CATEGORIES.map((category) => {
        const { label, icon, hue } = CATEGORY_STYLES[category];
        return (
          <ChipButton
            key={category}
            label={label}
            icon={icon}
            color={hue.light}
            isSelected={category === value}
            onPress={() => selectCategory(category)}
          />
        );
      })}
    </ScrollView>
  );
}
