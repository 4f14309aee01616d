import { Buffer } from 'buffer';
import { startServer } from '../../test/startServer';
import { createApiClient, downloadBase64 } from './client';

let server;
let api;

beforeEach(async () => {
  server = await startServer();
  api = createApiClient(server.url);
});

test('a slow response is a timeout', async () => {
  server.delayMs = 60_000;

  await expect(api.get('/sync/pull', { timeout: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a dropped connection is no_connection', async () => {
  server.isOffline = true;

  await expect(api.get('/sync/pull')).rejects.toMatchObject({ code: 'no_connection' });
});

test('a 429 carries its Retry-After', async () => {
  server.interceptRoute('POST /auth/login', () =>
    Response.json({ code: 'rate_limited' }, { status: 429, headers: { 'Retry-After': '90' } }),
  );

  await expect(api.post('/auth/login')).rejects.toMatchObject({ retryAfterSeconds: 90 });
});

test('a download keeps its byte order mark', async () => {
  const bytes = Buffer.from('\uFEFFJosé');
  server.interceptRoute('GET /file', () => new Response(bytes));

  expect(await downloadBase64(api, '/file')).toBe(bytes.toString('base64'));
});

test("a refused download has the server's error code", async () => {
  await expect(downloadBase64(api, '/file')).rejects.toMatchObject({ code: 'invalid_token' });
});
