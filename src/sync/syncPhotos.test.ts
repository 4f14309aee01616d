import { waitFor } from '@testing-library/react-native';
import { signInPhone } from '../../test/TestPhone';
import { buildContact, buildLogEntry } from '../../test/builders';
import { listPhotos, PHOTO_BASE64, saveContactWithPhoto } from '../../test/photos';
import { buildErrorResponse } from '../../test/server/routes';
import { startServer } from '../../test/startServer';
import { deleteContact, removeContactPhoto } from '../database/contactRepository';
import { syncEndpoints } from '../state/syncEndpoints';

const { discardRecord, retryRecord } = syncEndpoints.endpoints;

async function createPhoneWithPendingPhoto() {
  const server = await startServer();
  const phone = await signInPhone(server);
  const contact = await saveContactWithPhoto(phone);
  server.requestLog.length = 0;
  return { server, phone, contact };
}

function buildServerErrorResponse() {
  return buildErrorResponse(500, 'internal_error');
}

test('a photo reaches a second phone unchanged', async () => {
  const { server, phone } = await createPhoneWithPendingPhoto();
  await phone.runSync();

  const secondPhone = await signInPhone(server);

  expect(await listPhotos(secondPhone)).toMatchObject([
    { base64: PHOTO_BASE64, syncState: 'synced' },
  ]);
});

test('a sync after the upload makes one request', async () => {
  const { server, phone } = await createPhoneWithPendingPhoto();
  await phone.runSync();
  server.requestLog.length = 0;

  await phone.runSync();

  expect(server.requestLog).toEqual(['GET /sync/pull']);
});

test('a second phone that pulled the contact before the upload ended gets the photo later', async () => {
  const { server, phone } = await createPhoneWithPendingPhoto();
  const secondPhone = await signInPhone(server);
  server.interceptRoute('POST /photos', (_request, runRoute) =>
    secondPhone.runSync().then(runRoute),
  );
  await phone.runSync();

  await secondPhone.runSync();

  expect(await listPhotos(secondPhone)).toHaveLength(1);
});

test('a photo that the server does not have yet is no sync failure', async () => {
  const server = await startServer({ contacts: [buildContact({ photoId: 'not-uploaded' })] });

  const phone = await signInPhone(server);

  expect(phone.store.getState().sync.failure).toBeNull();
});

test('a photo that the server does not have costs no request', async () => {
  const server = await startServer({ contacts: [buildContact({ photoId: 'not-uploaded' })] });
  const phone = await signInPhone(server);
  server.requestLog.length = 0;

  await phone.runSync();

  expect(server.requestLog).toEqual(['GET /sync/pull']);
});

test('a removed photo is uploaded again when a later edit restores its id', async () => {
  const { server, phone, contact } = await createPhoneWithPendingPhoto();
  await phone.runSync();
  const secondPhone = await signInPhone(server);
  await secondPhone.runWrite(removeContactPhoto, contact.photoId);
  await secondPhone.runSync();
  server.photos.delete(contact.photoId);
  phone.services.clock.setNow('2026-12-01T12:00:00.000Z');
  await phone.saveRecord('contacts', { ...contact, status: 'study' });

  await phone.runSync();

  expect(server.photos.has(contact.photoId)).toBe(true);
});

test('a second phone deletes the photo of a deleted contact', async () => {
  const { server, phone, contact } = await createPhoneWithPendingPhoto();
  await phone.runSync();
  const secondPhone = await signInPhone(server);
  await phone.runWrite(deleteContact, contact.id);
  await phone.runSync();

  await secondPhone.runSync();

  expect(await listPhotos(secondPhone)).toEqual([]);
});

test('the photo of a rejected contact is not uploaded', async () => {
  const { server, phone } = await createPhoneWithPendingPhoto();
  server.interceptRoute('POST /sync/push', () => buildErrorResponse(422, 'validation_failed'));

  await phone.runSync();

  expect(server.requestLog).toEqual(['POST /sync/push', 'GET /sync/pull']);
});

test('an entry saved during an upload is pushed before the next photo', async () => {
  const { server, phone } = await createPhoneWithPendingPhoto();
  await saveContactWithPhoto(phone);
  let queuedCycle;
  const removeInterceptor = server.interceptRoute('POST /photos', async (_request, runRoute) => {
    removeInterceptor();
    await phone.saveRecord('logEntries', buildLogEntry());
    queuedCycle = phone.runSync();
    return runRoute();
  });

  await phone.runSync();
  await queuedCycle;

  expect(server.requestLog.slice(2)).toEqual([
    'POST /photos',
    'POST /sync/push',
    'GET /sync/pull',
    'POST /photos',
  ]);
});

describe('a failed upload', () => {
  test('does not hold back its contact', async () => {
    const { server, phone } = await createPhoneWithPendingPhoto();
    server.interceptRoute('POST /photos', buildServerErrorResponse);

    await phone.runSync();

    expect(await phone.listRecords('contacts')).toMatchObject([{ syncState: 'synced' }]);
  });

  test('does not hold back the next photo', async () => {
    const { server, phone } = await createPhoneWithPendingPhoto();
    await saveContactWithPhoto(phone);
    const removeInterceptor = server.interceptRoute('POST /photos', () => {
      removeInterceptor();
      return buildServerErrorResponse();
    });

    await phone.runSync();

    expect(server.photos.size).toBe(1);
  });

  test('is retried without another trigger', async () => {
    const { server, phone } = await createPhoneWithPendingPhoto();
    const removeInterceptor = server.interceptRoute('POST /photos', buildServerErrorResponse);
    await phone.runSync();

    removeInterceptor();

    await waitFor(() => expect(server.photos.size).toBe(1), { timeout: 15_000 });
  });

  test('stays pending when the server finds no contact for it', async () => {
    const { server, phone } = await createPhoneWithPendingPhoto();
    server.interceptRoute('POST /photos', () => buildErrorResponse(404, 'contact_not_found'));

    await phone.runSync();

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'pending' }]);
  });
});

describe('a refused image', () => {
  async function createPhoneWithRejectedPhoto() {
    const { server, phone, contact } = await createPhoneWithPendingPhoto();
    const removeInterceptor = server.interceptRoute('POST /photos', () =>
      buildErrorResponse(422, 'invalid_photo'),
    );
    await phone.runSync();
    removeInterceptor();
    return { phone, reference: { type: 'photos', key: contact.photoId } as const };
  }

  test('is kept with the reason', async () => {
    const { phone } = await createPhoneWithRejectedPhoto();

    expect(await listPhotos(phone)).toMatchObject([
      { syncState: 'rejected', rejectionCode: 'invalid_photo' },
    ]);
  });

  test('is uploaded again by Retry', async () => {
    const { phone, reference } = await createPhoneWithRejectedPhoto();

    await phone.store.dispatch(retryRecord.initiate(reference));
    await phone.runSync();

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'synced' }]);
  });

  test('is removed from its contact by Discard', async () => {
    const { phone, reference } = await createPhoneWithRejectedPhoto();

    await phone.store.dispatch(discardRecord.initiate(reference));

    expect(await phone.listRecords('contacts')).toMatchObject([{ photoId: null, deleted: false }]);
  });
});
