import { productCommands } from '../features/catalog/productCommands';
import { contactCommands } from '../features/contacts/contactCommands';
import { documentCommands } from '../features/documents/documentCommands';
import { dunningCommands } from '../features/dunning/dunningCommands';
import { paymentCommands } from '../features/payments/paymentCommands';
import { siteCommands } from '../features/sites/siteCommands';

/**
 * A server action that queues in the outbox like an edit.
 *
 * @typedef {object} Command
 * @property {string} entityType Type of the record that `recordId` names.
 * @property {(input: {record?: object, payload: object}) => string} describe
 *   The action in the user's words.
 * @property {(input: {record: object, payload: object}) => object} buildRequest
 *   The axios request. Called once, at the first send, with the confirmed record.
 * @property {(input: {recordId: string, payload: object}) => CommandEffect[]} getEffects
 *   What screens show until the server's result is pulled.
 * @property {(input: {record: object, payload: object}) => boolean} [needsReview]
 *   Marks a command that confirms content. Called if another device changed the
 *   record after the user confirmed; true rejects the command.
 * @property {(input: {record: object, payload: object}) => ?{code: string, message: string}} [findRejection]
 *   Called before each first send. Unlike a review, retrying cannot overrule it.
 * @property {boolean} [needsFinalDocument] The command is held back while its
 *   document is a draft, and follows the next finalize.
 * @property {boolean} [restoresRecord] The command is sent even if another device
 *   deleted the record. `buildRequest` then receives only its `id`.
 *
 * @typedef {object} CommandEffect
 * @property {string} entityType
 * @property {string} id
 * @property {object} [create] A record that the command adds.
 * @property {(record: object) => object} [update] Returns the changed fields.
 */

/**
 * Names and payloads are stored in the outbox, so a released one must stay valid.
 *
 * @type {Record<string, Command>}
 */
export const commands = {
  ...contactCommands,
  ...documentCommands,
  ...dunningCommands,
  ...paymentCommands,
  ...productCommands,
  ...siteCommands,
};
