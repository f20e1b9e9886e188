import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Question } from '../services/api/types';
import { listItems } from '../services/cache/itemCache';
import { createLibraryQuery, createQuestionsQuery } from '../services/cache/queries';
import { buildExampleQuestions } from '../utils/exampleQuestions';
import { useCurrentQuestion, type CurrentQuestionState } from './useCurrentQuestion';
import { useListResource, type ListResource } from './useResource';
import { useRuntime } from './useRuntime';

interface AskState extends CurrentQuestionState {
  /** Newest first, without `current`. */
  history: ListResource<Question>;
  readyItemCount: number | undefined;
}

/** The current question with the history. A question asked while an answer streams is ignored. */
export function useAsk(): AskState {
  const { api } = useRuntime();
  const { current, askQuestion, clearQuestion } = useCurrentQuestion();
  const query = useInfiniteQuery(createQuestionsQuery(api));

  // The stream does not name the current question's id, but it is the first one that is newer.
  const [previousQuestionId, setPreviousQuestionId] = useState<string>();
  const currentText = current?.text;
  const questions = useMemo(
    () =>
      query.data?.pages
        .flatMap((page) => page.questions)
        .filter(
          ({ id, text }, index) => index > 0 || id === previousQuestionId || text !== currentText,
        ),
    [query.data, previousQuestionId, currentText],
  );

  return {
    askQuestion(text) {
      if (current?.status === 'streaming') return;
      setPreviousQuestionId(query.data?.pages[0]?.questions[0]?.id);
      askQuestion(text);
    },
    current,
    clearQuestion,
    history: useListResource(query, questions),
    readyItemCount: query.data?.pages[0]?.ready_item_count,
  };
}

/** Questions that the user's recent saves can answer. */
export function useExampleQuestions(): string[] {
  const { data } = useInfiniteQuery(createLibraryQuery(useRuntime().api));
  return useMemo(() => buildExampleQuestions(listItems(data)), [data]);
}
