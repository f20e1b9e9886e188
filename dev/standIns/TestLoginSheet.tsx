import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { OptionRow } from '../../components/ui/OptionRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useTestLoginStore } from './testLoginProvider';

/** The dev server signs in `dev:<name>` as that test user, and any other token as its default user. */
const DEFAULT_USER_TOKEN = 'default';
const DEMO_USER_TOKEN = 'dev:demo';

export function TestLoginSheet() {
  const selectToken = useTestLoginStore((state) => state.selectToken);
  if (!selectToken) return null;

  return (
    <Sheet title="Test logins" onClose={() => selectToken(null)}>
      <Text tone="secondary">This development build signs in without Google.</Text>
      <View>
        <OptionRow
          icon="albums-outline"
          label="Demo library"
          description="Videos, recipes and articles, already saved"
          onPress={() => selectToken(DEMO_USER_TOKEN)}
        />
        <OptionRow
          icon="person-add-outline"
          label="New user"
          description="Starts with an empty library"
          onPress={() => selectToken(DEFAULT_USER_TOKEN)}
        />
      </View>
      <TestUserForm onSubmit={(name) => selectToken(`dev:${name}`)} />
    </Sheet>
  );
}

function TestUserForm({ onSubmit }: { onSubmit: (name: string) => void }) {
  const [text, setText] = useState('');
  const name = text.trim();

  function submitName(): void {
    if (name) onSubmit(name);
  }

  return (
    <View className="gap-3">
      <TextField
        label="Test user name"
        placeholder="Any name, to try shared folders"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button label="Sign in as test user" isDisabled={!name} onPress={submitName} />
    </View>
  );
}
