import { createFakeSocket } from '../../../test/fakes/fake-socket';
import { attachPushGateway } from './socket-push-gateway';

const SOCKET_OPTIONS = { url: 'https://api.dayleaf.test', token: 'token' };
const MESSAGE = { type: 'comment' };

function createFixture() {
  const server = createFakeSocket();
  const { openSocket, pushGateway } = attachPushGateway(server.openSocket);
  const listener = jest.fn();
  pushGateway.onMessage(listener);
  return { server, openSocket, listener, unregister: pushGateway.register() };
}

describe('attachPushGateway', () => {
  it('delivers the messages of a socket that replaced an earlier one', () => {
    const { server, openSocket, listener } = createFixture();
    openSocket(SOCKET_OPTIONS).close();
    openSocket(SOCKET_OPTIONS);

    server.emitEvent('push:message', MESSAGE);

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  it('delivers nothing after the registration has ended', () => {
    const { server, openSocket, listener, unregister } = createFixture();
    openSocket(SOCKET_OPTIONS);
    unregister();

    server.emitEvent('push:message', MESSAGE);

    expect(listener).not.toHaveBeenCalled();
  });
});
