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

  return {
    async readSession() {
      const [session] = await openDatabase(SESSION_DATABASE).readValues([
        'session',
      ]);
      return session ?? null;
    },
    writeSession: session =>
      openDatabase(SESSION_DATABASE).writeValues({ session }),
    openAccount: companyId => createAccountStorage(openDatabase, companyId),
  };
};
