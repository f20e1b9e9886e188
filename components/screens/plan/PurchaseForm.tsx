import { useState } from 'react';
import { View } from 'react-native';

import { useProducts, usePurchase } from '../../../hooks/useBilling';
import type { Product, ProductId } from '../../../services/billing';
import { getErrorMessage } from '../../../utils/errorMessages';
import { Button } from '../../ui/Button';
import { playSuccessHaptic } from '../../ui/haptics';
import { Notice } from '../../ui/Notice';
import { ResourceFallback } from '../../ui/ResourceFallback';
import { TextCardSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { ProductCard } from './ProductCard';

const MONTHS_PER_YEAR = 12;

function calculateSavingPercent(product: Product, products: Product[]): number {
  const monthly = products.find(({ id }) => id === 'monthly');
  if (product.id !== 'yearly' || !monthly) return 0;
  return Math.floor(100 * (1 - product.price / (monthly.price * MONTHS_PER_YEAR)));
}

export function PurchaseForm() {
  const products = useProducts();
  const purchase = usePurchase();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');

  if (products.status !== 'ready') {
    return (
      <ResourceFallback
        resource={products}
        isSection
        name="the prices"
        skeleton={<TextCardSkeleton />}
      />
    );
  }

  const selectedProduct = products.data.find(({ id }) => id === selectedId) ?? products.data[0];
  if (!selectedProduct) {
    return (
      <Notice
        tone="info"
        title="Upgrades aren’t available yet"
        message="Your free saves and questions reset every Monday."
      />
    );
  }

  function purchaseProduct(productId: ProductId) {
    purchase.mutate(productId, {
      onSuccess: (outcome) => outcome === 'purchased' && playSuccessHaptic(),
    });
  }

  return (
    <>
      <View role="radiogroup" aria-label="Plan" className="gap-2">
        {products.data.map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            savingPercent={calculateSavingPercent(product, products.data)}
            isSelected={product === selectedProduct}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      {purchase.isError && (
        <Notice tone="danger" title="Purchase failed" message={getErrorMessage(purchase.error)} />
      )}
      {purchase.data === 'cancelled' && (
        <Notice tone="info" title="Purchase cancelled" message="Nothing has changed." />
      )}
      <View className="gap-2">
        <Button
          label="Subscribe"
          isLoading={purchase.isPending}
          onPress={() => purchaseProduct(selectedProduct.id)}
        />
        <Text variant="caption" tone="secondary" className="text-center">
          Renews automatically. Cancel any time in your app store.
        </Text>
      </View>
    </>
  );
}
