import { View } from 'react-native';

import { useExampleQuestions } from '../../../hooks/useQuestions';
import { PressableCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { textColors } from '../../ui/theme';

interface ExampleQuestionsProps {
  onAsk: (text: string) => void;
}

export function ExampleQuestions({ onAsk }: ExampleQuestionsProps) {
  const examples = useExampleQuestions();
  if (examples.length === 0) return null;

  return (
    <View className="gap-2 pt-2">
      <SectionTitle title="Try asking" />
      {examples.map((example) => (
        <PressableCard
          key={example}
          aria-label={example}
          onPress={() => onAsk(example)}
          className="min-h-touch flex-row items-center gap-2.5 px-4 py-3"
        >
          <Text numberOfLines={2} className="flex-1">
            {example}
          </Text>
          <Icon name="arrow-forward" size={16} color={textColors.accent} />
        </PressableCard>
      ))}
    </View>
  );
}
