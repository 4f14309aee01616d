import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/screenActions';
import { openAdminReports } from '../../../test/secretaryApp';
import { buildErrorResponse } from '../../../test/server/routes';
import type { Schemas } from '../../api/schemas';

async function previewFile(response: Response) {
  const { server, services } = await openAdminReports();
  server.interceptRoute('POST /admin/member-imports/preview', () => response);
  services.files.nextResult = {
    status: 'picked',
    file: { name: 'members.csv', mimeType: 'text/csv', base64: '' },
  };
  await pressControl('tab', 'Members');
  await pressButton('Import and export');
  await pressButton('Import members');
  await pressButton('Choose a CSV file');
}

test('names the row number and the cause of a faulty row', async () => {
  const preview: Schemas['ImportPreview'] = {
    columns: [],
    newRows: [],
    existingRows: [],
    faultyRows: [{ rowNumber: 7, displayName: 'Ben', fault: 'invalid_email', value: 'ben@' }],
  };

  await previewFile(Response.json(preview));

  expect(await screen.findByText('Row 7 · Ben')).toBeOnTheScreen();
  expect(screen.getByText('“ben@” isn’t an e-mail address.')).toBeOnTheScreen();
});

test('says why a file was refused', async () => {
  await previewFile(buildErrorResponse(400, 'import_header_missing'));

  expect(await screen.findByText(/^No name column was found/)).toBeOnTheScreen();
});
