import { listMissingXRechnungDetails } from '../../../features/documents/eInvoice';
import { buildStoredDraft, CUSTOMER } from '../../utils/documentFixtures';

const COMPANY = {
  address: { zip: '12345' },
  email: 'office@northfield.example',
  phone: '',
  iban: '',
  bankAccountNumber: '',
};

const listLabels = (documentFields, contactFields) =>
  listMissingXRechnungDetails({
    document: buildStoredDraft({ type: 'invoice', ...documentFields }),
    company: COMPANY,
    contact: { ...CUSTOMER, ...contactFields },
  }).map(({ label }) => label);

describe('listMissingXRechnungDetails', () => {
  it('names the missing details of company and contact', () => {
    expect(listLabels({ buyerReference: '991-1' })).toEqual([
      'Your phone number',
      'Your bank account',
      'Postcode of Mill Lane Estates',
    ]);
  });

  it('is empty without a buyer reference', () => {
    expect(listLabels()).toEqual([]);
  });

  it('applies the buyer reference of the contact', () => {
    expect(listLabels({}, { buyerReference: '991-1' })).toContain(
      'Your phone number',
    );
  });

  it('is empty for an offer', () => {
    expect(listLabels({ type: 'offer', buyerReference: '991-1' })).toEqual([]);
  });

  it('requires no bank account for a credit note', () => {
    expect(
      listLabels({ type: 'creditNote', buyerReference: '991-1' }),
    ).not.toContain('Your bank account');
  });
});
