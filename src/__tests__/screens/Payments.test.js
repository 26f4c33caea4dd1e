import { screen } from '@testing-library/react-native';
import { selectCompany } from '../../features/company/companySelectors';
import { selectRecord } from '../../features/records/recordsSelectors';
import { addDays, getToday } from '../../utils/dates';
import { createId } from '../../utils/ids';
import { buildFinalInvoice, CUSTOMER } from '../utils/documentFixtures';
import { fillField, pressButton, pressByRole } from '../utils/interactions';
import { renderNavigation } from '../utils/renderNavigation';

jest.useFakeTimers();

const DUNNING_LEVELS = [
  { level: 1, days: 14, fee: '5', templateId: createId() },
];

/** Opens Payments with one invoice of 1,190.00 that is 20 days late. */
const renderPayments = async (invoiceFields, buildRecords = () => ({})) => {
  const invoice = buildFinalInvoice({
    date: addDays(getToday(), -34),
    dueDate: addDays(getToday(), -20),
    ...invoiceFields,
  });
  const { store } = await renderNavigation({
    records: {
      company: [{ dunningLevels: DUNNING_LEVELS }],
      contact: [CUSTOMER],
      document: [invoice],
      ...buildRecords(invoice),
    },
  });
  await pressButton('Payments');
  return {
    getInvoice: () => selectRecord(store.getState(), 'document', invoice.id),
    getLevels: () => selectCompany(store.getState()).dunningLevels,
  };
};

const chooseRowAction = async label => {
  await pressButton(/INV-0001/);
  await pressButton(label);
};

it('warns about an overpayment', async () => {
  await renderPayments();
  await chooseRowAction('Record payment');

  await fillField('Amount', '1200');

  expect(screen.getByText(/€10.00 more than is owed/)).toBeOnTheScreen();
});

it('refunds a credit note without a source', async () => {
  const { getInvoice } = await renderPayments({ type: 'creditNote' });

  await chooseRowAction('Record refund');
  await pressButton('Save refund');

  expect(getInvoice()).toMatchObject({
    paidTotal: '-1190.00',
    balance: '0.00',
  });
});

it('waives the fees together with a bad debt', async () => {
  const { getInvoice } = await renderPayments({ feeTotal: '5' });

  await chooseRowAction('Write off the rest');
  await pressButton('Write off');

  expect(getInvoice()).toMatchObject({
    writtenOffTotal: '1190.00',
    feeTotal: '0.00',
  });
});

it('keeps an unpaid fee open until it is waived', async () => {
  await renderPayments({ paidTotal: '1190', feeTotal: '5' });

  await chooseRowAction('Waive fees');
  await pressButton('Waive fees');

  expect(screen.getByText('Nothing is waiting to be paid')).toBeOnTheScreen();
});

it('reverses a payment with its cash discount', async () => {
  const { getInvoice } = await renderPayments(
    { paidTotal: '1166.2', writtenOffTotal: '23.8' },
    invoice => {
      const paymentId = createId();
      const shared = { documentId: invoice.id, date: getToday() };
      return {
        payment: [
          { ...shared, id: paymentId, amount: '1166.2', method: 'bank' },
        ],
        writeOff: [
          {
            ...shared,
            id: createId(),
            paymentId,
            kind: 'cashDiscount',
            amount: '23.8',
          },
        ],
      };
    },
  );
  await pressByRole('tab', 'Received');

  await chooseRowAction('Reverse payment');
  await pressButton('Reverse');

  expect(getInvoice()).toMatchObject({ status: 'final', balance: '1190.00' });
});

it('asks before a second reminder within 7 days', async () => {
  await renderPayments();
  await pressByRole('tab', 'Dunning');
  await pressButton('Create reminder for INV-0001');
  await pressButton('Create and send');

  await pressButton('Remind again for INV-0001');

  expect(screen.getByText('Remind again so soon?')).toBeOnTheScreen();
});

it('adds a reminder level and keeps the template of the first', async () => {
  const { getLevels } = await renderPayments();
  await pressByRole('tab', 'Dunning');
  await pressButton('Reminder levels');

  await pressButton('Add a level');
  await pressButton('Save');

  expect(getLevels()).toEqual([
    ...DUNNING_LEVELS,
    { level: 2, days: 28, fee: '5', templateId: null },
  ]);
});
