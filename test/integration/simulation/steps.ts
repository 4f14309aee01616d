import type { SimulatedPhone } from './SimulatedPhone';
import { pickItem } from './edits';

const CONCURRENT_CYCLE_COUNT = 3;

/** What can happen to one request of a sync cycle. */
export const FAULTS = {
  dropRequest: async () => {},
  async dropResponse(forward) {
    await forward();
  },
  async repeatRequest(forward) {
    const [, secondResponse] = await Promise.all([forward(), forward()]);
    return secondResponse;
  },
  async editInFlight(forward, phone: SimulatedPhone, { edit }) {
    // Adding 60 changes the content, and picks the same record from a list of up to six.
    await phone.applyEdit({ ...edit, value: edit.value + 60 });
    return forward();
  },
  async restartApp(forward, phone: SimulatedPhone) {
    await forward();
    await phone.restartApp();
  },
  failLocalWrite(forward, phone: SimulatedPhone) {
    phone.services.databaseDriver.isDiskFull = true;
    return forward();
  },
};

export const STEPS = {
  saveEdit: (phone: SimulatedPhone, { edit }) => phone.applyEdit(edit),

  runSync: (phone: SimulatedPhone) => phone.attemptSync(),

  async syncEditWithFault(phone: SimulatedPhone, step) {
    await phone.applyEdit(step.edit);
    let faultResult;
    phone.proxy.scheduleFault(
      step.skipCount,
      forward => (faultResult = FAULTS[step.fault](forward, phone, step)),
    );
    await phone.attemptSync();
    await faultResult;
    phone.proxy.clearFaults();
    phone.services.databaseDriver.isDiskFull = false;
  },

  // The other phones pull repeatedly while this one's write is between its lock and its commit.
  async syncEditConcurrently(phone: SimulatedPhone, { edit }, phones: SimulatedPhone[]) {
    await phone.applyEdit(edit);
    await Promise.all(
      phones.map(async syncingPhone => {
        for (let index = 0; index < CONCURRENT_CYCLE_COUNT; index += 1) {
          await syncingPhone.attemptSync();
        }
      }),
    );
  },

  toggleOffline(phone: SimulatedPhone) {
    phone.isOffline = !phone.isOffline;
  },

  expireToken: (phone: SimulatedPhone) => phone.signIn({ isExpired: true }),

  async repeatEarlierWrite({ proxy }: SimulatedPhone, { edit }) {
    const request = pickItem(proxy.acceptedWrites, edit.value);
    if (request) {
      await proxy.forwardRequest(request);
    }
  },
};
