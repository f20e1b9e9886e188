import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import { useIsOnline } from '../../../hooks/useConnectivity';
import { useAsk } from '../../../hooks/useQuestions';
import { useUsage } from '../../../hooks/useUsage';
import type { Usage } from '../../../services/api/types';
import type { TabScreenProps } from '../../navigation/routes';
import { CurrentAnswerCard } from '../../questions/CurrentAnswerCard';
import { HistoryCard } from '../../questions/HistoryCard';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { List } from '../../ui/List';
import { Notice } from '../../ui/Notice';
import { ResourceFallback } from '../../ui/ResourceFallback';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { TextCardSkeleton } from '../../ui/Skeleton';
import { openAddLinkSheet } from '../share/addLinkStore';
import { ExampleQuestions } from './ExampleQuestions';
import { QuestionBox } from './QuestionBox';

function countRemainingQuestions(usage: Usage | undefined): number | null {
  if (!usage || usage.question_limit === null) return null;
  return Math.max(0, usage.question_limit - usage.question_count);
}

function getDisabledReason(isOnline: boolean, readyItemCount: number | undefined): string | null {
  if (!isOnline) return 'No connection';
  return readyItemCount === 0 ? 'Save something first' : null;
}

export function AskScreen({ navigation }: TabScreenProps<'Ask'>) {
  const { current, askQuestion, clearQuestion, history, readyItemCount } = useAsk();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const remainingCount = countRemainingQuestions(useUsage().data);
  const isOnline = useIsOnline();
  const disabledReason = getDisabledReason(isOnline, readyItemCount);
  const isLimitReached = remainingCount === 0;
  const canAsk = disabledReason === null && !isLimitReached;

  function submitQuestion(text: string) {
    Keyboard.dismiss();
    askQuestion(text);
  }

  function renderEmptyHistory() {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Asking needs the internet"
          message="You can still search the saves stored on this phone."
        >
          <Button
            label="Go to Library"
            variant="secondary"
            onPress={() => navigation.navigate('Library')}
          />
        </EmptyState>
      );
    }
    if (history.status !== 'ready') {
      return (
        <ResourceFallback
          resource={history}
          isSection
          name="your history"
          skeleton={<TextCardSkeleton paragraphCount={2} />}
        />
      );
    }
    if (readyItemCount !== 0) return null;

    return (
      <EmptyState
        icon="sparkles-outline"
        title="Answers from your saves"
        message="Ask for the oven temperature, the café’s name or the third step."
      >
        <Button label="Add a link" icon="link" onPress={openAddLinkSheet} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Header title="Ask your saves" />
      <List
        source={history}
        data={history.data}
        keyExtractor={(question) => question.id}
        renderItem={({ item: question }) => (
          <HistoryCard
            question={question}
            isExpanded={question.id === expandedId}
            onToggle={() => setExpandedId(question.id === expandedId ? null : question.id)}
          />
        )}
        header={
          <>
            <QuestionBox
              onAsk={submitQuestion}
              isAnswering={current?.status === 'streaming'}
              isDisabled={!canAsk}
              disabledReason={disabledReason}
              remainingCount={remainingCount}
            />
            {isLimitReached && (
              <Notice
                tone="warning"
                icon="hourglass"
                title="Weekly question limit reached"
                message="It resets on Monday. Searching your library is always free."
              >
                <Button isCompact label="Upgrade" onPress={() => navigation.navigate('Plan')} />
              </Notice>
            )}
            {current && !(isLimitReached && current.status === 'failed') && (
              <CurrentAnswerCard
                question={current}
                onRetry={() => askQuestion(current.text)}
                onDismiss={clearQuestion}
              />
            )}
            {!current && canAsk && history.status === 'ready' && (
              <ExampleQuestions onAsk={submitQuestion} />
            )}
            {history.data?.length ? (
              <View className="pt-2">
                <SectionTitle title="History" />
              </View>
            ) : null}
          </>
        }
        ListEmptyComponent={renderEmptyHistory()}
      />
    </Screen>
  );
}
