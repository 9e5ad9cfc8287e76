import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { expoDocuments } from './expo-documents';

const mockHandle = { offset: 0, readBytes: jest.fn(), writeBytes: jest.fn(), close: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({
    size: 90,
    parentDirectory: { create: jest.fn() },
    create: jest.fn(),
    open: () => mockHandle,
  })),
  FileMode: {},
  Paths: {},
}));

afterEach(() => jest.clearAllMocks());

describe('expoDocuments', () => {
  it('resolves with null when the picker is canceled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await expoDocuments.pickFile()).toBeNull();
  });

  it('copies a picked file to the cache only on iOS', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expoDocuments.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
  });

  it('reads a range of a picked file whose provider reports no size', async () => {
    getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://a', name: 'a.zip' }] });
    mockHandle.readBytes.mockImplementation(async (length) => [mockHandle.offset, length]);

    const file = await expoDocuments.pickFile();

    expect(file.size).toBe(90);
    expect(await file.readBytes(40, 10)).toEqual([40, 10]);
  });

  it('closes the handle after a failed write', async () => {
    mockHandle.writeBytes.mockRejectedValue(new Error('ENOSPC'));
    const file = expoDocuments.createTemporaryFile('a.zip');

    await expect(file.appendBytes(new Uint8Array(1))).rejects.toThrow('ENOSPC');

    expect(mockHandle.close).toHaveBeenCalledTimes(1);
  });
});
