import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { textColors } from './theme';

interface InlineErrorProps {
  message: string;
}

export function InlineError({ message }: InlineErrorProps) {
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color={textColors.danger} />
      <Text variant="caption" tone="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
