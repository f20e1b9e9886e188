import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { CurrentQuestion } from '../../hooks/useCurrentQuestion';
import { getErrorCode } from '../../services/api/apiError';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button } from '../ui/Button';
import { AccentCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { LoaderRing } from '../ui/LoaderRing';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { textColors } from '../ui/theme';
import { Answer } from './Answer';

function describeFailure(error: Error | null): string {
  return getErrorCode(error) === 'internal_error'
    ? 'Something went wrong on our side. It didn’t count toward your limit.'
    : getErrorMessage(error);
}

interface CurrentAnswerCardProps {
  question: CurrentQuestion;
  onRetry: () => void;
  onDismiss: () => void;
}

export function CurrentAnswerCard({ question, onRetry, onDismiss }: CurrentAnswerCardProps) {
  const navigation = useNavigation();
  const { text, answer, sources, status, error } = question;
  const isStreaming = status === 'streaming';

  function searchLibrary() {
    navigation.navigate('Tabs', { screen: 'Library', params: { query: text } });
  }

  return (
    <AccentCard>
      <View className="min-h-pill flex-row items-center gap-2.5 py-1 pl-4 pr-1">
        {isStreaming ? (
          <LoaderRing label="Answering" size={18} />
        ) : (
          <Icon name="sparkles" size={18} color={textColors.accent} />
        )}
        <Text role="heading" variant="subheading" tone="accent" className="flex-1 py-2 pr-2">
          {text}
        </Text>
        {!isStreaming && (
          <IconButton icon="close" label="Dismiss answer" size={20} onPress={onDismiss} />
        )}
      </View>
      <View aria-live="polite" aria-busy={isStreaming} className="gap-3 px-4 pb-4">
        {status === 'failed' ? (
          <Notice tone="danger" title="Couldn’t answer that" message={describeFailure(error)}>
            <Button
              isCompact
              label="Try again"
              icon="refresh"
              variant="secondary"
              onPress={onRetry}
            />
          </Notice>
        ) : (
          <Answer answer={answer || 'Looking through your saves…'} sources={sources} />
        )}
        {status === 'answered' && sources.length === 0 && (
          <Button
            isCompact
            label="Search your library instead"
            icon="search"
            variant="secondary"
            onPress={searchLibrary}
          />
        )}
      </View>
    </AccentCard>
  );
}
