import {
  buildNewBillValues,
  toBillFields,
  toBillFormValues,
  toNewBillFields,
} from '../../../features/bills/billFormValues';
import { isVatPlausible } from '../../../features/bills/billLines';

const company = { taxTreatment: 'standard', defaultVat: ['19', '7'] };
const date = '2027-03-10';

const buildInput = overrides => ({
  accountId: 'materials',
  amount: '119',
  vatRate: '19',
  statedVat: '',
  ...overrides,
});

const buildValues = (input, overrides) => ({
  ...buildNewBillValues({ company, date }),
  lines: [buildInput(input)],
  ...overrides,
});

const purchaseOrder = {
  id: 'order',
  subject: 'Roof tiles',
  contactId: 'supplier',
  siteId: 'site',
  taxTreatment: 'standard',
  vatBreakdown: [
    { vatRate: '19', net: '100', vat: '19' },
    { vatRate: '7', net: '10', vat: '0.7' },
  ],
};

describe.each([
  ['an amount with VAT', { amount: '10' }, {}, { net: '8.4', vat: '1.6' }],
  ['stated VAT', { statedVat: '19.02' }, {}, { net: '99.98', vat: '19.02' }],
  [
    'reverse charge',
    { amount: '100' },
    { isReverseCharge: true },
    { net: '100', vat: '19' },
  ],
  ['a supplier credit', {}, { isCredit: true }, { net: '-100', vat: '-19' }],
])('%s', (_name, input, overrides, expectedLine) => {
  const values = buildValues(input, overrides);

  it('is split into net and VAT', () => {
    expect(toBillFields(values).lines).toMatchObject([expectedLine]);
  });

  it('returns to the form as it was typed', () => {
    const bill = { ...toBillFields(values), grossTotal: expectedLine.net };
    expect(toBillFormValues(bill)).toEqual(values);
  });
});

it.each([
  ['19.5', true],
  ['1.9', false],
  ['119', false],
])(
  'rates a stated VAT of %s in 119 as plausible: %s',
  (statedVat, expected) => {
    expect(isVatPlausible(buildInput({ statedVat }), false)).toBe(expected);
  },
);

it('pays an expense in full on its date', () => {
  const { payments } = toNewBillFields(
    buildValues({}, { paymentMethod: 'cash' }),
  );
  expect(payments).toMatchObject([{ date, amount: '119', method: 'cash' }]);
});

it('takes supplier, site and one line for each rate from a purchase order', () => {
  expect(buildNewBillValues({ company, date, purchaseOrder })).toMatchObject({
    contactId: 'supplier',
    siteId: 'site',
    purchaseOrderId: 'order',
    lines: [
      { amount: '119', vatRate: '19' },
      { amount: '10.7', vatRate: '7' },
    ],
  });
});

it('counts VAT as a cost of an exempt company', () => {
  const values = buildNewBillValues({
    company: { ...company, taxTreatment: 'exempt' },
    date,
    purchaseOrder,
  });
  expect(toBillFields(values).lines[0]).toMatchObject({ net: '119', vat: '0' });
});
