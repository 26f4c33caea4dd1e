import { createApiClient } from './apiClient.js';

/** Returns the corbel:// link of a sign-in mail, and undefined for any other mail. */
export const findSignInLink = mail =>
  mail.text?.match(/corbel:\/\/sign-in\S+/)?.[0];

export const parseSignInCode = mail => mail.subject.match(/\d{6}/)[0];

/** Requests a sign-in code and returns the mail that carries it. */
export const requestSignInMail = async ({ apiUrl, inbox, email }) => {
  const earlierIds = (await inbox.listMails(email)).map(mail => mail.id);
  await createApiClient({ apiUrl }).post('/auth/request', { email });
  return inbox.waitForMail(
    email,
    mail => !earlierIds.includes(mail.id) && findSignInLink(mail),
  );
};

/** Signs in with a mailed code and returns `{api, email, isNew, companyId}`. */
export const createSession = async ({ apiUrl, inbox, email }) => {
  const mail = await requestSignInMail({ apiUrl, inbox, email });
  const { token, ...session } = await createApiClient({ apiUrl }).post(
    '/auth/verify',
    { email, code: parseSignInCode(mail), deviceName: 'API client' },
  );
  return { ...session, email, api: createApiClient({ apiUrl, token }) };
};
