import {
  selectOpenOffers,
  selectReceivablesSummary,
} from '../../../features/documents/documentsSelectors';
import { loadCollection } from '../../../features/records/recordsThunks';
import { createTestStore } from '../../utils';
import {
  buildFinalInvoice,
  buildFinalOffer,
  buildStoredDraft,
  TIMESTAMP,
} from '../../utils/documentFixtures';

const TODAY = '2027-01-20';

const loadState = async documents => {
  const { store } = await createTestStore({
    records: {
      company: [{ dunningLevels: [{ level: 1, days: 14, fee: '5' }] }],
      document: documents,
    },
  });
  await store.dispatch(loadCollection('document'));
  return store.getState();
};

describe('selectReceivablesSummary', () => {
  it('counts a balance as overdue once the days of the first dunning level have passed', async () => {
    const state = await loadState([
      buildFinalInvoice({ dueDate: '2027-01-05', paidTotal: '500' }),
      buildFinalInvoice({ dueDate: '2027-01-06' }),
      buildFinalInvoice({ dueDate: '2026-12-01', paidTotal: '1200' }),
    ]);

    expect(selectReceivablesSummary(state, TODAY)).toEqual({
      openTotal: '1880.00',
      overdueTotal: '690.00',
      onTimeTotal: '1190.00',
      openCount: 2,
      overdueCount: 1,
    });
  });
});

describe('selectOpenOffers', () => {
  it('excludes draft, expired, declined, archived and converted offers', async () => {
    const openOffer = buildFinalOffer({ dueDate: TODAY });
    const convertedOffer = buildFinalOffer();
    const state = await loadState([
      openOffer,
      convertedOffer,
      buildStoredDraft(),
      buildFinalOffer({ dueDate: '2027-01-19' }),
      buildFinalOffer({ declinedAt: TIMESTAMP }),
      buildFinalOffer({ archivedAt: TIMESTAMP }),
      buildStoredDraft({ type: 'order', sourceDocId: convertedOffer.id }),
    ]);

    expect(selectOpenOffers(state, TODAY)).toMatchObject([
      { id: openOffer.id },
    ]);
  });
});
