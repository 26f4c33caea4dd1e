import { getDisplayStatus } from '../../../features/documents/documentStatus';
import { buildFinalOffer, TIMESTAMP } from '../../utils/documentFixtures';

describe('getDisplayStatus of an offer that is valid until 3 February', () => {
  it.each([
    ['final', '2027-02-03', {}],
    ['expired', '2027-02-04', {}],
    ['accepted', '2027-02-04', { acceptedAt: TIMESTAMP }],
    ['declined', '2027-02-04', { declinedAt: TIMESTAMP }],
    ['archived', '2027-02-04', { archivedAt: TIMESTAMP }],
  ])('is %s on %s with %j', (expected, today, fields) => {
    const offer = buildFinalOffer({ dueDate: '2027-02-03', ...fields });

    expect(getDisplayStatus(offer, today)).toBe(expected);
  });
});
