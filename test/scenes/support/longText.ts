import { buildContact, buildLogEntry, buildReport, buildTalk, buildVisit } from '../../builders';
import { createCongregation, signInToApi, type Account } from '../../devServer/devApi';

const LONG_WORD = 'Wolfeschlegelsteinhausenbergerdorff';
const LONG_SENTENCE = `The tall house behind the ${LONG_WORD} bakery, third floor, second door on the left`;

export const LONG_NAME = `María de los Ángeles ${LONG_WORD}-Featherstonehaugh`;
export const LONG_TEXT_PATTERN = new RegExp(`${LONG_WORD}|@example\\.org`);

/** Creates a secretary in whose congregation every name and note is very long. */
export async function createAccountWithLongText(): Promise<Account> {
  const member = { groupName: `${LONG_WORD} Road group`, firstReportMonth: '2026-03' };
  const [secretary, regular] = await createCongregation(
    [
      { ...member, displayName: LONG_NAME, role: 'secretary' },
      { ...member, displayName: `Hubert Blaine ${LONG_WORD} Senior`, role: 'regular' },
    ],
    { name: `North ${LONG_WORD} and Riverside Sign Language` },
  );
  const contact = buildContact({
    label: LONG_NAME,
    address: LONG_SENTENCE,
    topics: [LONG_SENTENCE],
    status: 'study',
    nextVisitAt: '2026-04-02',
  });
  const talk = buildTalk({
    title: LONG_SENTENCE,
    speaker: LONG_NAME,
    originCongregation: LONG_WORD,
  });
  const secretaryApi = await signInToApi(secretary);
  await secretaryApi.put(`/talks/${talk.id}`, talk);
  await secretaryApi.post('/sync/push', {
    contacts: [contact],
    visits: [buildVisit({ contactId: contact.id, topic: LONG_SENTENCE, note: LONG_SENTENCE })],
    logEntries: [
      buildLogEntry({ date: '2026-04-02', minutes: 1425, returnVisits: 99, note: LONG_SENTENCE }),
    ],
  });
  const regularApi = await signInToApi(regular);
  await regularApi.post(
    '/reports',
    buildReport({ status: 'submitted', hours: 744, comments: LONG_SENTENCE }),
  );
  return secretary;
}
