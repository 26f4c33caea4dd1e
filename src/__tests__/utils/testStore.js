import {
  restoreSession,
  verifySignInCode,
} from '../../features/auth/authThunks';
import { loadCollection } from '../../features/records/confirmedRecordThunks';
import { ENTITY_TYPES } from '../../features/records/entities';
import { watchConnectivity } from '../../features/sync/automaticSync';
import { synchronize } from '../../features/sync/syncThunks';
import { createAppStore } from '../../store';
import { api } from '../../store/api';
import { createFakeDevice } from './fakeDevice';
import { createFakeServer } from './fakeServer';

const TIMESTAMP = '2026-01-05T08:00:00Z';

export const TEST_CONFIG = {
  apiUrl: 'https://api.corbel.test',
  deviceName: 'Test phone',
};
export const TEST_EMAIL = 'owner@corbel.test';
export const TEST_COMPANY = {
  id: '00000000-0000-4000-8000-000000000001',
  version: 1,
  name: 'Hartley Decorating',
  tagline: '',
  ownerName: '',
  taxId: '',
  email: TEST_EMAIL,
  phone: '',
  website: '',
  address: {
    street: '4 Mill Lane',
    zip: 'D08 X2P3',
    city: 'Dublin',
    country: 'IE',
  },
  bankName: '',
  iban: '',
  bic: '',
  bankAccountNumber: '',
  bankCode: '',
  currency: 'EUR',
  locale: 'en-IE',
  timeZone: 'Europe/Dublin',
  defaultVat: ['19', '7', '0'],
  taxTreatment: 'standard',
  paymentTermDays: 14,
  offerValidityDays: 30,
  logoUrl: null,
  dunningLevels: [],
  units: ['m²', 'm', 'h', 'pcs'],
  chartTemplate: 'general',
  lockDate: null,
  ignoredOpeningArea: '0',
  isSetupComplete: true,
};

const startedStores = new Set();

// RTK Query keeps a timer for each cached result, which would outlive the test.
afterEach(() => {
  startedStores.forEach(store => store.dispatch(api.util.resetApiState()));
  startedStores.clear();
});

const addToServer = (server, records) =>
  Object.entries(records).forEach(([entityType, list]) =>
    list.forEach(fields =>
      server.setRecord(entityType, fields.id, {
        createdAt: TIMESTAMP,
        updatedAt: TIMESTAMP,
        ...fields,
        version: fields.version || 1,
      }),
    ),
  );

/** Starts the app on what `device` has stored, as after a restart. No collection is loaded. */
export const startStore = async ({ device, server, createWebSocket }) => {
  const store = createAppStore({
    device,
    config: TEST_CONFIG,
    httpAdapter: server.adapter,
    createWebSocket,
  });
  startedStores.add(store);
  await store.dispatch(restoreSession());
  return store;
};

/**
 * Creates the real store, signed in and with `records` confirmed and loaded.
 * `records.company[0]` overrides fields of the default company. The outbox is
 * sent only when the test dispatches `synchronize()`.
 */
export const createTestStore = async ({
  records = {},
  isSignedIn = true,
  device = createFakeDevice(),
  server = createFakeServer(),
  createWebSocket,
} = {}) => {
  addToServer(server, {
    ...records,
    company: [{ ...TEST_COMPANY, ...records.company?.[0] }],
  });
  const store = await startStore({ device, server, createWebSocket });
  if (isSignedIn) {
    await store.dispatch(
      verifySignInCode({ email: TEST_EMAIL, code: '123456' }),
    );
    await store.dispatch(synchronize());
    await Promise.all(
      ENTITY_TYPES.map(entityType =>
        store.dispatch(loadCollection(entityType)),
      ),
    );
    server.requests.length = 0;
  }
  store.dispatch(watchConnectivity());
  return { store, device, server };
};
