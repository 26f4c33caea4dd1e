import hourUnitCases from '../../../../testdata/hourUnits.json';
import { finalizeDocument } from '../../../features/documents/documentsThunks';
import { calculateLineNet } from '../../../features/positions/lineNet';
import {
  buildTimePositions,
  isHourlyRate,
} from '../../../features/time/timeBilling';
import {
  selectBillingStatus,
  selectUnbilledGroups,
} from '../../../features/time/timeSelectors';
import {
  createTimeEntry,
  sharePayrollCsv,
} from '../../../features/time/timeThunks';
import { buildProblem, createTestStore } from '../../utils';
import {
  buildFinalInvoice,
  buildLine,
  buildStoredDraft,
  TIMESTAMP,
} from '../../utils/documentFixtures';
import { buildStoredEntry } from '../../utils/timeFixtures';

const buildPositions = entries =>
  buildTimePositions(entries, { unitPrice: '60' }, date => date);

describe('buildTimePositions', () => {
  it('bills 50 minutes at 60.00 as 50.00', () => {
    const [position] = buildPositions([buildStoredEntry({ end: '08:50' })]);

    expect(calculateLineNet(position)).toBe('50.00');
  });

  it('sums the minutes of an activity before it rounds the hours', () => {
    const entries = Array.from({ length: 3 }, () =>
      buildStoredEntry({ end: '08:20' }),
    );

    expect(buildPositions(entries)).toMatchObject([{ qty: '1' }]);
  });

  it('makes one line for each activity, which names its entries', () => {
    const entries = [
      buildStoredEntry({ activity: 'Sanding' }),
      buildStoredEntry(),
    ];

    expect(buildPositions(entries)).toMatchObject([
      { text: 'Sanding', timeEntryIds: [entries[0].id] },
      { text: 'Labor', timeEntryIds: [entries[1].id] },
    ]);
  });
});

describe('isHourlyRate', () => {
  it.each(hourUnitCases)(
    'is $isHourUnit for labor in "$unit"',
    ({ unit, isHourUnit }) => {
      expect(isHourlyRate({ kind: 'labor', sellUnit: unit })).toBe(isHourUnit);
    },
  );
});

describe('the billing status', () => {
  const entry = buildStoredEntry({ siteId: 'site' });
  const positions = [buildLine({ timeEntryIds: [entry.id] })];
  const createStoreWith = document =>
    createTestStore({ records: { timeEntry: [entry], document: [document] } });

  it.each([
    ['inDraft', 'a draft', buildStoredDraft({ type: 'invoice', positions })],
    [
      'awaitingInvoice',
      'a final hourly report',
      buildFinalInvoice({ type: 'hourlyReport', positions }),
    ],
    [
      'notBilled',
      'a cancelled invoice',
      buildFinalInvoice({ cancelledAt: TIMESTAMP, positions }),
    ],
  ])('is %s for an entry on %s', async (expected, _name, document) => {
    const { store } = await createStoreWith(document);

    expect(selectBillingStatus(store.getState(), entry)).toBe(expected);
  });

  it('is billed while the invoice waits for its number', async () => {
    const draft = buildStoredDraft({ type: 'invoice', positions });
    const { store } = await createStoreWith(draft);

    await store.dispatch(finalizeDocument(draft.id));

    expect(selectBillingStatus(store.getState(), entry)).toBe('billed');
  });
});

it('sums only billable, unbilled entries by site', async () => {
  const timeEntry = [
    {},
    {},
    { isNonBillable: true },
    { documentId: 'invoice' },
  ].map(fields => buildStoredEntry({ siteId: 'site', ...fields }));
  const { store } = await createTestStore({ records: { timeEntry } });

  expect(selectUnbilledGroups(store.getState())).toMatchObject([
    { siteId: 'site', minutes: 120 },
  ]);
});

it('shares no payroll file while the server lacks an entry', async () => {
  const { store, server } = await createTestStore();
  server.transport = async () => buildProblem(422, 'validation_failed');
  await store.dispatch(
    createTimeEntry({
      date: '2027-01-04',
      start: '08:00',
      end: '09:00',
      breakMin: 0,
    }),
  );

  const sharing = store.dispatch(
    sharePayrollCsv({ startDate: '2027-01-01', endDate: '2027-01-31' }),
  );

  await expect(sharing).rejects.toMatchObject({ code: 'time_entries_pending' });
});
