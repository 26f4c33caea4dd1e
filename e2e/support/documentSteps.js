import { pressButton } from './controls';

export const openDocumentsTab = page =>
  page.getByRole('tab', { name: 'Documents' }).click();

/** Opens the row of the Documents tab whose label contains rowText. */
export const openDocument = async (page, rowText) => {
  await openDocumentsTab(page);
  await pressButton(page, new RegExp(`${rowText} ·`));
};

export const finalizeDraft = async (page, typeNoun) => {
  await pressButton(page, 'Finalize');
  await pressButton(page, `Finalize ${typeNoun}`);
};

export const convertDocument = async (page, typeLabel) => {
  await pressButton(page, 'Convert');
  await pressButton(page, typeLabel);
};
