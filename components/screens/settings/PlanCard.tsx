import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { View } from 'react-native';

import { useEntitlement } from '../../../hooks/useBilling';
import { useUsage } from '../../../hooks/useUsage';
import { Button } from '../../ui/Button';
import { AccentCard, Card } from '../../ui/Card';
import { OptionRow } from '../../ui/OptionRow';
import { ResourceFallback } from '../../ui/ResourceFallback';
import { TextCardSkeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { formatEntitlement } from '../plan/planText';
import { UsageBar } from './UsageBar';

export function PlanCard() {
  const navigation = useNavigation();
  const usageResource = useUsage();
  const { data: entitlement } = useEntitlement();
  const usage = usageResource.data;
  const openPlan = () => navigation.navigate('Plan');

  if (!usage) {
    return (
      <ResourceFallback
        resource={usageResource}
        isSection
        name="your plan"
        skeleton={<TextCardSkeleton paragraphCount={2} />}
      />
    );
  }

  if (usage.save_limit === null || usage.question_limit === null) {
    return (
      <AccentCard className="px-4 py-1.5">
        <OptionRow
          hasChevron
          icon="infinite"
          label="Tuckaway Pro"
          description={entitlement?.pro ? formatEntitlement(entitlement) : 'No weekly limits'}
          onPress={openPlan}
        />
      </AccentCard>
    );
  }

  return (
    <Card className="gap-4 p-4">
      <View className="gap-0.5">
        <Text role="heading" variant="heading">
          Free plan
        </Text>
        <Text variant="caption" tone="tertiary">
          This week · resets {dayjs(usage.resets_at).format('dddd, MMM D')}
        </Text>
      </View>
      <UsageBar label="Saves" count={usage.save_count} limit={usage.save_limit} />
      <UsageBar label="Questions" count={usage.question_count} limit={usage.question_limit} />
      <Button isCompact label="Upgrade" icon="infinite" onPress={openPlan} />
    </Card>
  );
}
