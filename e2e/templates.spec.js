import {
  buildItem,
  createFinalDocument,
  createRecord,
  expect,
  pressButton,
  test,
} from './support';

const buildTextBlock = text => ({
  id: text,
  type: 'text',
  name: text,
  text,
  style: { spaceAfter: 20 },
});

const createInvoiceTemplate = (api, fields) =>
  createRecord(api, 'templates', {
    docType: 'invoice',
    header: [],
    footer: [],
    ...fields,
  });

const listTemplates = async api => (await api.get('/templates')).items;

const getFirstPage = page => page.getByRole('img', { name: /^Page 1 of/ });

const selectTemplate = async (page, label) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Templates/);
  await pressButton(page, new RegExp(`^${label},`));
};

const openDesigner = async (page, label) => {
  await selectTemplate(page, label);
  await expect(getFirstPage(page)).toBeVisible();
};

const addTextBlock = async (page, text) => {
  await pressButton(page, 'Add block');
  await pressButton(page, 'Text');
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill(text);
  await pressButton(page, 'Add');
};

const previewDocument = async (page, { number }) => {
  await pressButton(page, /^Preview with:/);
  await pressButton(page, new RegExp(`^${number},`));
  await expect(getFirstPage(page)).toContainText(number);
};

test('a condition shows its block only above a gross total of 1,000', async ({
  page,
  device,
  api,
}) => {
  const largeInvoice = await createFinalDocument(api);
  const smallInvoice = await createFinalDocument(api, {
    positions: [buildItem({ qty: '10' })],
  });
  await device.signIn();
  await openDesigner(page, 'Invoice');

  await pressButton(page, 'Add block');
  await pressButton(page, 'Condition');
  await page.getByRole('textbox', { name: 'Value' }).fill('1000');
  await page
    .getByRole('textbox', { name: 'Text to print' })
    .fill('Five years of warranty');
  await pressButton(page, 'Add');

  await expect(page.getByText('Gross total is more than 1,000')).toBeVisible();
  await previewDocument(page, largeInvoice);
  await expect(getFirstPage(page)).toContainText('Five years of warranty');
  await previewDocument(page, smallInvoice);
  await expect(getFirstPage(page)).not.toContainText('Five years of warranty');
});

test('Fix opens the block with an unknown field', async ({
  page,
  device,
  api,
}) => {
  await createInvoiceTemplate(api, {
    blocks: [{ type: 'field', field: 'contact.fax' }],
  });
  await device.signIn();
  await openDesigner(page, 'Invoice');

  await pressButton(page, 'Fix');
  await pressButton(page, 'Field: contact.fax');
  await page.getByPlaceholder('Search fields').fill('company name');
  await pressButton(page, /^Company name,/);
  await pressButton(page, 'Done');

  await expect(getFirstPage(page)).toHaveText('Test Painting Ltd');
  await expect(page.getByText(/is not a field/)).toBeHidden();
});

test('a tap in the preview selects the block', async ({
  page,
  device,
  api,
}) => {
  const box = { type: 'box', blocks: [buildTextBlock('Nested')] };
  await createInvoiceTemplate(api, { blocks: [buildTextBlock('First'), box] });
  await device.signIn();
  await openDesigner(page, 'Invoice');

  await getFirstPage(page).hover({ position: { x: 1, y: 1 } });
  const { x, y } = await getFirstPage(page).getByText('Nested').boundingBox();
  await page.mouse.click(x + 2, y + 2);

  await expect(
    page.getByRole('button', { name: 'Nested, Nested' }),
  ).toHaveAttribute('aria-selected', 'true');
});

test('dragging a block changes the print order', async ({
  page,
  device,
  api,
}) => {
  await createInvoiceTemplate(api, {
    blocks: ['First', 'Second', 'Third'].map(buildTextBlock),
  });
  await device.signIn();
  await openDesigner(page, 'Invoice');

  await page.getByRole('button', { name: 'Actions for First' }).hover();
  const target = await page
    .getByRole('button', { name: 'Actions for Second' })
    .boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, {
    steps: 10,
  });
  await page.mouse.up();

  await expect(getFirstPage(page)).toHaveText('SecondFirstThird');
});

test('an offline edit keeps the last preview, marked as out of date, and is sent later', async ({
  page,
  device,
  api,
}) => {
  await createInvoiceTemplate(api, { blocks: [buildTextBlock('First')] });
  await device.signIn();
  await openDesigner(page, 'Invoice');
  await device.setOffline(true);

  await addTextBlock(page, 'Second');
  await pressButton(page, 'Save');

  await expect(page.getByText(/Preview out of date/)).toBeVisible();
  await expect(getFirstPage(page)).toHaveText('First');
  await device.setOffline(false);
  await expect(getFirstPage(page)).toHaveText('FirstSecond');
  await expect
    .poll(() => listTemplates(api))
    .toMatchObject([
      { version: 2, blocks: [{ text: 'First' }, { text: 'Second' }] },
    ]);
});

test('the designer opens offline on its first use', async ({
  page,
  device,
}) => {
  const preload = page.waitForEvent('requestfinished', {
    predicate: request => request.url().endsWith('/template-types'),
    timeout: 90_000,
  });
  await device.signIn();
  await preload;
  await device.setOffline(true);

  await selectTemplate(page, 'Invoice');

  await expect(
    page.getByRole('button', { name: /^Address and details/ }),
  ).toBeVisible();
});

test('reset restores the built-in template', async ({ page, device, api }) => {
  await createInvoiceTemplate(api, { blocks: [buildTextBlock('First')] });
  await device.signIn();
  await openDesigner(page, 'Invoice');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Reset layout');
  await pressButton(page, 'Reset');

  await expect(getFirstPage(page)).toContainText('Unit price');
  await expect.poll(() => listTemplates(api)).toEqual([]);
});

test('a letterhead applies to every type', async ({ page, device, api }) => {
  await createInvoiceTemplate(api, { header: [buildTextBlock('Since 1962')] });
  await device.signIn();
  await openDesigner(page, 'Invoice');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Use this letterhead everywhere');
  await pressButton(page, 'Use for all');

  const { items: types } = await api.get('/template-types');
  await expect
    .poll(async () =>
      (await listTemplates(api)).map(({ header }) => header[0].text),
    )
    .toEqual(types.map(() => 'Since 1962'));
});

test('a reminder level gets its own variant', async ({ page, device, api }) => {
  await device.signIn();
  await openDesigner(page, 'Reminder 2');

  await addTextBlock(page, 'Second notice');
  await pressButton(page, 'Save');

  await expect
    .poll(() => listTemplates(api))
    .toMatchObject([{ isVariant: true }]);
  const [variant] = await listTemplates(api);
  await expect
    .poll(async () => (await api.get('/company')).dunningLevels[1].templateId)
    .toBe(variant.id);
});
