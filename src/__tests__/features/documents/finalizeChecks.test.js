import {
  findContentError,
  listMissingLegalDetails,
  listUnchargedLineWarnings,
} from '../../../features/documents/finalizeChecks';
import {
  buildLine,
  buildStoredDraft,
  CUSTOMER,
} from '../../utils/documentFixtures';

describe('findContentError', () => {
  it('accepts a draft with a priced line', () => {
    expect(findContentError(buildStoredDraft())).toBeNull();
  });

  it.each([
    ['no lines', { positions: [] }, /at least one line/],
    [
      'a negative total',
      { positions: [buildLine({ unitPrice: '-1' })] },
      /below zero/,
    ],
    [
      'a fixed price on a zero total',
      { fixedPrice: '9', positions: [buildLine({ unitPrice: '0' })] },
      /fixed price/,
    ],
  ])('rejects %s', (_name, fields, expected) => {
    expect(findContentError(buildStoredDraft(fields))).toMatch(expected);
  });
});

describe('listMissingLegalDetails', () => {
  const company = {
    taxId: 'DE123456789',
    address: { street: 'Yard Road 3', city: 'Northfield', country: 'DE' },
  };
  const listFields = overrides =>
    listMissingLegalDetails({
      document: buildStoredDraft(),
      company,
      contact: CUSTOMER,
      ...overrides,
    }).map(({ field }) => field);

  it('is empty for complete records', () => {
    expect(listFields()).toEqual([]);
  });

  it('lists a missing company address and tax ID', () => {
    expect(listFields({ company: { taxId: '', address: {} } })).toEqual([
      'address',
      'taxId',
    ]);
  });

  it('lists a company address without a country', () => {
    const address = { ...company.address, country: '' };

    expect(listFields({ company: { ...company, address } })).toEqual([
      'country',
    ]);
  });

  it('requires the contact VAT ID under reverse charge', () => {
    expect(
      listFields({
        document: buildStoredDraft({ taxTreatment: 'reverseCharge' }),
      }),
    ).toEqual(['vatId']);
  });
});

describe('listUnchargedLineWarnings', () => {
  const unpriced = [buildLine({ unitPrice: '0' })];
  const optional = [buildLine({ isOptional: true })];

  it.each([
    ['a line without a price', unpriced, '1 line has no price.'],
    ['an optional line', optional, '1 line is optional and not in the total.'],
  ])('warns of %s on an invoice', (_name, positions, expected) => {
    const draft = buildStoredDraft({ type: 'invoice', positions });

    expect(listUnchargedLineWarnings(draft)).toEqual([expected]);
  });

  it.each([
    ['an optional line on an offer', { positions: optional }],
    [
      'no price on a delivery note',
      { type: 'deliveryNote', positions: unpriced },
    ],
    ['no price under a fixed price', { fixedPrice: '9', positions: unpriced }],
  ])('accepts %s', (_name, fields) => {
    expect(listUnchargedLineWarnings(buildStoredDraft(fields))).toEqual([]);
  });
});
