import {
  buildGroup,
  buildItem,
  createContact,
  createDocument,
  createProduct,
  expect,
  getField,
  pressButton,
  test,
  updateRecord,
} from './support';
import { openDocument, openDocumentsTab } from './support/documentSteps';

const getRow = (page, name) => page.getByRole('button', { name });

const openOffer = async ({ page, device, api }, positions) => {
  const offer = await createDocument(api, { type: 'offer', positions });
  await device.signIn();
  await openDocument(page, 'Offer');
  return offer;
};

const pickWallPaint = async page => {
  await pressButton(page, 'Add line');
  await page.getByRole('checkbox', { name: 'Wall paint' }).click();
  await pressButton(page, 'Add 1 item');
};

const saveGroup = async (page, kind, name) => {
  await page.getByRole('radio', { name: kind }).click();
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Add to offer');
};

const addSubgroup = async (page, parentName, kind, name) => {
  await pressButton(page, `Options for ${parentName}`);
  await pressButton(page, 'Add group here');
  await saveGroup(page, kind, name);
};

/** Touches the handle of a row and moves the finger to the middle of `target`. Returns the function that lifts it. */
const startDrag = async (page, rowText, target) => {
  const handle = page.getByRole('button', {
    name: `Options for ${rowText}`,
    exact: true,
  });
  await handle.click({ trial: true });
  const [start, end] = await Promise.all([
    handle.boundingBox(),
    target.boundingBox(),
  ]);
  const x = start.x + start.width / 2;
  const startY = start.y + start.height / 2;
  const distance = end.y + end.height / 2 - startY;
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [{ x, y: startY }]);
  for (let step = 1; step <= 10; step++) {
    await sendTouch('touchMove', [{ x, y: startY + (distance * step) / 10 }]);
  }
  return () => sendTouch('touchEnd', []);
};

test('raises a quantity to the next multiple and says so', async ({
  page,
  device,
  api,
}) => {
  await createProduct(api, { sellMin: '5', sellMultiple: '5' });
  await openOffer({ page, device, api }, []);
  await pickWallPaint(page);

  await getField(page, 'Quantity').fill('7');
  await getField(page, 'Quantity').press('Enter');

  await expect(getField(page, 'Quantity')).toHaveValue('10');
  await expect(page.getByRole('status')).toContainText('10 l');
});

test('applies the discount tier that a quantity reaches', async ({
  page,
  device,
  api,
}) => {
  await createProduct(api, {
    sellPrice: '2',
    discountTiers: [
      { minQty: '10', percent: '5' },
      { minQty: '50', percent: '10' },
    ],
  });
  await openOffer({ page, device, api }, []);
  await pickWallPaint(page);

  await getField(page, 'Quantity').fill('60');
  await pressButton(page, 'Add to offer');

  await expect(getRow(page, /^Wall paint.*−10%.*€108\.00/)).toBeVisible();
});

test('recomputes nested totals after a line is dragged to another group', async ({
  page,
  device,
  api,
}) => {
  await openOffer({ page, device, api }, [
    buildGroup({ kind: 'trade', text: 'Painting' }, [
      buildGroup({ kind: 'lot', text: 'Inside' }, [
        buildGroup({ text: 'Hall' }, [
          buildItem(),
          buildItem({ text: 'Skim coat', qty: '25' }),
        ]),
      ]),
    ]),
  ]);
  await pressButton(page, 'Add group');
  await saveGroup(page, 'Trade', 'Plastering');
  await addSubgroup(page, 'Plastering', 'Lot', 'Upstairs');
  await addSubgroup(page, 'Upstairs', 'Title', 'Bedroom');

  const drop = await startDrag(
    page,
    'Skim coat',
    getRow(page, /^2\.1\.1 Bedroom/),
  );
  await drop();

  await expect(page.getByRole('button', { expanded: true })).toHaveText([
    /Painting.*€1,000\.00/,
    /Inside.*€1,000\.00/,
    /Hall.*€1,000\.00/,
    /Plastering.*€250\.00/,
    /Upstairs.*€250\.00/,
    /Bedroom.*€250\.00/,
  ]);
});

test('scrolls a long list while a line is dragged to its end', async ({
  page,
  device,
  api,
}) => {
  await openOffer(
    { page, device, api },
    Array.from({ length: 80 }, (_, index) =>
      buildItem({ text: `Room ${index + 1}` }),
    ),
  );

  const drop = await startDrag(page, 'Room 1', getRow(page, 'Finalize'));
  await expect(
    page.getByRole('button', { name: 'Measurement' }),
  ).toBeInViewport();
  await drop();

  await expect(getRow(page, /^Room 1 80 ·/)).toBeVisible();
});

test('writes a five-line offer with one form for all quantities', async ({
  page,
  device,
  api,
}) => {
  const names = ['Covering', 'Primer', 'Walls', 'Ceilings', 'Doors'];
  await createContact(api);
  await Promise.all(names.map(name => createProduct(api, { name })));
  await device.signIn();
  await openDocumentsTab(page);

  await pressButton(page, 'New document');
  await pressButton(page, 'Offer');
  await pressButton(page, /^Birch Court Flats/);
  await pressButton(page, 'Add line');
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Add 5 items');
  await expect(getField(page, 'Quantity of Covering')).toBeFocused();
  await page.keyboard.type('10\n20\n30\n35\n5');
  await pressButton(page, 'Add to offer');

  await expect(page.getByText('Net €1,000.00 + VAT €190.00')).toBeVisible();
});

test('saves and prints an edit in a tree 200 levels deep', async ({
  page,
  device,
  api,
}) => {
  const tree = Array.from({ length: 200 }).reduce(
    child => buildGroup({}, [child]),
    buildItem(),
  );
  const offer = await openOffer({ page, device, api }, [tree]);

  await pressButton(page, 'Add line');
  await pressButton(page, /free text/i);
  await getField(page, 'Work or material').fill('Scaffold');
  await getField(page, 'Unit price').fill('500');
  await pressButton(page, 'Add to offer');

  await expect(getRow(page, /^Scaffold.*Level 201/)).toBeInViewport();
  await expect
    .poll(() => api.get(`/documents/${offer.id}`))
    .toMatchObject({ netTotal: '1500' });
  const response = await api.sendRequest('GET', `/documents/${offer.id}/pdf`);
  expect(await response.text()).toMatch(/^%PDF-/);
});

test('starts an offer from a sample at current prices', async ({
  page,
  device,
  api,
}) => {
  const product = await createProduct(api);
  await updateRecord(api, `/products/${product.id}`, { sellPrice: '12' });
  await openOffer({ page, device, api }, [
    buildGroup({}, [buildItem({ productId: product.id, unit: 'l' })]),
  ]);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Save as sample');
  await getField(page, 'Name').fill('Small flat');
  await pressButton(page, 'Save');
  await expect
    .poll(() => api.get('/sample-projects'))
    .toMatchObject({ items: [{ name: 'Small flat' }] });
  await pressButton(page, 'Back');

  await pressButton(page, 'New document');
  await pressButton(page, 'Start from a sample project');
  await pressButton(page, /^Small flat/);
  await pressButton(page, 'Offer');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Birch Court Flats/ })
    .click();
  await pressButton(page, 'Use current prices');

  await expect(getRow(page, /^1 Ground floor.*€1,200\.00/)).toBeVisible();
});
