import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface SaveLimitMessageProps {
  onClose: () => void;
}

export function SaveLimitMessage({ onClose }: SaveLimitMessageProps) {
  const navigation = useNavigation();

  function openPlan() {
    onClose();
    navigation.navigate('Plan');
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="hourglass"
        title="Weekly save limit reached"
        message="The link will wait in your library. Upgrade to save it now, or send it again on Monday."
      />
      <View className="gap-1">
        <Button label="Upgrade" icon="infinite" onPress={openPlan} />
        <Button label="Not now" variant="text" onPress={onClose} />
      </View>
    </>
  );
}
