import { createAccountStorage } from './accountStorage';
import { createJsonDatabase } from './jsonDatabase';

const SESSION_DATABASE = 'corbel-session';

/** Everything that the app keeps in `device.storage`. */
export const createAppStorage = deviceStorage => {
  const databases = new Map();

  const openDatabase = name => {
    if (!databases.has(name)) {
      databases.set(name, createJsonDatabase(deviceStorage.openDatabase(name)));
    }
    return databases.get(name);
  };

  const readSignedOutTokens = async () => {
    const [tokens] = await openDatabase(SESSION_DATABASE).readValues([
      'signedOutTokens',
    ]);
    return tokens ?? [];
  };

  return {
    async readSession() {
      const [session] = await openDatabase(SESSION_DATABASE).readValues([
        'session',
      ]);
      return session ?? null;
    },
    writeSession: session =>
      openDatabase(SESSION_DATABASE).writeValues({ session }),
    /** Removes the session, and keeps its token until it is revoked. */
    closeSession: async token =>
      openDatabase(SESSION_DATABASE).writeValues({
        session: null,
        signedOutTokens: [...(await readSignedOutTokens()), token].filter(
          Boolean,
        ),
      }),
    readSignedOutTokens,
    removeSignedOutToken: async token =>
      openDatabase(SESSION_DATABASE).writeValues({
        signedOutTokens: (await readSignedOutTokens()).filter(
          other => other !== token,
        ),
      }),
    openAccount: companyId => createAccountStorage(openDatabase, companyId),
  };
};
