import { View } from 'react-native';

import { useEntitlement } from '../../../hooks/useBilling';
import type { StackScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { FeatureCard, type Feature } from '../../ui/FeatureCard';
import { Header } from '../../ui/Header';
import { Logo } from '../../ui/Logo';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { hues } from '../../ui/theme';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { formatEntitlement } from './planText';
import { PurchaseForm } from './PurchaseForm';
import { useRestoreAction } from './useRestoreAction';

const BENEFITS: Feature[] = [
  {
    icon: 'infinite',
    hue: hues.sky,
    title: 'Unlimited saves',
    description: 'Every reel, recipe and article.',
  },
  {
    icon: 'sparkles',
    hue: hues.pink,
    title: 'Unlimited questions',
    description: 'Ask as often as you like.',
  },
  {
    icon: 'shield-checkmark',
    hue: hues.orange,
    title: 'Yours to keep',
    description: 'Saves stay if you cancel.',
  },
];

export function PlanScreen({ navigation }: StackScreenProps<'Plan'>) {
  const { data: entitlement } = useEntitlement();
  const { restorePurchases, isRestoring } = useRestoreAction();
  const isShortWindow = useIsShortWindow();

  return (
    <Screen>
      <Header title="Plan" onBack={navigation.goBack} />
      <ScrollContent>
        <View className="flex-row items-center gap-3">
          <Logo size={isShortWindow ? 56 : 72} />
          <View className="flex-1 gap-0.5">
            <Text role="heading" variant="title">
              {entitlement?.pro ? 'You’re on Pro' : 'Tuckaway Pro'}
            </Text>
            <Text tone="secondary">
              {entitlement?.pro ? formatEntitlement(entitlement) : 'No more weekly limits.'}
            </Text>
          </View>
        </View>
        <FeatureCard features={BENEFITS} />
        {entitlement?.pro ? (
          <>
            <Button label="Done" onPress={navigation.goBack} />
            <Text variant="caption" tone="secondary" className="text-center">
              Change or cancel your plan in your app store.
            </Text>
          </>
        ) : (
          <>
            <PurchaseForm />
            <Button
              isCompact
              label="Restore purchases"
              variant="text"
              isLoading={isRestoring}
              onPress={restorePurchases}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
