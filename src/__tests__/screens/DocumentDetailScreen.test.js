import { screen } from '@testing-library/react-native';
import {
  buildFinalInvoice,
  buildFinalOffer,
  buildFollowUp,
  TIMESTAMP,
} from '../utils/documentFixtures';
import {
  fillField,
  pressButton,
  renderDocument,
} from '../utils/renderDocumentScreens';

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

  it('shows why a delivery failed', async () => {
    const delivery = {
      id: 'delivery',
      status: 'failed',
      recipients: ['nobody@example.com'],
      queuedAt: TIMESTAMP,
      failureMessage: 'The address doesn’t exist.',
    };

    await renderDocument(buildFinalInvoice({ deliveries: [delivery] }));

    expect(screen.getByText('The address doesn’t exist.')).toBeOnTheScreen();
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
