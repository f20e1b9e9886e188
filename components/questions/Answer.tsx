import { View } from 'react-native';

import type { ItemSummary } from '../../services/api/types';
import { Text } from '../ui/Text';
import { AnswerText } from './AnswerText';
import { SourceCard } from './SourceCard';

interface AnswerProps {
  answer: string;
  sources: ItemSummary[];
}

export function Answer({ answer, sources }: AnswerProps) {
  return (
    <>
      <AnswerText answer={answer} />
      {sources.length > 0 && (
        <View className="gap-2 pt-1">
          <Text role="heading" variant="label" tone="tertiary">
            Sources
          </Text>
          {sources.map((item, index) => (
            <SourceCard key={item.id} item={item} citationNumber={index + 1} />
          ))}
        </View>
      )}
    </>
  );
}
