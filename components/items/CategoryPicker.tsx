import { Picker, type PickerProps } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { CATEGORIES, type Category } from '../../services/api/types';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { colors, fontFamilies, sizes, textColors, typography } from '../ui/theme';
import { CATEGORY_STYLES } from './categories';

const LABEL = 'Category';

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

/** The picker is an inline drop-down, except on iOS, where it is a wheel and needs a sheet. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { icon, hue } = CATEGORY_STYLES[value];

  return (
    <View className="flex-1 flex-row items-center overflow-hidden rounded-control border border-highlight bg-surface pl-3.5">
      <Icon name={icon} size={18} color={hue.light} />
      {Platform.OS === 'ios' ? (
        <WheelField value={value} onChange={onChange} />
      ) : (
        <CategoryOptions
          mode="dropdown"
          selectedValue={value}
          onValueChange={(category) => onChange(category)}
          dropdownIconColor={colors.surface}
          style={styles.dropdown}
        />
      )}
      <View className="pointer-events-none absolute inset-y-0 right-0 w-touch items-center justify-center bg-surface">
        <Icon name="chevron-down" size={18} />
      </View>
    </View>
  );
}

function WheelField({ value, onChange }: CategoryPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = CATEGORY_STYLES[value];

  return (
    <>
      <Pressable
        role="button"
        aria-label={LABEL}
        aria-valuetext={label}
        onPress={() => setIsOpen(true)}
        className="min-h-touch flex-1 justify-center px-2.5 active:opacity-70"
      >
        <Text variant="subheading">{label}</Text>
      </Pressable>
      {isOpen && (
        <Sheet title={LABEL} onClose={() => setIsOpen(false)}>
          <Wheel
            value={value}
            onChange={(category) => {
              setIsOpen(false);
              if (category !== value) onChange(category);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

/** Reports the selection on Done, not for each row at which the wheel stops. */
function Wheel({ value, onChange }: CategoryPickerProps) {
  const [selection, setSelection] = useState(value);

  return (
    <>
      <CategoryOptions
        selectedValue={selection}
        onValueChange={setSelection}
        itemStyle={styles.wheelItem}
      />
      <Button label="Done" onPress={() => onChange(selection)} />
    </>
  );
}

function CategoryOptions(props: PickerProps<Category>) {
  return (
    <Picker accessibilityLabel={LABEL} {...props}>
      {CATEGORIES.map((category) => (
        <Picker.Item
          key={category}
          value={category}
          label={CATEGORY_STYLES[category].label}
          color={textColors.primary}
          style={styles.dropdownItem}
        />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginLeft: 6,
    borderWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: textColors.primary,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.subheading.fontSize,
  },
  dropdownItem: { backgroundColor: colors.surface },
  wheelItem: { color: textColors.primary, fontFamily: fontFamilies.medium },
});
