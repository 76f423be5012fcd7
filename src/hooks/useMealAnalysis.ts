import { useEffect, useRef } from 'react';

import type { MealAnalysisReply } from '@/services/interfaces/mealClient';
import { analyzeMeal } from '@/services/meals/analyzeMeal';

import { useServiceMutation } from './useServiceMutation';

interface MealAnalysisRequest {
  reply: MealAnalysisReply | undefined;
  isPending: boolean;
  hasFailed: boolean;
  sendPhoto: () => void;
  cancelRequest: () => void;
}

export function useMealAnalysis(photoUri: string, actionId: string | undefined): MealAnalysisRequest {
  const abortController = useRef<AbortController>(null);
  const { data, isPending, isError, mutate, reset } = useServiceMutation(analyzeMeal, { isErrorInline: true });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    reply: data,
    isPending,
    hasFailed: isError,
    sendPhoto() {
      abortController.current?.abort();
      abortController.current = new AbortController();
      mutate({ photoUri, actionId, signal: abortController.current.signal });
    },
    cancelRequest() {
      abortController.current?.abort();
      reset();
    },
  };
}
