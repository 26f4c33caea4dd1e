import {
  createContact,
  createDocument,
  createRecord,
  updateRecord,
} from '../../support';
import { SIGNED_OUT, test } from '../support/fixtures';

test.use(SIGNED_OUT);

test('pending changes and a conflict', async ({ tour, device, api }) => {
  const contact = await createContact(api);
  await createDocument(api, { contactId: contact.id });
  await device.signIn();
  await tour.selectTab('Documents');
  await tour.pressButtons(/^Birch Court Flats/);
  await device.setOffline(true);

  await tour.pressButtons('Finalize');
  await tour.captureScreen('offline-finalize');
  await tour.pressButtons(/^Finalize/);
  await tour.captureScreen('pending-invoice');
  await tour.pressButtons('Back');
  await tour.captureScreen('pending-documents');
  await tour.selectTab('Contacts');
  await tour.pressButtons(/^Birch Court Flats/, 'Edit contact');
  await tour.fillFields({ Name: 'Birch Court Ltd' });
  await tour.pressButtons('Save', 'View');
  await tour.captureScreen('pending-changes');

  await updateRecord(api, `/contacts/${contact.id}`, {
    name: 'Birch Court GmbH',
  });
  await device.setOffline(false);
  await tour.visitScreen('Compare versions', 'conflict');
  await tour.captureScreen('rejected-change');
});

test('a draft that another device deletes', async ({ tour, device, api }) => {
  const { id, version } = await createDocument(api, { positions: [] });
  await device.signIn();
  await tour.selectTab('Documents');
  await tour.pressButtons(/^Birch Court Flats/);
  await tour.captureScreen('empty-draft');

  await api.delete(`/documents/${id}?version=${version}`);
  await tour.getControl('button', 'Go back').waitFor();
  await tour.captureScreen('deleted-draft');
});

test('a layout that another device replaced', async ({ tour, device, api }) => {
  await createRecord(api, 'templates', {
    docType: 'offer',
    name: 'Offer',
    isVariant: true,
    blocks: [{ id: 'greeting', type: 'text', text: 'Thank you.' }],
  });
  await device.signIn();
  await tour.selectTab('Settings');
  await tour.visitSheet(
    [/^Templates/, 'Actions for Spare offer'],
    'spare-layout',
  );
});
