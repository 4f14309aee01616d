import { act, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildContact, buildVisit } from '../../test/builders';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl, typeInto } from '../../test/screenActions';
import type { Contact } from '../domain/records';

const contact = buildContact({ topics: ['Family life'] });
const visit = buildVisit({ contactId: contact.id, note: 'Works nights' });

async function openDetail(contactFields: Partial<Contact> = {}) {
  const app = await renderSignedInApp({
    contacts: [{ ...contact, ...contactFields }],
    visits: [visit],
  });
  await pressControl('tab', 'Visits');
  await pressButton(/Tom Adeyemi/);
  await screen.findByText('Works nights');
  return app;
}

test('Mark as study sets the status', async () => {
  await openDetail();

  await pressButton('Mark as study');

  expect(await screen.findByText('Study')).toBeVisible();
});

test('the next visit can be set to any later date', async () => {
  await openDetail();
  await pressButton(/Plan the next visit/);

  await pressControl('radio', 'Pick a date');
  await typeInto('Picked date', '2026-04-06');

  expect(await screen.findByText('Next visit · in 3 days')).toBeVisible();
});

test('a deleted contact leaves the list', async () => {
  await openDetail();

  await pressButton('Delete');
  await pressButton('Delete return visit');

  expect(await screen.findByText('No return visits yet')).toBeVisible();
});

test('the screen says so when another phone deletes the contact', async () => {
  const { server } = await openDetail();

  server.records.saveRecord('contacts', { ...contact, deleted: true });
  server.broadcastMessage({ type: 'change', scope: 'records' });

  expect(await screen.findByText('This return visit was deleted')).toBeVisible();
});

test("a photo appears when another phone's upload ends", async () => {
  const { server } = await openDetail({ photoId: 'photo-1' });
  await screen.findByText(/The photo will appear/);

  server.photos.set('photo-1', new Blob(['image']));
  server.broadcastMessage({ type: 'change', scope: 'records' });

  expect(await screen.findByRole('button', { name: 'View photo' })).toBeVisible();
});

describe('Add visit', () => {
  test('lists the new visit', async () => {
    await openDetail();
    await pressButton('Add visit');

    await typeInto('Note (optional)', 'Left a brochure');
    await pressButton('Save visit');

    expect(await screen.findByText('Left a brochure')).toBeVisible();
  });

  test('sets the next visit', async () => {
    await openDetail();
    await pressButton('Add visit');

    await pressControl('radio', 'In a week');
    await pressButton('Save visit');

    expect(await screen.findByText('Friday 10 April')).toBeVisible();
  });

  test("suggests the member's own topics", async () => {
    await openDetail();
    await pressButton('Add visit');

    await pressButton('Use topic Family life');

    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Family life');
  });

  test('keeps the note when the disk is full', async () => {
    const { services } = await openDetail();
    await pressButton('Add visit');
    await typeInto('Note (optional)', 'Left a brochure');
    services.databaseDriver.isDiskFull = true;

    await pressButton('Save visit');

    await screen.findByText(/Free up some space/);
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Left a brochure');
  });
});

describe('an unsaved note', () => {
  async function typeNote() {
    const app = await openDetail();
    await pressButton('Add visit');
    await typeInto('Note (optional)', 'Left a brochure');
    return app;
  }

  test('makes Close ask, in the same modal', async () => {
    await typeNote();
    const formModal = screen.UNSAFE_getByType(Modal).instance;

    await pressButton('Close');

    await screen.findByText('Discard your changes?');
    expect(screen.UNSAFE_getByType(Modal).instance).toBe(formModal);
  });

  test('makes a link to another section ask', async () => {
    const { services } = await typeNote();

    act(() => services.links.openUrl('sheaf://visits'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('is still there after Keep editing', async () => {
    await typeNote();
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Left a brochure');
  });
});

describe('Edit visit', () => {
  test('saves the changed note', async () => {
    await openDetail();
    await pressButton(/Works nights/);

    await typeInto('Note (optional)', 'Works days');
    await pressButton('Save visit');

    expect(await screen.findByText('Works days')).toBeVisible();
  });

  test('Undo is withdrawn when the session ends', async () => {
    const { server } = await openDetail();
    await pressButton(/Works nights/);
    await pressButton('Delete visit');
    await screen.findByRole('button', { name: 'Undo' });

    server.failure = { status: 401, code: 'invalid_token' };
    server.broadcastMessage({ type: 'change', scope: 'records' });

    await screen.findByLabelText('Congregation code');
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('Undo restores a deleted visit with its note', async () => {
    await openDetail();
    await pressButton(/Works nights/);
    await pressButton('Delete visit');
    await screen.findByText(/Add a visit each time/);

    await pressButton('Undo');

    expect(await screen.findByText('Works nights')).toBeVisible();
  });
});
