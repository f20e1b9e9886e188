import { useState } from 'react';
import { View } from 'react-native';

import { MAX_QUESTION_LENGTH, validateQuestion } from '../../../utils/validation';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount } from '../../ui/formatting';
import { InlineError } from '../../ui/InlineError';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';

interface QuestionBoxProps {
  onAsk: (text: string) => void;
  isAnswering: boolean;
  isDisabled: boolean;
  /** Shown beside the button. */
  disabledReason: string | null;
  /** Null when there is no limit, or while it is unknown. */
  remainingCount: number | null;
}

export function QuestionBox({
  onAsk,
  isAnswering,
  isDisabled,
  disabledReason,
  remainingCount,
}: QuestionBoxProps) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submitQuestion() {
    if (isDisabled || isAnswering) return;
    const validationError = validateQuestion(text);
    setError(validationError);
    if (validationError) return;
    onAsk(text);
    setText('');
  }

  return (
    <Card className="gap-2 p-3 pl-4">
      <TextInput
        multiline
        aria-label="Your question"
        placeholder="Ask about anything you’ve saved…"
        value={text}
        onChangeText={(newText) => {
          setText(newText);
          setError(null);
        }}
        onSubmitEditing={submitQuestion}
        blurOnSubmit
        enterKeyHint="send"
        maxLength={MAX_QUESTION_LENGTH}
        textAlignVertical="top"
        style={{ minHeight: 56, maxHeight: 140, paddingTop: 4 }}
      />
      {error && <InlineError message={error} />}
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {disabledReason && (
            <Text variant="label" tone="warning">
              {disabledReason}
            </Text>
          )}
          {remainingCount !== null && (
            <Text variant="caption" tone="tertiary">
              {formatCount(remainingCount, 'question')} left this week
            </Text>
          )}
        </View>
        <Button
          isCompact
          label="Ask"
          icon="sparkles"
          isLoading={isAnswering}
          isDisabled={isDisabled}
          onPress={submitQuestion}
        />
      </View>
    </Card>
  );
}
