import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import type { Product } from '../../../services/billing';
import { Chip } from '../../ui/Chip';
import { SelectionMark } from '../../ui/SelectionMark';
import { Text } from '../../ui/Text';
import { textColors } from '../../ui/theme';
import { PRODUCT_LABELS } from './planText';

interface ProductCardProps {
  product: Product;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductCard({ product, savingPercent, isSelected, onPress }: ProductCardProps) {
  const { name, period } = PRODUCT_LABELS[product.id];

  return (
    <Pressable
      role="radio"
      aria-label={`${name}, ${product.displayPrice} per ${period}`}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-16 flex-row items-center gap-3 rounded-card border-2 px-3.5 py-2.5 active:opacity-70',
        isSelected ? 'border-primary bg-primary/10' : 'border-white/10 bg-surface/60',
      )}
    >
      <SelectionMark isSelected={isSelected} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="subheading">{name}</Text>
        {savingPercent > 0 && <Chip label={`Save ${savingPercent}%`} color={textColors.success} />}
      </View>
      <View className="items-end">
        <Text variant="heading">{product.displayPrice}</Text>
        <Text variant="caption" tone="secondary">
          per {period}
        </Text>
      </View>
    </Pressable>
  );
}
