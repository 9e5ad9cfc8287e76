import { io } from 'socket.io-client';

import { openSocketIoSocket } from './socket-io-socket';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function openRefusedSocket(url = 'https://api.dayleaf.example') {
  const listeners = {};
  const client = {
    active: false,
    on: (name, listener) => (listeners[name] = listener),
    off: jest.fn(),
    connect: jest.fn(),
    disconnect: jest.fn(),
  };
  io.mockReturnValue(client);
  const socket = openSocketIoSocket({ url, token: 'token' });
  listeners.connect_error();
  return { client, socket };
}

describe('openSocketIoSocket', () => {
  it('puts the path of the URL before /socket.io', () => {
    openRefusedSocket('https://dayleaf.example/api/');

    expect(io).toHaveBeenLastCalledWith(
      'https://dayleaf.example',
      expect.objectContaining({ path: '/api/socket.io' }),
    );
  });

  it('reconnects after the server refuses the connection', () => {
    const { client } = openRefusedSocket();

    jest.runAllTimers();

    expect(client.connect).toHaveBeenCalledTimes(1);
  });

  it('does not reconnect after it is closed', () => {
    const { client, socket } = openRefusedSocket();

    socket.close();
    jest.runAllTimers();

    expect(client.connect).not.toHaveBeenCalled();
  });
});
