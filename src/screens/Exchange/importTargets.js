/** The wording of each CSV import. */
export const IMPORT_TARGETS = {
  contacts: {
    title: 'Import contacts',
    noun: 'contact',
    illustration: 'contacts',
    introTitle: 'Bring your contacts along',
    introMessage:
      'Choose a CSV file from a spreadsheet, Outlook, Google Contacts or your old program. You see a preview first.',
    updateLabel: 'Update existing contacts',
    updateHint: 'Matched by name, e-mail and address.',
  },
  products: {
    title: 'Import catalog',
    noun: 'item',
    illustration: 'catalog',
    introTitle: 'Fill your catalog from a file',
    introMessage:
      'Choose a CSV file, such as a supplier’s price list. You see a preview first.',
    updateLabel: 'Update existing items',
    updateHint: 'Matched by number. Only imported columns change.',
  },
};
