import { Pressable, View } from 'react-native';

import type { Question } from '../../services/api/types';
import { Card } from '../ui/Card';
import { formatCount, formatRelativeDate } from '../ui/formatting';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { Answer } from './Answer';
import { stripCitations } from './AnswerText';

const REMOVED_SOURCES_MESSAGE = 'This answer drew on a save that’s no longer available.';
const MISSING_ANSWER_MESSAGES: Record<Question['status'], string> = {
  pending: 'Still answering…',
  failed: 'This couldn’t be answered, so it didn’t count toward your limit.',
  answered: REMOVED_SOURCES_MESSAGE,
};

interface HistoryCardProps {
  question: Question;
  isExpanded: boolean;
  onToggle: () => void;
}

export function HistoryCard({ question, isExpanded, onToggle }: HistoryCardProps) {
  const { text, sources } = question;
  const answer = question.answer || MISSING_ANSWER_MESSAGES[question.status];
  const date = formatRelativeDate(question.created_at);

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={text}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="gap-1 p-4 active:opacity-70"
      >
        <View className="flex-row gap-2">
          <Text variant="subheading" numberOfLines={isExpanded ? undefined : 2} className="flex-1">
            {text}
          </Text>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color={textColors.tertiary}
          />
        </View>
        {!isExpanded && (
          <Text tone="secondary" numberOfLines={2}>
            {stripCitations(answer).replace(/\s+/g, ' ')}
          </Text>
        )}
        <Text variant="caption" tone="tertiary">
          {sources.length > 0 ? `${date} · ${formatCount(sources.length, 'source')}` : date}
        </Text>
      </Pressable>
      {isExpanded && (
        <View className="gap-3 px-4 pb-4">
          <Answer answer={answer} sources={sources} />
          {question.has_removed_sources && question.answer ? (
            <Text variant="caption" tone="tertiary">
              {REMOVED_SOURCES_MESSAGE}
            </Text>
          ) : null}
        </View>
      )}
    </Card>
  );
}
