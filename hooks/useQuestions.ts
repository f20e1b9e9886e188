import { useInfiniteQuery, useMutation, useQueries } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { hasStatus } from '../services/api/apiError';
import type { ItemSummary, Question } from '../services/api/types';
import { listItems } from '../services/cache/itemCache';
import {
  createItemQuery,
  createLibraryQuery,
  createQuestionsQuery,
} from '../services/cache/queries';
import { invalidateFamilies } from '../services/cache/queryClient';
import { buildExampleQuestions } from '../utils/exampleQuestions';
import { useListResource, type ListResource } from './useResource';
import { useRuntime } from './useRuntime';

export interface CurrentQuestion {
  text: string;
  /** The part of the answer that has arrived so far. */
  answer: string;
  sources: ItemSummary[];
  status: 'streaming' | 'answered' | 'failed';
  error: Error | null;
}

export interface AskState {
  /** Does nothing while an answer is streaming. */
  ask: (text: string) => void;
  current: CurrentQuestion | null;
  clear: () => void;
  /** Newest first, without `current`. */
  history: ListResource<Question>;
  readyItemCount: number | undefined;
}

export function useAsk(): AskState {
  const { api } = useRuntime();
  const { ask, current, clear } = useCurrentQuestion();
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
    ask(text) {
      if (current?.status === 'streaming') return;
      setPreviousQuestionId(query.data?.pages[0]?.questions[0]?.id);
      ask(text);
    },
    current,
    clear,
    history: useListResource(query, questions),
    readyItemCount: query.data?.pages[0]?.ready_item_count,
  };
}

/** Questions that the user's recent saves can answer. */
export function useExampleQuestions(): string[] {
  const { data } = useInfiniteQuery(createLibraryQuery(useRuntime().api));
  return useMemo(() => buildExampleQuestions(listItems(data)), [data]);
}

function useCurrentQuestion(): Pick<AskState, 'ask' | 'current' | 'clear'> {
  const { api, queryClient } = useRuntime();
  const [answer, setAnswer] = useState('');

  const mutation = useMutation({
    mutationFn: async (text: string) => {
      const onToken = (token: string) => setAnswer((received) => received + token);
      const sourceIds = await api.streamAnswer({ text, onToken });
      // The answer counts as complete once its source cards can be shown with it.
      await Promise.all(sourceIds.map((id) => queryClient.prefetchQuery(createSourceQuery(id))));
      return sourceIds;
    },
    onSettled: () => invalidateFamilies(queryClient, 'questions', 'usage'),
  });

  function createSourceQuery(itemId: string) {
    return { ...createItemQuery(api, itemId), staleTime: Infinity };
  }
  const sourceQueries = useQueries({ queries: (mutation.data ?? []).map(createSourceQuery) });

  function ask(text: string): void {
    setAnswer('');
    mutation.mutate(text.trim());
  }

  function clear(): void {
    if (!mutation.isPending) mutation.reset();
  }

  // An answer quotes its sources. Once one is gone, the history shows what may still be read.
  if (mutation.isIdle || sourceQueries.some(({ error }) => hasStatus(error, 404))) {
    return { ask, clear, current: null };
  }
  const current: CurrentQuestion = {
    text: mutation.variables,
    answer,
    sources: sourceQueries.flatMap(({ data }) => data ?? []),
    status: ({ pending: 'streaming', success: 'answered', error: 'failed' } as const)[
      mutation.status
    ],
    error: mutation.error,
  };
  return { ask, clear, current };
}
