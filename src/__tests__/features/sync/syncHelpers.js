import { verifySignInCode } from '../../../features/auth/authThunks';
import { selectOutbox } from '../../../features/outbox/outboxSelectors';
import {
  selectRecord,
  selectRecords,
} from '../../../features/records/recordsSelectors';
import {
  enqueueCommand,
  saveRecord,
} from '../../../features/records/recordsThunks';
import { synchronize } from '../../../features/sync/syncThunks';
import { createId } from '../../../utils/ids';
import { buildProblem } from '../../utils/fakeServer';
import { createTestStore, startStore, TEST_EMAIL } from '../../utils/testStore';

export const CONTACT = {
  id: createId(),
  name: 'Anna Berg',
  phone: '111',
  email: '',
};
export const POSITION = {
  id: createId(),
  parentId: null,
  kind: 'item',
  text: 'Paint walls',
  qty: '10',
};
const UNPAID_TOTALS = {
  grossTotal: '1190',
  paidTotal: '0',
  creditedTotal: '0',
  writtenOffTotal: '0',
  feeTotal: '0',
};
export const DRAFT = {
  id: createId(),
  type: 'invoice',
  status: 'draft',
  number: null,
  subject: '',
  ...UNPAID_TOTALS,
  balance: '0',
  positions: [POSITION],
};
export const FINAL_FIELDS = {
  status: 'final',
  number: 'INV-1',
  finalizedAt: '2026-01-05T08:00:00Z',
};
export const INVOICE = {
  id: createId(),
  type: 'invoice',
  ...FINAL_FIELDS,
  ...UNPAID_TOTALS,
  balance: '1190',
  positions: [],
};

// Values for `server.transport`.
export const deliverRequest = (request, deliver) => deliver(request);
export const dropRequest = () => undefined;
export const dropPulls = (request, deliver) =>
  request.method === 'get' ? undefined : deliver(request);
/** The server applies a write and a gateway answers 504 for it, while pulls succeed. */
export const loseWriteResponses = async (request, deliver) => {
  const response = await deliver(request);
  return request.method === 'get'
    ? response
    : buildProblem(504, 'gateway_timeout');
};

export const rejectAsInvalid = () =>
  buildProblem(422, 'validation_failed', 'Check the name.', [
    { field: 'name', message: 'Too long.' },
  ]);

export const failWrite = () => {
  throw new Error('disk full');
};

const buildClient = ({ store, device, server }) => ({
  store,
  device,
  server,
  dispatch: store.dispatch,
  select: (selector, ...args) => selector(store.getState(), ...args),
  getRecord: (entityType, id) => selectRecord(store.getState(), entityType, id),
  getRecords: entityType => selectRecords(store.getState(), entityType),
  getOutbox: () => selectOutbox(store.getState()),
  getWriteRequests: () =>
    server.requests.filter(({ method }) => method !== 'get'),
  saveRecord: (entityType, id, changes) =>
    store.dispatch(saveRecord({ entityType, id, changes })),
  enqueueCommand: (name, recordId, payload) =>
    store.dispatch(enqueueCommand({ name, recordId, payload })),
  signIn: () =>
    store.dispatch(verifySignInCode({ email: TEST_EMAIL, code: '123456' })),
  /** Runs one cycle over `transport`. */
  async synchronize(transport = deliverRequest) {
    server.transport = transport;
    await store.dispatch(synchronize());
    server.transport = deliverRequest;
  },
  restart: async () =>
    buildClient({
      store: await startStore({ device, server }),
      device,
      server,
    }),
});

/** A signed-in store that has CONTACT, DRAFT and INVOICE, with shorthands for the common steps. */
export const createClient = async options =>
  buildClient(
    await createTestStore({
      records: { contact: [CONTACT], document: [DRAFT, INVOICE] },
      ...options,
    }),
  );
