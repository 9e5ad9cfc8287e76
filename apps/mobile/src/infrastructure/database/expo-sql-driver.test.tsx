import { openExpoSqlDriver } from './expo-sql-driver';

const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ prepareAsync: async () => mockStatement }),
}));

afterEach(() => jest.clearAllMocks());

describe('openExpoSqlDriver', () => {
  it('reads every row before it finalizes the statement', async () => {
    const getAllAsync = jest.fn(async () => [['a'], ['b']]);
    mockStatement.executeForRawResultAsync.mockResolvedValue({ getAllAsync });
    mockStatement.finalizeAsync.mockImplementationOnce(() => getAllAsync.mockReset());
    const driver = await openExpoSqlDriver();

    expect(await driver.runStatement('SELECT id FROM cards', [])).toEqual([['a'], ['b']]);
  });

  it('finalizes a statement that fails', async () => {
    mockStatement.executeForRawResultAsync.mockRejectedValue(new Error('SQLITE_FULL'));
    const driver = await openExpoSqlDriver();

    await expect(driver.runStatement('DELETE FROM cards', [])).rejects.toThrow('SQLITE_FULL');

    expect(mockStatement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
