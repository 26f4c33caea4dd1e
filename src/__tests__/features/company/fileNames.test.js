import { shareReport } from '../../../features/accounting/accountingThunks';
import { selectCompany } from '../../../features/company/companySelectors';
import {
  shareBillOfMaterials,
  shareDocumentPdf,
  shareEInvoice,
} from '../../../features/documents/documentFileThunks';
import { DOCUMENT_TYPES } from '../../../features/documents/documentTypes';
import { shareMeasurementSheet } from '../../../features/measurements/measurementsThunks';
import { shareProjectAccountingPdf } from '../../../features/projects/projectsApi';
import { createClient } from '../sync/syncHelpers';

const INVOICE = { id: 'invoice', type: 'invoice', number: 'R-7' };
const OFFER = { id: 'offer', type: 'offer', number: 'A-3' };

const getSharedName = async (locale, shareAction) => {
  const client = await createClient();
  const company = client.select(selectCompany);
  await client.saveRecord('company', company.id, { locale });
  await client.dispatch(shareAction);
  return client.device.share.shareFile.mock.lastCall[0].name;
};

it('names the PDF of an English company in English', async () => {
  expect(await getSharedName('en-DE', shareDocumentPdf(INVOICE))).toBe(
    'Invoice-R-7.pdf',
  );
});

it.each([
  ['Rechnung-R-7.pdf', shareDocumentPdf(INVOICE)],
  ['Rechnung R-7.xml', shareEInvoice(INVOICE)],
  ['Angebot-A-3-unterschrieben.pdf', shareDocumentPdf(OFFER, 'signature')],
  ['Stückliste-Angebot-A-3.pdf', shareBillOfMaterials(OFFER, [])],
  ['Aufmaß Hof 2.pdf', shareMeasurementSheet({ id: 'site', name: 'Hof 2' })],
  [
    'Projektabrechnung Hof 2.pdf',
    shareProjectAccountingPdf({ siteId: 'site' }, 'Hof 2'),
  ],
  [
    'Kontoblatt_1200_2027-01-31.pdf',
    shareReport(
      {
        type: 'accountLedger',
        title: 'Account ledger',
        accountNumber: '1200',
        endDate: '2027-01-31',
      },
      'pdf',
    ),
  ],
])('shares %s for a German company', async (expectedName, shareAction) => {
  expect(await getSharedName('de-AT', shareAction)).toBe(expectedName);
});

it.each(Object.keys(DOCUMENT_TYPES))('translates the type %s', async type => {
  const shareAction = shareDocumentPdf({ id: 'draft', type });

  expect(await getSharedName('de-DE', shareAction)).not.toBe(
    await getSharedName('en-GB', shareAction),
  );
});
