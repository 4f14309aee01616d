// Three phones of one secretary run the real sync code and SQLite against the real server.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getSessionClient } from '../../../src/state/sessionClient';
import { DEFAULT_NOW } from '../../builders';
import { runCleanupTasks } from '../../cleanup';
import { api as devApi } from '../../devServer/devApi';
import { createSimulatedPhone } from './SimulatedPhone';
import { EDITS } from './edits';
import {
  expectEarliestSubmissionTime,
  expectLatestEditsToWin,
  expectNoVisitOfDeletedContact,
  expectOneReportPerMonth,
  expectPhoneToEqualServer,
} from './expectations';
import { FAULTS, STEPS } from './steps';

const HISTORY_COUNT = Number(process.env.SIMULATION_HISTORY_COUNT ?? 40);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const TIMEOUT_MS = HISTORY_COUNT * 20_000;

const PHONE_COUNT = 3;
const MINUTES_PER_DAY = 24 * 60;
// Several steps share a minute, so that some edits have the same `updatedAt`.
const STEPS_PER_MINUTE = 3;

const pickName = table => fc.constantFrom(...Object.keys(table));

const stepArbitrary = fc.record({
  name: fc.oneof(fc.constant('saveEdit'), fc.constant('syncEditWithFault'), {
    arbitrary: pickName(STEPS),
    weight: 3,
  }),
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  edit: fc.record({ name: pickName(EDITS), value: fc.nat(99) }),
  fault: pickName(FAULTS),
  skipCount: fc.constantFrom(0, 0, 1, 2),
});

const historyArbitrary = fc.record({
  clockOffsetsInMinutes: fc.array(
    fc.oneof(fc.constant(0), fc.integer({ min: -MINUTES_PER_DAY, max: MINUTES_PER_DAY })),
    { minLength: PHONE_COUNT, maxLength: PHONE_COUNT },
  ),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
});

/** Resolves phones that all hold one record of each kind, so that their edits collide. */
async function createPhones() {
  const { data } = await devApi.post('/dev/congregations', {
    deadlineDay: 20,
    timezone: 'America/New_York',
    members: [
      { displayName: 'David Whitlock', email: `${randomUUID()}@example.org`, role: 'secretary' },
    ],
  });
  const phones = await Promise.all(
    Array.from({ length: PHONE_COUNT }, () => createSimulatedPhone(data.members[0].id)),
  );
  for (const name of ['createEntry', 'createContact', 'createVisit', 'createTalk']) {
    await phones[0].applyEdit({ name, value: 1 });
  }
  await syncSequentially(phones);
  return phones;
}

async function runHistory(phones, { clockOffsetsInMinutes, steps }) {
  for (const [index, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    const minutes = clockOffsetsInMinutes[step.phoneIndex] + Math.floor(index / STEPS_PER_MINUTE);
    phone.services.clock.setNow(new Date(Date.parse(DEFAULT_NOW) + minutes * 60_000).toISOString());
    await STEPS[step.name](phone, step, phones);
    // Cancels retry timers, so that the history alone decides when a phone syncs.
    await Promise.all(phones.map(otherPhone => otherPhone.stopApp()));
  }
}

async function syncSequentially(phones) {
  for (const phone of phones) {
    phone.isOffline = false;
    await phone.signIn();
    await phone.runSync();
  }
}

test(
  `three phones converge on the right winners in ${HISTORY_COUNT} random histories`,
  async () => {
    await devApi.put('/dev/clock', { now: DEFAULT_NOW });
    const property = fc.asyncProperty(historyArbitrary, async history => {
      const phones = await createPhones();
      await runHistory(phones, history);
      // The first round pushes every phone's edits, and the second pulls them.
      await syncSequentially(phones);
      await Promise.all(phones.map(phone => phone.runSync()));

      const { data: serverRecords } = await phones[0].store
        .dispatch(getSessionClient())
        .get('/sync/pull?since=0');
      for (const phone of phones) {
        await expectPhoneToEqualServer(phone, serverRecords);
      }
      expectLatestEditsToWin(phones, serverRecords);
      expectNoVisitOfDeletedContact(serverRecords);
      expectOneReportPerMonth(serverRecords);
      expectEarliestSubmissionTime(phones, serverRecords);
    });

    // Races do not replay, so shrinking a history would only hide the first failure.
    await fc.assert(property.afterEach(runCleanupTasks), {
      numRuns: HISTORY_COUNT,
      seed: SEED,
      endOnFailure: true,
    });
  },
  TIMEOUT_MS,
);
