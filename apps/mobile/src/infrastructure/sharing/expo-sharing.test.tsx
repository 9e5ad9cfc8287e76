import { isSystemUiOpen } from '../system-ui/system-ui-tracker';
import { expoSharing } from './expo-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('expoSharing', () => {
  it('counts as system UI until the share sheet closes', async () => {
    const sharing = expoSharing.shareFile('file:///cache/1.png', 'image/png');
    expect(isSystemUiOpen()).toBe(true);

    await sharing;

    expect(isSystemUiOpen()).toBe(false);
  });
});
