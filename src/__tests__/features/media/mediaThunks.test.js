import {
  addImage,
  loadMediaUri,
  shareServerFile,
} from '../../../features/media/mediaThunks';
import { createId } from '../../../utils/ids';
import { buildProblem } from '../../utils/fakeServer';
import { createClient } from '../sync/syncHelpers';

const PHOTO = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
};
const PDF = {
  path: '/documents/1/pdf',
  name: 'Invoice.pdf',
  mimeType: 'application/pdf',
};
const PRODUCT_ID = createId();

let client;
beforeEach(async () => {
  client = await createClient();
});

describe('a queued image', () => {
  let url;
  beforeEach(async () => {
    client.server.on('post /media', () => ({ status: 200, data: { url } }));
    url = await client.dispatch(addImage(PHOTO));
    await client.saveRecord('product', PRODUCT_ID, {
      name: 'Primer',
      imageUrls: [url],
    });
  });

  it('is uploaded under its ID before the record, also after a restart', async () => {
    await (await client.restart()).synchronize();

    const [upload, save] = client.getWriteRequests();
    expect(save.data.imageUrls).toEqual([`/media/${upload.data.get('id')}`]);
  });

  it('is shown from its local copy', async () => {
    const storedUri = await client.device.files.storeFile.mock.results[0].value;

    expect(await client.dispatch(loadMediaUri(url, 'thumbnail'))).toBe(
      storedUri,
    );
  });

  it('is rejected when its file is gone, and blocks the record', async () => {
    client.device.files.paths.clear();

    await client.synchronize();

    expect(client.getOutbox()).toMatchObject([
      { rejection: { code: 'file_missing' } },
      { recordId: PRODUCT_ID },
    ]);
  });

  it('stops blocking the record once it is removed from it', async () => {
    client.server.on('post /media', () => buildProblem(413, 'too_large'));
    await client.synchronize();

    await client.saveRecord('product', PRODUCT_ID, { imageUrls: [] });
    await client.synchronize();

    expect(client.server.getRecord(PRODUCT_ID)).toMatchObject({
      name: 'Primer',
      imageUrls: [],
    });
  });
});

it('downloads an image once', async () => {
  const loadThumbnail = () =>
    client.dispatch(loadMediaUri('/media/a', 'thumbnail'));

  await Promise.all([loadThumbnail(), loadThumbnail()]);
  await loadThumbnail();

  expect(client.device.files.downloadFile.mock.calls).toMatchObject([
    [
      {
        url: 'https://api.corbel.test/media/a?size=thumbnail',
        headers: { Authorization: 'Bearer test-token' },
      },
    ],
  ]);
});

describe('sharing a file again while offline', () => {
  const shareTwice = async file => {
    await client.dispatch(shareServerFile(file));
    client.device.files.downloadFile.mockRejectedValue(
      new Error('no route to host'),
    );
    await client.dispatch(shareServerFile(file));
  };

  it('works for an immutable file', async () => {
    await shareTwice({ ...PDF, isImmutable: true });

    expect(client.device.share.shareFile).toHaveBeenCalledTimes(2);
  });

  it('fails for a file that can change', async () => {
    await expect(shareTwice(PDF)).rejects.toMatchObject({
      isNetworkError: true,
    });
  });
});
