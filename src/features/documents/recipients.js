import { isEmailAddress } from '../../utils/validation';

const MAX_RECIPIENT_COUNT = 20;

/** Splits `text` at commas, semicolons and whitespace, and removes duplicates. */
export const parseRecipients = text => [
  ...new Set(text.split(/[\s,;]+/).filter(Boolean)),
];

/** @returns {true | string} True, or a message for the user. */
export const validateRecipients = text => {
  const recipients = parseRecipients(text);
  if (recipients.length === 0) {
    return 'Enter an e-mail address.';
  }
  if (recipients.length > MAX_RECIPIENT_COUNT) {
    return `Send to at most ${MAX_RECIPIENT_COUNT} addresses at a time.`;
  }
  const invalidAddress = recipients.find(address => !isEmailAddress(address));
  return invalidAddress ? `“${invalidAddress}” isn’t an e-mail address.` : true;
};
