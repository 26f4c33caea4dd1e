import { Simulation } from './simulation/Simulation';
import { expect, test } from './support';
import { expectConsistentLedger, listAllItems } from './support/ledgerChecks';

const EDIT_COUNT = 1000;
const FIRST_SEED = 4242;

const readServerRecords = async api => {
  const recordsById = {};
  let page = { nextCursor: '', hasMore: true };
  while (page.hasMore) {
    page = await api.get(`/sync/changes?cursor=${page.nextCursor}`);
    for (const { id, record } of page.changes.filter(change => change.record)) {
      recordsById[id] = record;
    }
  }
  return recordsById;
};

const getBankBalance = async api => {
  const assignments = await listAllItems(api, '/account-assignments');
  const { accountId } = assignments.find(({ role }) => role === 'bank');
  const { rows } = await api.get('/reports/trial-balance');
  return Number(rows.find(row => row.accountId === accountId).closingBalance);
};

const listSortedIds = records => records.map(({ id }) => id).sort();

test('three apps converge after 1,000 edits over a faulty network', async ({
  account,
  api,
  apiUrl,
  inbox,
}, { repeatEachIndex }) => {
  test.slow();
  const simulation = new Simulation({
    apiUrl,
    seed: FIRST_SEED + repeatEachIndex,
  });
  for (const app of simulation.apps) {
    await app.signIn({ email: account.email, inbox });
  }

  await simulation.runEdits(EDIT_COUNT);
  await simulation.settle();

  const { invoicePaymentIds, billPaymentIds, listPrices } = simulation;
  const serverRecords = await readServerRecords(api);

  await test.step('the edits conflicted', () => {
    expect([...simulation.rejectionCodes]).toEqual(
      expect.arrayContaining(['conflict', 'kept_as_copy', 'not_found']),
    );
  });

  await test.step("each app has the server's data", async () => {
    for (const app of simulation.apps) {
      expect(await app.loadAllRecords()).toEqual(serverRecords);
    }
  });

  await test.step('no edit is lost', () => {
    expect(simulation.editLog.listLostMarkers(serverRecords)).toEqual([]);
    for (const { priceListId, productId } of listPrices) {
      expect(serverRecords[priceListId].entries).toContainEqual(
        expect.objectContaining({ productId }),
      );
    }
  });

  await test.step('no delete hides an unseen edit', () => {
    expect(simulation.editLog.listHiddenMarkers(serverRecords)).toEqual([]);
  });

  await test.step('everything is posted once', async () => {
    await expectConsistentLedger(api);
    const bills = await listAllItems(api, '/bills');
    expect(listSortedIds(await listAllItems(api, '/payments'))).toEqual(
      invoicePaymentIds.toSorted(),
    );
    expect(listSortedIds(bills.flatMap(bill => bill.payments))).toEqual(
      billPaymentIds.toSorted(),
    );
    expect(await getBankBalance(api)).toBe(
      invoicePaymentIds.length - billPaymentIds.length,
    );
  });
});
