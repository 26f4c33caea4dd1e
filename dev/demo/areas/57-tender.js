import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { updateRecord, uploadFile } from '../../api/builders.js';
import { PROJECT_DIRECTORY } from '../../paths.js';

const FILE_NAME = 'library-tender.x83';

// The other items are left for the user to price.
const PRICES_BY_TEXT = {
  'Protect floors': '1.2',
  'Paint walls': '14.5',
  'Paint ceilings': '17.5',
};

export default async function seedTender(api, { contacts }) {
  const { documentId } = await uploadFile(api, '/imports/gaeb', {
    name: FILE_NAME,
    content: await readFile(
      path.join(PROJECT_DIRECTORY, 'dev/demo', FILE_NAME),
    ),
  });
  const offerPath = `/documents/${documentId}`;
  const { positions } = await api.get(offerPath);
  await updateRecord(api, offerPath, {
    contactId: contacts.oakwoodSchool.id,
    positions: positions.map(position => ({
      ...position,
      unitPrice: PRICES_BY_TEXT[position.text] ?? position.unitPrice,
    })),
  });
}
