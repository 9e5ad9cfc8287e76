import NetInfo from '@react-native-community/netinfo';

import { netInfoMonitor } from './netinfo-monitor';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

describe('netInfoMonitor', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected=%s as isOnline=%s', (isConnected, isOnline) => {
    const listener = jest.fn();
    NetInfo.addEventListener.mockImplementationOnce((emitState) => emitState({ isConnected }));

    netInfoMonitor.subscribe(listener);

    expect(listener).toHaveBeenCalledWith(isOnline);
  });

  it('disables the reachability probe', () => {
    netInfoMonitor.subscribe(jest.fn());

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});
