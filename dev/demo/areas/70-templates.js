import { createRecord } from '../../api/builders.js';

const DEPOSIT_CONDITION = {
  id: 'deposit-condition',
  type: 'condition',
  name: 'Larger jobs',
  expression: 'grossTotal > 1000',
  style: { spaceBefore: 10 },
  blocks: [
    {
      id: 'deposit',
      type: 'formula',
      label: 'Deposit, due when work starts',
      expression: 'grossTotal * 30 / 100',
      style: { weight: 'bold' },
    },
    {
      id: 'warranty',
      type: 'text',
      text: '{{company.name}} guarantees this work for five years.',
    },
  ],
};

export default async function seedTemplates(api) {
  const { items } = await api.get('/template-types');
  const { blocks } = items.find(({ docType }) => docType === 'offer');
  const signatureIndex = blocks.findIndex(({ type }) => type === 'signature');
  await createRecord(api, 'templates', {
    docType: 'offer',
    name: 'Offer',
    blocks: blocks.toSpliced(signatureIndex, 0, DEPOSIT_CONDITION),
  });
}
