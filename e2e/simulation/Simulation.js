import { HeadlessApp } from '../support/HeadlessApp';
import { EditLog } from './EditLog';
import { EDITS } from './edits';
import { createFaultyNetwork } from './faultyNetwork';
import { createRandom } from './random';

const APP_COUNT = 3;
// Editing only the newest records makes conflicts frequent.
const RECENT_RECORD_COUNT = 3;
const MAX_SETTLE_ROUND_COUNT = 30;

/** Several apps of one company that edit at random over a faulty network. */
export class Simulation {
  editLog = new EditLog();
  invoicePaymentIds = [];
  billPaymentIds = [];
  listPrices = [];
  rejectionCodes = new Set();
  /** In creation order, newest first, so that picks don't depend on the random UUIDs. */
  #idsByType = {};

  constructor({ apiUrl, seed }) {
    this.random = createRandom(seed);
    this.network = createFaultyNetwork(createRandom(seed + 1));
    this.apps = Array.from(
      { length: APP_COUNT },
      () => new HeadlessApp({ apiUrl, httpAdapter: this.network.adapter }),
    );
  }

  addRecordId(entityType, id) {
    this.#idsByType[entityType] = [id, ...(this.#idsByType[entityType] ?? [])];
  }

  async pickRecord(app, entityType, isMatch = () => true) {
    const records = [];
    for (const id of this.#idsByType[entityType] ?? []) {
      const record = await app.loadRecord(entityType, id);
      if (record && isMatch(record)) {
        records.push(record);
      }
      if (records.length === RECENT_RECORD_COUNT) {
        break;
      }
    }
    return this.random.pickItem(records);
  }

  async runEdits(editCount) {
    this.network.isFaulty = true;
    let appliedCount = 0;
    while (appliedCount < editCount) {
      const app = this.random.pickItem(this.apps);
      if (await this.random.pickItem(EDITS)(this, app)) {
        appliedCount += 1;
        await this.#runRandomEvent(app);
      }
    }
  }

  /** Synchronizes over a reliable network until every outbox is empty. */
  async settle() {
    this.network.isFaulty = false;
    for (let round = 0; round < MAX_SETTLE_ROUND_COUNT; round += 1) {
      const isLastRound = this.apps.every(app => app.getOutbox().length === 0);
      for (const app of this.apps) {
        await this.#handleRejections(app);
        await app.synchronize();
      }
      if (isLastRound) {
        return;
      }
    }
    const mutations = this.apps.map(app => app.getOutbox()[0]);
    throw new Error(
      `outboxes not empty after ${MAX_SETTLE_ROUND_COUNT} rounds: ${JSON.stringify(mutations)}`,
    );
  }

  async #runRandomEvent(app) {
    const percentile = this.random.pickInteger(100);
    if (percentile < 35) {
      await app.synchronize();
    } else if (percentile < 55) {
      await this.#handleRejections(app);
    } else if (percentile < 60) {
      // The app is killed between two storage writes of a cycle.
      await app.synchronize({ writeLimit: this.random.pickInteger(8) });
      await app.restart();
    }
  }

  async #handleRejections(app) {
    const findRejected = () =>
      app.getOutbox().find(({ rejection }) => rejection);
    for (let mutation = findRejected(); mutation; mutation = findRejected()) {
      this.rejectionCodes.add(mutation.rejection.code);
      await this.#handleRejection(app, mutation);
    }
  }

  /** Acts as a user who gives up a value only when choosing between two. */
  #handleRejection(app, mutation) {
    const { conflicts, copyId } = mutation.rejection;
    if (conflicts) {
      return app.resolveConflicts(mutation, ({ localValue, serverValue }) => {
        const choice = this.random.pickItem(['local', 'server']);
        this.editLog.releaseMarkers(
          choice === 'local' ? serverValue : localValue,
        );
        return choice;
      });
    }
    if (copyId) {
      this.addRecordId('document', copyId);
    }
    if (mutation.name === 'recordPayment') {
      return this.#handleRejectedPayment(app, mutation);
    }
    return mutation.kind === 'save'
      ? app.retryMutation(mutation)
      : app.discardMutation(mutation);
  }

  #handleRejectedPayment(app, mutation) {
    switch (mutation.rejection.code) {
      case 'not_finalized':
        return app.enqueueCommand('finalizeDocument', mutation.recordId);
      case 'not_found':
        // Another device deleted the draft before it had its number.
        this.invoicePaymentIds = this.invoicePaymentIds.filter(
          id => id !== mutation.payload.id,
        );
        return app.discardMutation(mutation);
      default:
        return app.retryMutation(mutation);
    }
  }
}
