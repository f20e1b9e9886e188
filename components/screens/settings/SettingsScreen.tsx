import { View } from 'react-native';

import { useProfile } from '../../../hooks/useSession';
import { AffiliationDisclaimer } from '../../ui/AffiliationDisclaimer';
import { Header } from '../../ui/Header';
import { IconCircle } from '../../ui/IconCircle';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { AccountActions } from './AccountActions';
import { PlanCard } from './PlanCard';

export function SettingsScreen() {
  const profile = useProfile();

  return (
    <Screen>
      <Header title="Settings" />
      <ScrollContent>
        {profile && (
          <View className="flex-row items-center gap-3">
            <IconCircle icon="person" size={56} />
            <View className="flex-1">
              <Text variant="heading" numberOfLines={2}>
                {profile.display_name}
              </Text>
              <Text tone="secondary" numberOfLines={1}>
                {profile.email ?? 'Signed in with Google'}
              </Text>
            </View>
          </View>
        )}
        <PlanCard />
        <AccountActions />
        <AffiliationDisclaimer />
      </ScrollContent>
    </Screen>
  );
}
