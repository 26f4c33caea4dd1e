import {
  pickLeadingItems,
  selectAttentionSections,
} from '../../../features/home/attentionSelectors';
import { createTestStore } from '../../utils';
import { buildFinalOffer, TIMESTAMP } from '../../utils/documentFixtures';

const TODAY = '2027-01-20';

const listKinds = async offerFields => {
  const offer = buildFinalOffer({ dueDate: '2027-02-28', ...offerFields });
  const { store } = await createTestStore({ records: { document: [offer] } });
  return selectAttentionSections(store.getState(), TODAY).map(
    ({ kind }) => kind,
  );
};

it.each([
  ['is a week old', { date: '2027-01-13' }],
  ['expires in three days', { date: TODAY, dueDate: '2027-01-23' }],
])('lists an offer that %s', async (_name, fields) => {
  expect(await listKinds(fields)).toEqual(['openOffer']);
});

it.each([
  ['is six days old', { date: '2027-01-14' }],
  [
    'was sent two days ago',
    { date: '2027-01-02', sentAt: '2027-01-18T12:00:00Z' },
  ],
  ['was accepted', { date: '2027-01-02', acceptedAt: TIMESTAMP }],
  ['has expired', { date: '2027-01-02', dueDate: '2027-01-19' }],
])('omits an offer that %s', async (_name, fields) => {
  expect(await listKinds(fields)).toEqual([]);
});

it('picks one item of each kind before a second of any', () => {
  const buildSection = (kind, ids) => ({
    kind,
    items: ids.map(id => ({ id, kind })),
  });
  const sections = [
    buildSection('overdueInvoice', [1, 2, 3]),
    buildSection('openOffer', [4, 5]),
  ];

  expect(pickLeadingItems(sections, 3).map(({ id }) => id)).toEqual([1, 2, 4]);
});
