import { createFormat } from '../../../context/FormatContext';
import {
  applyBlockFormValues,
  toBlockFormValues,
} from '../../../features/templates/blockFormValues';
import {
  OPERATIONS,
  describeCalculation,
  parseCalculation,
  serializeCalculation,
} from '../../../features/templates/calculations';
import {
  describeCondition,
  parseCondition,
  serializeCondition,
} from '../../../features/templates/conditionRules';
import {
  buildAttributeFields,
  toEditableText,
  toTemplateText,
} from '../../../features/templates/templateFields';

const format = createFormat();
const fields = [
  { path: 'grossTotal', label: 'Gross total', kind: 'money' },
  { path: 'contact.name', label: 'Contact name', kind: 'text' },
  { path: 'date', label: 'Date', kind: 'date' },
  { path: 'isDraft', label: 'Is a draft', kind: 'boolean' },
  ...buildAttributeFields({ 'Customer no.': 'K-17', Date: 'May' }),
];

describe('conditions', () => {
  it.each([
    'grossTotal > 1000',
    'grossTotal <= -0.5 or not isDraft',
    'date < "2027-01-31" and contact.name',
    'contact.name == "Smith and \\"Sons\\" \\\\ Co"',
    'contact.attributes["Customer no."] != "K-17"',
  ])('parses and serializes %s without a change', expression => {
    expect(serializeCondition(parseCondition(expression, fields), fields)).toBe(
      expression,
    );
  });

  it.each([
    'grossTotal * 2 > 1000',
    'isDraft and date or contact.name',
    'not grossTotal > 1000',
    'contact.fax',
    'grossTotal > "1000"',
    'date < "soon"',
    'isDraft and',
  ])('does not parse %s for the builder', expression => {
    expect(parseCondition(expression, fields)).toBeNull();
  });

  it('describes a comparison in words', () => {
    expect(describeCondition('grossTotal>1000', fields, format)).toBe(
      'Gross total is more than 1,000',
    );
  });
});

describe('calculations', () => {
  it.each(Object.keys(OPERATIONS))('parses a serialized %s', operation => {
    const expected = { path: 'grossTotal', operation, operand: '2.5' };

    expect(parseCalculation(serializeCalculation(expected), fields)).toEqual(
      expected,
    );
  });

  it('describes a calculation with the label of its field', () => {
    expect(describeCalculation('grossTotal * 0.98', fields, format)).toBe(
      'Gross total × 0.98',
    );
  });
});

describe('placeholders', () => {
  it('shows a field by its label', () => {
    expect(toEditableText('Dear {{ contact.name }}', fields)).toBe(
      'Dear [Contact name]',
    );
  });

  it('keeps brackets that hold no label', () => {
    expect(toTemplateText('[Date] [sic]', fields)).toBe('{{date}} [sic]');
  });

  it('keeps the path of a field whose label belongs to another', () => {
    const text = '{{contact.attributes["Date"]}}';

    expect(toEditableText(text, fields)).toBe(text);
  });
});

describe('block form values', () => {
  it.each([
    {
      type: 'text',
      text: '{{date}} {{if(isDraft, "a", "b")}}',
      style: { fontSize: 7.5, spaceBefore: 14 },
    },
    {
      type: 'formula',
      expression: '(grossTotal + 1) / 3',
      label: 'Rate',
      style: {},
    },
    {
      type: 'condition',
      expression: 'isDraft',
      blocks: [],
      style: { keepWithNext: true },
    },
    {
      type: 'table',
      source: 'positions',
      hasGroupTotals: true,
      columns: [{ key: 'text' }, { key: 'qty', label: 'Qty' }],
      style: {},
    },
    { type: 'image', name: 'Logo', style: { width: 140, align: 'right' } },
  ])('keeps an unedited $type block as it is', block => {
    expect(
      applyBlockFormValues(block, toBlockFormValues(block, fields), fields),
    ).toStrictEqual(block);
  });

  it('stores millimeters as points', () => {
    const actual = applyBlockFormValues(
      { type: 'spacer' },
      { name: '', style: { height: '25.4' } },
      fields,
    );

    expect(actual.style).toEqual({ height: 72 });
  });
});
