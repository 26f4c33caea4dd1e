import { AppError } from '../api/errors';
import { decodeMutation, stringifyMutation } from './mutationEncoding';

export const FORMAT_VERSION = 1;

const buildMutationKey = mutationId => `mutation/${mutationId}`;
const buildPositionsKey = id => `positions/${id}`;
const buildQueryKey = key => `query/${key}`;

/**
 * The stored data of one account: a database for each entity type with a row
 * for each record, and one for the outbox, the feed cursor, the timer and query results.
 */
export const createAccountStorage = (openDatabase, companyId) => {
  const account = openDatabase(`corbel-${companyId}`);
  const openCollection = entityType =>
    openDatabase(`corbel-${companyId}-${entityType}`);

  return {
    async ensureFormatVersion() {
      const [formatVersion] = await account.readValues(['formatVersion']);
      if (formatVersion === undefined) {
        await account.writeValues({ formatVersion: FORMAT_VERSION });
      } else if (formatVersion > FORMAT_VERSION) {
        throw new AppError({
          code: 'storage_format_unsupported',
          message:
            'The data on this phone is from a newer version of Corbel. Update the app to open it.',
        });
      }
    },

    async readFeed() {
      const [feed] = await account.readValues(['feed']);
      return feed;
    },

    writeFeed: feed => account.writeValues({ feed }),

    async readTimer() {
      const [timer] = await account.readValues(['timer']);
      return timer;
    },

    writeTimer: timer => account.writeValues({ timer }),

    async readOutbox() {
      const [mutationIds = []] = await account.readValues(['outbox']);
      const rows = await account.readValues(mutationIds.map(buildMutationKey));
      return rows.map(decodeMutation);
    },

    /** Writes the order and the mutations that are not in `previousOutbox`, atomically. */
    async writeOutbox(outbox, previousOutbox) {
      const storedMutations = new Set(previousOutbox);
      const mutationIds = new Set(outbox.map(({ id }) => id));
      const changedRows = outbox
        .filter(mutation => !storedMutations.has(mutation))
        .map(mutation => [
          buildMutationKey(mutation.id),
          stringifyMutation(mutation),
        ]);
      await account.writeJsonTexts({
        ...Object.fromEntries(changedRows),
        outbox: JSON.stringify([...mutationIds]),
      });

      const obsoleteKeys = previousOutbox
        .filter(({ id }) => !mutationIds.has(id))
        .map(({ id }) => buildMutationKey(id));
      // The write is committed, and a row that `outbox` omits is never read.
      await account
        .removeValues(obsoleteKeys)
        .catch(error =>
          console.warn('remove obsolete mutation rows:', error.cause),
        );
    },

    async listRecordIds(entityType) {
      const keys = await openCollection(entityType).listKeys();
      return keys.filter(key => !key.includes('/'));
    },

    /** A deleted record reads as null, an unknown one as undefined. */
    readRecords: (entityType, ids) =>
      openCollection(entityType).readValues(ids),

    async readPositions(entityType, id) {
      const [positions] = await openCollection(entityType).readValues([
        buildPositionsKey(id),
      ]);
      return positions ?? [];
    },

    /** @param {{id: string, record: object | null, positions?: object[]}[]} entries */
    writeRecords(entityType, entries) {
      const valuesByKey = {};
      for (const { id, record, positions } of entries) {
        valuesByKey[id] = record;
        if (positions) {
          valuesByKey[buildPositionsKey(id)] = positions;
        }
      }
      return openCollection(entityType).writeValues(valuesByKey);
    },

    async readQueryResult(key) {
      const [queryResult] = await account.readValues([buildQueryKey(key)]);
      return queryResult;
    },

    writeQueryResult: (key, queryResult) =>
      account.writeValues({ [buildQueryKey(key)]: queryResult }),

    /** The cursor goes first, so an interrupted call leads to a full download. */
    async clear(entityTypes) {
      await account.clear();
      await Promise.all(
        entityTypes.map(entityType => openCollection(entityType).clear()),
      );
    },
  };
};
