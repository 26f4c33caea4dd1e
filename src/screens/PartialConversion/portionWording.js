const PERCENTAGE_OPTION = { value: 'percentage', label: 'Percent' };
const AMOUNT_OPTION = { value: 'amount', label: 'Amount' };

/** The texts of the screen, by the type of the draft that it creates. */
export const PORTION_WORDING = {
  partialInvoice: {
    modeOptions: [
      PERCENTAGE_OPTION,
      AMOUNT_OPTION,
      { value: 'quantities', label: 'Work done' },
    ],
    percentPresets: ['20', '30', '40', '50'],
    percentLabel: 'Share of the order',
    totalLabel: 'Order total',
    usedLabel: 'Invoiced so far',
    remainingLabel: 'Left to invoice',
    usedSuffix: 'invoiced',
    quantityLabel: 'Quantity to invoice now',
    linesTitle: 'What is done?',
  },
  creditNote: {
    modeOptions: [
      { value: 'all', label: 'All' },
      PERCENTAGE_OPTION,
      AMOUNT_OPTION,
      { value: 'quantities', label: 'Lines' },
    ],
    percentPresets: ['5', '10', '20', '50'],
    percentLabel: 'Share of the invoice',
    totalLabel: 'Invoice total',
    usedLabel: 'Credited so far',
    remainingLabel: 'Left to credit',
    usedSuffix: 'credited',
    quantityLabel: 'Quantity to credit',
    linesTitle: 'What do you credit?',
  },
};
