import { screen, waitFor } from '@testing-library/react-native';
import { buildContact } from '../../test/builders';
import { listPhotos, PHOTO_BASE64 } from '../../test/photos';
import { renderSignedInApp } from '../../test/renderApp';
import { pressButton, pressControl, typeInto } from '../../test/screenActions';
import type { Contact } from '../domain/records';

async function saveForm() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add visit' });
}

describe('a new contact', () => {
  async function openForm() {
    const app = await renderSignedInApp();
    await pressControl('tab', 'Visits');
    await pressButton('Add');
    await typeInto('Name or label', ' Maria ');
    return app;
  }

  test('is saved with every field', async () => {
    const { phone } = await openForm();
    await typeInto('Address (optional)', '3 Mill Court');
    await typeInto('Topics covered', 'Hope');
    await pressButton('Add topic');
    await pressControl('radio', 'Tomorrow');
    await pressControl('radio', 'Study');

    await saveForm();

    expect(await phone.listRecords('contacts')).toMatchObject([
      {
        label: 'Maria',
        address: '3 Mill Court',
        topics: ['Hope'],
        nextVisitAt: '2026-04-04',
        status: 'study',
      },
    ]);
  });

  test('keeps a topic that was typed but not added', async () => {
    await openForm();
    await typeInto('Topics covered', 'Hope');

    await saveForm();

    expect(screen.getByText('Hope')).toBeVisible();
  });

  test.each([
    ['a blank name', 'Name or label', '  ', /Enter a name/],
    ['a long address', 'Address (optional)', 'x'.repeat(501), /500 characters or fewer/],
    ['a long topic', 'Topics covered', 'x'.repeat(201), /200 characters or fewer/],
  ])('is refused with %s', async (_case, label, text, expectedMessage) => {
    await openForm();
    await typeInto(label, text);

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('stores the picked photo', async () => {
    const { phone, services } = await openForm();
    services.photoPicker.nextResult = { status: 'picked', base64: PHOTO_BASE64 };
    await pressButton('Camera');

    await saveForm();

    expect(await listPhotos(phone)).toMatchObject([{ base64: PHOTO_BASE64 }]);
  });

  test('is saved without a photo after the permission was denied', async () => {
    const { phone, services } = await openForm();
    services.photoPicker.nextResult = { status: 'denied' };
    await pressButton('Camera');
    await screen.findByText(/isn’t allowed to use your camera/);

    await saveForm();

    expect(await phone.listRecords('contacts')).toMatchObject([{ photoId: null }]);
  });

  test('asks before it is discarded', async () => {
    await openForm();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing contact', () => {
  const contact = buildContact({ nextVisitAt: '2026-04-01', topics: ['Prayer', 'Hope'] });

  /** `remoteChanges` arrive from another phone once the form is open. */
  async function openForm(remoteChanges: Partial<Contact> = {}) {
    const { phone, server } = await renderSignedInApp({ contacts: [contact] });
    await pressControl('tab', 'Visits');
    await pressButton(/Tom Adeyemi/);
    await pressButton('Edit');
    await screen.findByLabelText('Name or label');
    server.records.saveRecord('contacts', { ...contact, ...remoteChanges });
    server.broadcastMessage({ type: 'change', scope: 'records' });
    await waitFor(() =>
      expect(phone.listRecords('contacts')).resolves.toMatchObject([remoteChanges]),
    );
    return phone;
  }

  test('loses a removed topic', async () => {
    const phone = await openForm();
    await pressButton('Remove topic Prayer');

    await saveForm();

    expect(await phone.listRecords('contacts')).toMatchObject([{ topics: ['Hope'] }]);
  });

  test('loses its next visit when the person has moved', async () => {
    const phone = await openForm();
    await pressControl('radio', 'Moved');

    await saveForm();

    expect(await phone.listRecords('contacts')).toMatchObject([{ nextVisitAt: null }]);
  });

  test("keeps another phone's change to a field that the form left alone", async () => {
    const phone = await openForm({ address: '3 Mill Court' });
    await typeInto('Name or label', 'Thomas');

    await saveForm();

    expect(await phone.listRecords('contacts')).toMatchObject([
      { label: 'Thomas', address: '3 Mill Court' },
    ]);
  });

  test('is not saved after another phone deleted it', async () => {
    await openForm({ deleted: true });
    await typeInto('Name or label', 'Thomas');

    await pressButton('Save');

    expect(await screen.findByText(/has been deleted/)).toBeVisible();
  });
});
