import { useRef, useState } from 'react';
import { toFailure, type Failure } from '../domain/errors';

export interface AsyncTask {
  /** Runs `task` unless one is running. It never rejects: `failure` holds the error. */
  runTask(task: () => Promise<unknown>): Promise<void>;
  isRunning: boolean;
  failure: Failure | null;
}

/** The busy and failed states of an operation that is not an RTK Query mutation. */
export function useAsyncTask(): AsyncTask {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  // A second call can arrive before the render that sets `isRunning`.
  const isLocked = useRef(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    setFailure(null);
    try {
      await task();
    } catch (error) {
      setFailure(toFailure(error));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { runTask, isRunning, failure };
}
