import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { CancellationError } from '../lib/errors';
import { createStore, type ReadonlyStore } from '../lib/store';
import type { Progress, TaskControl } from '../services/progress';
import { useStore } from './useStore';

// Rendering every report would take longer than the work itself.
const PROGRESS_INTERVAL_MS = 100;

export interface RunningTask {
  readonly title: string;
  readonly progress: ReadonlyStore<Progress | null>;
  readonly cancelTask: () => void;
}

export interface LongTask {
  /** Show it with `TaskProgress`. */
  readonly runningTask: RunningTask | null;
  readonly runTask: <Result>(
    title: string,
    work: (control: TaskControl) => Promise<Result>,
  ) => Promise<Result>;
}

/** Runs cancellable work, one task at a time, with the screen kept awake. */
export function useLongTask(): LongTask {
  const { environment, clock } = useServices().device;
  const [taskStore] = useState(() => createStore<RunningTask | null>(null));

  useEffect(() => () => taskStore.getState()?.cancelTask(), [taskStore]);

  async function runTask<Result>(
    title: string,
    work: (control: TaskControl) => Promise<Result>,
  ): Promise<Result> {
    if (taskStore.getState()) throw new CancellationError();
    const controller = new AbortController();
    const progress = createStore<Progress | null>(null);
    const allowSleep = environment.keepScreenAwake();
    let lastReportMs = -Infinity;

    function onProgress(report: Progress): void {
      const isSameStep = report.step === progress.getState()?.step;
      if (isSameStep && clock.getTimeMs() - lastReportMs < PROGRESS_INTERVAL_MS) return;
      lastReportMs = clock.getTimeMs();
      progress.setState(report);
    }

    taskStore.setState({ title, progress, cancelTask: () => controller.abort() });
    try {
      return await work({ signal: controller.signal, onProgress });
    } finally {
      allowSleep();
      taskStore.setState(null);
    }
  }

  return { runningTask: useStore(taskStore), runTask };
}
