import { createSite } from '../dev/api/siteBuilders';
import { createTimeEntry } from '../dev/api/timeBuilders';
import {
  buildItem,
  createFinalDocument,
  createProduct,
  expect,
  test,
} from './support';

const openReport = async page => {
  await page.getByRole('button', { name: 'Sites', exact: true }).click();
  await page.getByRole('button', { name: 'Mill Lane 14' }).click();
  await page.getByRole('button', { name: 'Project accounting' }).click();
  await expect(page.getByText('How the margin is made up')).toBeVisible();
};

// 1,000.00 invoiced, less 300.00 of material and 8 hours at 35.00, leaves 420.00.
test.beforeEach(async ({ api, device, page }) => {
  const { id: siteId } = await createSite(api);
  await createProduct(api, { kind: 'labor', buyPrice: '35', sellUnit: 'h' });
  await createTimeEntry(api, { siteId, isNonBillable: true });
  await createFinalDocument(api, {
    siteId,
    positions: [buildItem({ unitCost: '3' })],
  });
  await device.signIn();
  await openReport(page);
});

test('the margin of a site stays readable offline after a restart', async ({
  page,
  device,
}) => {
  await device.setOffline(true);
  await device.restartApp();

  await openReport(page);

  await expect(page.getByText('€420.00').first()).toBeVisible();
  await expect(page.getByText(/^As of/)).toBeVisible();
});

test('project accounting is shared as a PDF', async ({ page, device }) => {
  const file = await device.receiveSharedFile(
    page.getByRole('button', { name: 'Share PDF' }),
  );

  expect(file.content.toString('latin1')).toMatch(/^%PDF-/);
});
