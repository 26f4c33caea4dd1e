import { createRequire } from 'node:module';
import WebSocket from 'ws';
import { parseSignInCode, requestSignInMail } from '../../dev/api/signIn';

// Playwright compiles src/ to CommonJS, whose named exports an import cannot see.
const require = createRequire(import.meta.url);
const { createFakeStorage } = require('../../src/__tests__/utils/fakeStorage');
const authThunks = require('../../src/features/auth/authThunks');
const { getConflictKey } = require('../../src/features/outbox/conflicts');
const { selectOutbox } = require('../../src/features/outbox/outboxSelectors');
const { ENTITY_TYPES } = require('../../src/features/records/entities');
const {
  selectRecord,
  selectRecords,
} = require('../../src/features/records/recordsSelectors');
const recordsThunks = require('../../src/features/records/recordsThunks');
const { startAutomaticSync } = require('../../src/features/sync/automaticSync');
const {
  selectFeed,
  selectSyncError,
} = require('../../src/features/sync/syncSelectors');
const { synchronize } = require('../../src/features/sync/syncThunks');
const { createAppStore } = require('../../src/store');

/** The app's real store on in-memory storage, without its screens. */
export class HeadlessApp {
  announcedRevisions = [];
  #options;

  constructor({ apiUrl, httpAdapter }) {
    this.#options = {
      device: { storage: createFakeStorage() },
      config: { apiUrl, deviceName: 'Headless app' },
      httpAdapter,
      createWebSocket: url => this.#openSocket(url),
    };
  }

  #openSocket(url) {
    const socket = new WebSocket(url);
    // Unlike a phone's socket, this one throws an error event that has no listener.
    socket.on('error', () => {});
    socket.on('message', message =>
      this.announcedRevisions.push(JSON.parse(message).revision),
    );
    return socket;
  }

  async signIn({ email, inbox }) {
    await this.restart();
    const mail = await requestSignInMail({
      ...this.#options.config,
      inbox,
      email,
    });
    await this.store.dispatch(
      authThunks.verifySignInCode({ email, code: parseSignInCode(mail) }),
    );
    await this.synchronize();
  }

  /** Replaces the store, and keeps only the storage. */
  async restart() {
    this.store = createAppStore(this.#options);
    await this.store.dispatch(authThunks.restoreSession());
  }

  /** Runs one cycle, in which the storage accepts only `writeLimit` writes. */
  async synchronize({ writeLimit = Infinity } = {}) {
    const { storage } = this.#options.device;
    let writeCount = 0;
    storage.beforeWrite = () => {
      writeCount += 1;
      if (writeCount > writeLimit) {
        throw new Error(`writeLimit ${writeLimit} exceeded`);
      }
    };
    await this.store.dispatch(synchronize());
    storage.beforeWrite = () => {};

    const error = selectSyncError(this.store.getState());
    if (error?.code === 'unexpected') {
      throw error.cause;
    }
  }

  /** Returns a function that stops it. */
  startAutomaticSync() {
    return this.store.dispatch(startAutomaticSync());
  }

  getCursor() {
    return selectFeed(this.store.getState()).cursor;
  }

  getOutbox() {
    return selectOutbox(this.store.getState());
  }

  /** Resolves to the record as screens show it, with its positions. */
  async loadRecord(entityType, id) {
    await this.store.dispatch(recordsThunks.loadCollection(entityType));
    const record = selectRecord(this.store.getState(), entityType, id);
    if (!record || entityType !== 'document') {
      return record;
    }
    return {
      ...record,
      positions: await this.store.dispatch(
        recordsThunks.loadDocumentPositions(id),
      ),
    };
  }

  async loadRecords(entityType) {
    await this.store.dispatch(recordsThunks.loadCollection(entityType));
    return selectRecords(this.store.getState(), entityType);
  }

  /** Resolves to the records of all types by ID. */
  async loadAllRecords() {
    const recordsById = {};
    for (const entityType of ENTITY_TYPES) {
      for (const { id } of await this.loadRecords(entityType)) {
        recordsById[id] = await this.loadRecord(entityType, id);
      }
    }
    return recordsById;
  }

  saveRecord(entityType, id, changes) {
    return this.store.dispatch(
      recordsThunks.saveRecord({ entityType, id, changes }),
    );
  }

  deleteRecord(entityType, id) {
    return this.store.dispatch(recordsThunks.deleteRecord({ entityType, id }));
  }

  enqueueCommand(name, recordId, payload) {
    return this.store.dispatch(
      recordsThunks.enqueueCommand({ name, recordId, payload }),
    );
  }

  retryMutation({ id }) {
    return this.store.dispatch(recordsThunks.retryMutation(id));
  }

  discardMutation({ id }) {
    return this.store.dispatch(recordsThunks.discardMutation(id));
  }

  /** `chooseVersion(conflict)` returns 'local' or 'server'. */
  resolveConflicts({ id, rejection }, chooseVersion) {
    const choices = Object.fromEntries(
      rejection.conflicts.map(conflict => [
        getConflictKey(conflict),
        chooseVersion(conflict),
      ]),
    );
    return this.store.dispatch(
      recordsThunks.resolveConflict({ mutationId: id, choices }),
    );
  }
}
