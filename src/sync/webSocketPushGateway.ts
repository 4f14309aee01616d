import type { MessageChannel, PushGateway } from '../platform/services';

/** The server holds each message until it is acknowledged, and sends it on every registration. */
export function createWebSocketPushGateway(channel: MessageChannel): PushGateway {
  let registeredToken: string | null = null;

  function sendRegistration(): void {
    if (registeredToken !== null) {
      channel.sendMessage({ type: 'register', token: registeredToken });
    }
  }

  channel.onMessage(message => {
    if (message.type === 'ready') {
      sendRegistration();
    }
  });

  return {
    register(token) {
      registeredToken = token;
      sendRegistration();
    },
    onMessage(listener) {
      return channel.onMessage(message => {
        if (message.type === 'push') {
          listener({ kind: message.kind, month: message.month });
          channel.sendMessage({ type: 'acknowledge', id: message.id });
        }
      });
    },
  };
}
