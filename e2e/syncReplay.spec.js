import { randomUUID } from 'node:crypto';
import axios, { AxiosError } from 'axios';
import { createSite } from '../dev/api/siteBuilders';
import { createFinalDocument, expect, test } from './support';
import { HeadlessApp } from './support/HeadlessApp';
import { revokeOtherSessions } from './support/sessionSteps';
import { openSite, PHOTO_PATH } from './support/siteSteps';

const sendRequest = axios.getAdapter('http');

/** An axios adapter that loses the first response to `url`. */
const createLossyAdapter = url => {
  let hasLostResponse = false;
  return async config => {
    const response = await sendRequest(config);
    if (config.url === url && !hasLostResponse) {
      hasLostResponse = true;
      throw new AxiosError('response lost', AxiosError.ERR_NETWORK, config);
    }
    return response;
  };
};

test('a payment replayed in a new session is posted once', async ({
  account,
  api,
  apiUrl,
  inbox,
}) => {
  const invoice = await createFinalDocument(api);
  const app = new HeadlessApp({
    apiUrl,
    httpAdapter: createLossyAdapter('/payments'),
  });
  await app.signIn({ email: account.email, inbox });
  await app.enqueueCommand('recordPayment', invoice.id, {
    id: randomUUID(),
    documentId: invoice.id,
    amount: '500',
    method: 'cash',
  });
  await app.synchronize();
  await revokeOtherSessions(api);
  await app.synchronize();
  expect(app.getOutbox()).toHaveLength(1);

  await app.signIn({ email: account.email, inbox });

  expect(app.getOutbox()).toEqual([]);
  expect(await api.get(`/documents/${invoice.id}`)).toMatchObject({
    paidTotal: '500',
  });
});

test('a photo whose upload failed is sent again after a restart', async ({
  api,
  device,
  page,
}) => {
  const site = await createSite(api);
  await device.signIn();
  await openSite(page, site);
  await page.route('**/media', route => route.abort());
  await Promise.all([
    page.waitForEvent('requestfailed', request =>
      request.url().endsWith('/media'),
    ),
    device.pickFiles(
      page.getByRole('button', { name: 'From library' }),
      PHOTO_PATH,
    ),
  ]);
  await expect(
    page.getByRole('button', { name: 'Photo 1, not sent yet' }),
  ).toBeVisible();

  await device.restartApp();
  await page.unroute('**/media');

  const readPhotoUrls = async () =>
    (await api.get(`/sites/${site.id}`)).photoUrls;
  await expect.poll(readPhotoUrls).toHaveLength(1);
  const [photoUrl] = await readPhotoUrls();
  expect((await api.sendRequest('GET', photoUrl)).status).toBe(200);
});
