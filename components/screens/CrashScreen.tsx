import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          message="Your saves are safe. Reload to pick up from your library."
        >
          <Button label="Reload" icon="refresh" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </View>
    </Screen>
  );
}
