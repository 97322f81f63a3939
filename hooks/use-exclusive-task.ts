import { useRef } from 'react';

/** Returns a function that runs a task, and ignores calls made while one is running. */
export function useExclusiveTask(): (task: () => Promise<void>) => Promise<void> {
  const isRunning = useRef(false);
  return async (task) => {
    if (isRunning.current) return;
    isRunning.current = true;
    await task().finally(() => {
      isRunning.current = false;
    });
  };
}
