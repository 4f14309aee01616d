// What a member can do on a phone, through the repositories that the screens use. `value` picks
// the record to change and varies its content.
import { deleteContact, updateContact } from '../../../src/database/contactRepository';
import { deleteLogEntry, saveLogEntry } from '../../../src/database/logEntryRepository';
import { updateMonthSettings } from '../../../src/database/monthSettingRepository';
import { saveLocalEdit, selectRecords } from '../../../src/database/recordRepository';
import { submitReport, unsubmitReport } from '../../../src/database/reportRepository';
import { deleteTalk, saveTalk } from '../../../src/database/talkRepository';
import { addVisit, deleteVisit, editVisit } from '../../../src/database/visitRepository';
import {
  buildCongregation,
  buildContact,
  buildLogEntry,
  buildTalk,
  buildVisit,
} from '../../builders';
import { buildReportValues } from '../../summaryBuilders';

const CONGREGATION = buildCongregation();
// On 3 April, February is past its deadline and March is due.
const REPORT_MONTHS = ['2026-03', '2026-03', '2026-02'];
const ENTRY_DATES = ['2026-03-31', '2026-04-01', '2026-04-02'];

export function pickItem<Item>(items: Item[], value: number): Item | undefined {
  return items[value % items.length];
}

/** Returns an edit that runs `change` on one of the phone's records, if it has any. */
function changeRecord(type, change) {
  return async (transaction, value, now) => {
    const records = await selectRecords(transaction, type);
    const record = pickItem(
      records.filter(({ deleted }) => !deleted),
      value,
    );
    return record && change(transaction, record, value, now);
  };
}

export const EDITS = {
  createEntry: (transaction, value, now) =>
    saveLogEntry(
      transaction,
      buildLogEntry({ date: pickItem(ENTRY_DATES, value), minutes: 15 }),
      now,
    ),
  editEntry: changeRecord('logEntries', (transaction, entry, value, now) =>
    saveLogEntry(transaction, { ...entry, note: `Note ${value}` }, now),
  ),
  deleteEntry: changeRecord('logEntries', (transaction, { id }, _value, now) =>
    deleteLogEntry(transaction, id, now),
  ),

  createContact: (transaction, _value, now) =>
    saveLocalEdit(transaction, 'contacts', buildContact(), now),
  editContact: changeRecord('contacts', (transaction, { id }, value, now) =>
    updateContact(transaction, id, { address: `${value} Hill Road` }, now),
  ),
  deleteContact: changeRecord('contacts', (transaction, { id }, _value, now) =>
    deleteContact(transaction, id, now),
  ),

  createVisit: changeRecord('contacts', (transaction, { id }, _value, now) =>
    addVisit(transaction, buildVisit({ contactId: id }), now),
  ),
  editVisit: changeRecord('visits', (transaction, visit, value, now) =>
    editVisit(
      transaction,
      { id: visit.id, initial: visit, edited: { ...visit, note: `Note ${value}` } },
      now,
    ),
  ),
  deleteVisit: changeRecord('visits', (transaction, { id }, _value, now) =>
    deleteVisit(transaction, id, now),
  ),

  createTalk: (transaction, _value, now) => saveTalk(transaction, buildTalk(), now),
  editTalk: changeRecord('talks', (transaction, talk, value, now) =>
    saveTalk(transaction, { ...talk, title: `Talk ${value}` }, now),
  ),
  deleteTalk: changeRecord('talks', (transaction, { id }, _value, now) =>
    deleteTalk(transaction, id, now),
  ),

  editMonthSetting: (transaction, value, now) =>
    updateMonthSettings(transaction, [{ month: '2025-10', priorHours: value }], now),

  submitReport(transaction, value, now) {
    const summary = {
      month: pickItem(REPORT_MONTHS, value),
      reportingRole: 'publisher',
      prefilledHours: 0,
    };
    const values = buildReportValues({ hours: value });
    return submitReport(transaction, { summary, values }, CONGREGATION, now);
  },
  unsubmitReport: (transaction, value, now) =>
    unsubmitReport(transaction, pickItem(REPORT_MONTHS, value), CONGREGATION, now),
};
