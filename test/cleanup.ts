const cleanupTasks: (() => unknown)[] = [];

/** Runs `task` when the current test has ended. */
export function addCleanupTask(task: () => unknown): void {
  cleanupTasks.unshift(task);
}

export async function runCleanupTasks(): Promise<void> {
  for (const task of cleanupTasks.splice(0)) {
    await task();
  }
}
