import { SyncScheduler } from './SyncScheduler';

const CYCLE_DURATION_MS = 100;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createCycle(result) {
  return jest.fn(() => new Promise(resolve => setTimeout(resolve, CYCLE_DURATION_MS, result)));
}

async function startFirstCycle(cycle) {
  const scheduler = new SyncScheduler(cycle);
  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(1);
  return scheduler;
}

test('three requests during a cycle queue one more cycle', async () => {
  const cycle = createCycle('done');
  const scheduler = await startFirstCycle(cycle);

  scheduler.requestSync();
  scheduler.requestSync();
  scheduler.requestSync();
  await jest.runAllTimersAsync();

  expect(cycle).toHaveBeenCalledTimes(2);
});

test('a failed cycle is retried until one succeeds', async () => {
  const cycle = createCycle('done').mockResolvedValueOnce('retry').mockResolvedValueOnce('retry');
  await startFirstCycle(cycle);

  await jest.runAllTimersAsync();

  expect(cycle).toHaveBeenCalledTimes(3);
});

test('an exclusive task aborts the running cycle', async () => {
  const cycle = createCycle('done');
  const scheduler = await startFirstCycle(cycle);

  scheduler.runExclusively(async () => {});

  expect(cycle.mock.lastCall[0].aborted).toBe(true);
});

test('an exclusive task starts only when the running cycle has ended', async () => {
  const cycleStartTime = Date.now();
  const scheduler = await startFirstCycle(createCycle('done'));
  let taskStartTime;

  scheduler.runExclusively(async () => {
    taskStartTime = Date.now();
  });
  await jest.runAllTimersAsync();

  expect(taskStartTime).toBe(cycleStartTime + CYCLE_DURATION_MS);
});

test('an aborted cycle is not retried', async () => {
  const cycle = createCycle('retry');
  const scheduler = await startFirstCycle(cycle);

  scheduler.abortCycles();
  await jest.runAllTimersAsync();

  expect(cycle).toHaveBeenCalledTimes(1);
});
