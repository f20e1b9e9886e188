import { useMutation, useQueries } from '@tanstack/react-query';
import { useState } from 'react';

import { hasStatus } from '../services/api/apiError';
import type { ItemSummary } from '../services/api/types';
import { createItemQuery } from '../services/cache/queries';
import { invalidateFamilies } from '../services/cache/queryClient';
import { useRuntime } from './useRuntime';

const QUESTION_STATUSES = { pending: 'streaming', success: 'answered', error: 'failed' } as const;

export interface CurrentQuestion {
  text: string;
  /** The part of the answer that has arrived so far. */
  answer: string;
  sources: ItemSummary[];
  status: 'streaming' | 'answered' | 'failed';
  error: Error | null;
}

export interface CurrentQuestionState {
  current: CurrentQuestion | null;
  askQuestion: (text: string) => void;
  clearQuestion: () => void;
}

/** Asks one question at a time and streams its answer. */
export function useCurrentQuestion(): CurrentQuestionState {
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

  function askQuestion(text: string): void {
    setAnswer('');
    mutation.mutate(text.trim());
  }

  function clearQuestion(): void {
    if (!mutation.isPending) mutation.reset();
  }

  // An answer quotes its sources. Once one is gone, the history shows what may still be read.
  if (mutation.isIdle || sourceQueries.some(({ error }) => hasStatus(error, 404))) {
    return { askQuestion, clearQuestion, current: null };
  }
  const current: CurrentQuestion = {
    text: mutation.variables,
    answer,
    sources: sourceQueries.flatMap(({ data }) => data ?? []),
    status: QUESTION_STATUSES[mutation.status],
    error: mutation.error,
  };
  return { askQuestion, clearQuestion, current };
}
