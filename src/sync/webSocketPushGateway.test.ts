import { waitFor } from '@testing-library/react-native';
import { addCleanupTask } from '../../test/cleanup';
import { startServer } from '../../test/startServer';
import { LiveConnection } from './LiveConnection';
import { createWebSocketPushGateway } from './webSocketPushGateway';

const HANDSHAKE = [
  { type: 'authenticate', token: 'session-token' },
  { type: 'register', token: 'installation-token' },
];

let server;
let gateway;

beforeEach(async () => {
  server = await startServer();
  const connection = new LiveConnection(server.url);
  addCleanupTask(() => connection.disconnect());
  gateway = createWebSocketPushGateway(connection);
  gateway.register('installation-token');
  connection.connect('session-token');
  await waitFor(() => expect(server.socketMessages).toHaveLength(2));
});

test('the gateway registers once the socket is authenticated', () => {
  expect(server.socketMessages).toEqual(HANDSHAKE);
});

test('the gateway registers again after the socket drops', async () => {
  server.sockets.clients.forEach(socket => socket.terminate());

  await waitFor(() => expect(server.socketMessages).toEqual([...HANDSHAKE, ...HANDSHAKE]));
});

test('a message is acknowledged once its listener has it', async () => {
  const listener = jest.fn();
  gateway.onMessage(listener);

  server.broadcastMessage({ type: 'push', id: 'message-id', kind: 'deadline', month: '2026-03' });

  await waitFor(() =>
    expect(server.socketMessages).toContainEqual({ type: 'acknowledge', id: 'message-id' }),
  );
  expect(listener).toHaveBeenCalledWith({ kind: 'deadline', month: '2026-03' });
});
