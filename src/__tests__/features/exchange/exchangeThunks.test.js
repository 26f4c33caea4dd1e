import { uploadImportFile } from '../../../features/exchange/exchangeThunks';

it('rejects a file above 50 MB without uploading it', async () => {
  const apiClient = { post: jest.fn() };
  const upload = uploadImportFile({
    url: '/imports/products',
    file: { size: 50 * 1024 * 1024 + 1 },
  });

  await expect(upload(jest.fn(), jest.fn(), { apiClient })).rejects.toThrow(
    'The limit is 50 MB.',
  );
  expect(apiClient.post).not.toHaveBeenCalled();
});
