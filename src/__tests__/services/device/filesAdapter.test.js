import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filesAdapter } from '../../../services/device/filesAdapter';
import { fetchResponse, files, resetFileSystem } from './fakeBlobUtil';

jest.mock('react-native-blob-util', () => require('./fakeBlobUtil'));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(resetFileSystem);

describe('pickFile', () => {
  const pickedFile = { uri: 'content://7', name: 'a.csv', type: 'text/csv' };

  it('returns a local copy of a content URI', async () => {
    pick.mockResolvedValue([pickedFile]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/a.csv' },
    ]);

    expect(await filesAdapter.pickFile()).toEqual({
      uri: 'file:///cache/a.csv',
      name: 'a.csv',
      mimeType: 'text/csv',
    });
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await filesAdapter.pickFile()).toBeNull();
  });

  it('rejects when the copy fails', async () => {
    pick.mockResolvedValue([pickedFile]);
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(filesAdapter.pickFile()).rejects.toThrow('ENOSPC');
  });
});

describe('storeFile', () => {
  const sourceUri = 'file:///cache/north%20wall.jpg';

  beforeEach(() => files.set('/cache/north wall.jpg', 'pixels'));

  it('copies a percent-encoded URI into the document directory', async () => {
    await filesAdapter.storeFile({ sourceUri, path: 'media/1.jpg' });

    expect(files.get('/documents/media/1.jpg')).toBe('pixels');
  });

  it('stores concurrent files in one new directory', async () => {
    const uris = await Promise.all([
      filesAdapter.storeFile({ sourceUri, path: 'media/1.jpg' }),
      filesAdapter.storeFile({ sourceUri, path: 'media/2.jpg' }),
    ]);

    expect(uris).toEqual([
      'file:///documents/media/1.jpg',
      'file:///documents/media/2.jpg',
    ]);
  });
});

describe('downloadFile', () => {
  const request = {
    url: 'https://corbel.example.com/documents/1/pdf',
    headers: { Authorization: 'Bearer token' },
    path: 'pdf/1.pdf',
  };

  it('sends the headers', async () => {
    fetchResponse.mockResolvedValue({ status: 200, body: '%PDF' });

    await filesAdapter.downloadFile(request);

    expect(fetchResponse).toHaveBeenLastCalledWith(
      'GET',
      request.url,
      request.headers,
    );
  });

  it('posts data as JSON', async () => {
    fetchResponse.mockResolvedValue({ status: 200, body: '%PDF' });

    await filesAdapter.downloadFile({ ...request, data: { rows: [] } });

    expect(fetchResponse).toHaveBeenLastCalledWith(
      'POST',
      request.url,
      { ...request.headers, 'Content-Type': 'application/json' },
      '{"rows":[]}',
    );
  });

  it('replaces an earlier download', async () => {
    files.set('/documents/pdf/1.pdf', 'old');
    fetchResponse.mockResolvedValue({ status: 200, body: 'new' });

    await filesAdapter.downloadFile(request);

    expect([...files]).toEqual([['/documents/pdf/1.pdf', 'new']]);
  });

  it('rejects with the status and body of an error response', async () => {
    fetchResponse.mockResolvedValue({
      status: 404,
      body: '{"code":"not_found"}',
    });

    await expect(filesAdapter.downloadFile(request)).rejects.toMatchObject({
      response: { status: 404, data: { code: 'not_found' } },
    });
  });

  it('stores nothing after an error response', async () => {
    fetchResponse.mockResolvedValue({ status: 502, body: '<html>' });

    await expect(filesAdapter.downloadFile(request)).rejects.toThrow('502');

    expect(files.size).toBe(0);
  });
});

it('finds no file at a missing path', async () => {
  expect(await filesAdapter.findFile('media/1.jpg')).toBeNull();
});

it('accepts the deletion of a missing path', async () => {
  await expect(filesAdapter.deletePath('media')).resolves.toBeUndefined();
});
