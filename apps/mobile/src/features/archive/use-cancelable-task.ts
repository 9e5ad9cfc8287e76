import { useMutation, type UseMutateFunction } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { ReportProgress } from './progress';

/** How long a task may hold the JS thread before it yields to the UI. */
const TIME_SLICE_MS = 50;

class TaskCanceledError extends Error {}

export interface CancelableTask<Input, Result> {
  percentage: number;
  isRunning: boolean;
  isCanceled: boolean;
  /** Null for a canceled task. */
  error: Error | null;
  result: Result | undefined;
  startTask: UseMutateFunction<Result, Error, Input>;
  cancelTask: () => void;
  resetTask: () => void;
}

/** Runs a long task that reports its progress. Unmounting cancels it. */
export function useCancelableTask<Input, Result>(
  runTask: (input: Input, reportProgress: ReportProgress) => Promise<Result>,
): CancelableTask<Input, Result> {
  const [percentage, setPercentage] = useState(0);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const mutation = useMutation({
    mutationFn(input: Input) {
      controllerRef.current?.abort();
      const controller = new AbortController();
      controllerRef.current = controller;
      setPercentage(0);
      let sliceStart = performance.now();
      return runTask(input, async (fraction) => {
        if (performance.now() - sliceStart >= TIME_SLICE_MS) {
          setPercentage(Math.floor(fraction * 100));
          await new Promise((resolve) => setTimeout(resolve, 0));
          sliceStart = performance.now();
        }
        if (controller.signal.aborted) throw new TaskCanceledError();
      });
    },
    // The input and the result can hold a whole journal.
    gcTime: 0,
  });

  const isCanceled = mutation.error instanceof TaskCanceledError;
  return {
    percentage,
    isRunning: mutation.isPending,
    isCanceled,
    error: isCanceled ? null : mutation.error,
    result: mutation.data,
    startTask: mutation.mutate,
    cancelTask: () => controllerRef.current?.abort(),
    resetTask: mutation.reset,
  };
}
