import { View } from 'react-native';

import { useProfile } from '../../../hooks/useSession';
import { getInitials } from '../../../utils/initials';
import { AffiliationDisclaimer } from '../../ui/AffiliationDisclaimer';
import { Avatar } from '../../ui/Avatar';
import { Header } from '../../ui/Header';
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
            <Avatar initials={getInitials(profile.display_name)} size={60} />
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
