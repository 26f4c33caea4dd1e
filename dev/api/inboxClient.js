import { waitUntil } from '../waitUntil.js';

/** A client of the MailDev API. It runs in Node and in the browser. */
export const createInboxClient = inboxUrl => {
  const fetchResource = async path => {
    const response = await fetch(`${inboxUrl}/api/email${path}`);
    if (!response.ok) {
      throw new Error(`GET ${response.url}: status ${response.status}`);
    }
    return response;
  };

  /** Returns the mails to recipient, or all mails, newest first. */
  const listMails = async recipient => {
    const query = new URLSearchParams(
      recipient ? { 'to.address': recipient } : {},
    );
    const mails = await (await fetchResource(`?${query}`)).json();
    return mails.reverse();
  };

  /** Returns the newest mail to recipient that isMatch accepts. */
  const waitForMail = (recipient, isMatch = () => true) =>
    waitUntil(async () => (await listMails(recipient)).find(isMatch), {
      description: `a mail to ${recipient}`,
    });

  /** Returns the bytes of an element of mail.attachments. */
  const readAttachment = async (mail, attachment) => {
    const response = await fetchResource(
      `/${mail.id}/attachment/${attachment.generatedFileName}`,
    );
    return new Uint8Array(await response.arrayBuffer());
  };

  return { listMails, waitForMail, readAttachment };
};
