import { screen } from '@testing-library/react-native';
import { buildProduct } from '../../features/catalog/productRules';
import { addDays, getToday } from '../../utils/dates';
import {
  buildFinalInvoice,
  buildFinalOffer,
  buildFollowUp,
  buildLine,
  TIMESTAMP,
} from '../utils/documentFixtures';
import { fillField, pressButton } from '../utils/interactions';
import { renderDocument } from '../utils/renderDocumentScreens';

const failedDelivery = {
  id: 'delivery',
  status: 'failed',
  recipients: ['nobody@example.com'],
  queuedAt: TIMESTAMP,
  failureMessage: 'The address doesn’t exist.',
};

describe('DocumentDetailScreen', () => {
  it('applies a payment before it has synchronized', async () => {
    await renderDocument(buildFinalInvoice());

    await pressButton('Record payment');
    await fillField('Amount', '500');
    await pressButton('Save payment');

    expect(screen.getByText('€690.00')).toBeOnTheScreen();
    expect(screen.getByText('Partly paid')).toBeOnTheScreen();
  });

  it('warns about an overpayment without blocking it', async () => {
    await renderDocument(buildFinalInvoice());

    await pressButton('Record payment');
    await fillField('Amount', '1200');

    expect(screen.getByText(/€10\.00 more than is owed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save payment' })).toBeEnabled();
  });

  it('leaves optional lines out of the count beside the net total', async () => {
    const positions = [buildLine(), buildLine({ sort: 1, isOptional: true })];

    await renderDocument(buildFinalOffer({ positions }));

    expect(screen.getByText('Net · 1 line')).toBeOnTheScreen();
  });

  it('offers a due reminder among the quick actions', async () => {
    await renderDocument(
      buildFinalInvoice({ dueDate: addDays(getToday(), -20) }),
      { company: [{ dunningLevels: [{ level: 1, days: 14, fee: '5' }] }] },
    );

    await pressButton('Remind');

    expect(screen.getByText('Reminder 1')).toBeOnTheScreen();
  });

  it('shows why a delivery failed', async () => {
    await renderDocument(buildFinalInvoice({ deliveries: [failedDelivery] }));

    expect(screen.getByText('The address doesn’t exist.')).toBeOnTheScreen();
  });

  it('still suggests sending an offer whose delivery failed', async () => {
    await renderDocument(buildFinalOffer({ deliveries: [failedDelivery] }));

    expect(screen.getByText('Send offer')).toBeOnTheScreen();
  });

  it('asks for a supplier if that of a material was deleted', async () => {
    const paint = buildProduct({
      id: 'paint',
      version: 1,
      kind: 'material',
      name: 'Paint',
      supplierId: 'deleted',
    });
    const order = buildFinalOffer({
      type: 'order',
      positions: [buildLine({ productId: paint.id })],
    });
    await renderDocument(order, { product: [paint] });

    await pressButton('Materials');

    expect(await screen.findByText('Choose supplier')).toBeOnTheScreen();
  });

  it('names an invalid recipient', async () => {
    await renderDocument(buildFinalInvoice());

    await pressButton('Send');
    await fillField('To', 'office@example.com; accounts');
    await pressButton('Send e-mail');

    expect(
      screen.getByText('“accounts” isn’t an e-mail address.'),
    ).toBeOnTheScreen();
  });

  it('says why a closed order offers no invoice', async () => {
    const order = buildFinalOffer({ type: 'order' });
    const invoice = buildFollowUp(order, {
      type: 'finalInvoice',
      number: 'FIN-0001',
    });
    await renderDocument(order, { document: [order, invoice] });

    await pressButton('Convert');

    expect(
      screen.getByText(/closed by final invoice FIN-0001/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Invoice' })).toBeNull();
  });

  it('warns before invoicing an offer whose order is already invoiced', async () => {
    const offer = buildFinalOffer();
    const order = buildFinalOffer({ type: 'order', sourceDocId: offer.id });
    const invoice = buildFinalInvoice({ sourceDocId: order.id });
    await renderDocument(offer, { document: [offer, order, invoice] });

    await pressButton('Convert');
    await pressButton('Invoice');

    expect(screen.getByText(/already has invoice INV-0001/)).toBeOnTheScreen();
  });
});
