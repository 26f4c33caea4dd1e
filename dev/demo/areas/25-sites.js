import {
  createMeasurement,
  createNote,
  createSite,
} from '../../api/siteBuilders.js';
import { createByKey, uploadDemoImage } from '../demoBuilders.js';

const PHOTO_FILES = ['site-facade.jpg', 'site-stairwell.jpg', 'site-crack.jpg'];

const SITES = {
  millLane: {
    contact: 'millLane',
    street: 'Mill Lane 14',
    lat: 52.5386,
    lng: 13.4244,
  },
  riversideCafe: {
    contact: 'riversideCafe',
    name: 'Riverside Café',
    street: 'Towpath 2',
  },
  oakwoodSchool: {
    contact: 'oakwoodSchool',
    name: 'Oakwood main building',
    street: 'School Lane 5',
  },
  birchCourt: { contact: 'birchCourt', street: 'Birch Court 1' },
};

const DOOR = {
  label: 'Door',
  dims: { width: '1', height: '2' },
  calculation: '1.00 × 2.00',
  amount: '2',
};

const MEASUREMENTS = [
  { label: 'Living room, north wall', deductionRows: [DOOR], result: '13' },
  {
    label: 'Bedroom',
    shape: 'cuboid',
    resultType: 'wallsAndCeiling',
    dims: { length: '4.2', width: '3.5', height: '2.6' },
    calculation: '2 × (4.20 + 3.50) × 2.60 + 4.20 × 3.50',
    deductionRows: [
      DOOR,
      {
        label: 'Window',
        dims: { width: '1.2', height: '1.25' },
        count: 2,
        calculation: '2 × 1.20 × 1.25',
        amount: '3',
      },
    ],
    result: '49.74',
  },
  {
    label: 'Bedroom skirting',
    shape: 'cuboid',
    resultType: 'perimeter',
    dims: { length: '4.2', width: '3.5' },
    calculation: '2 × (4.20 + 3.50)',
    deductionRows: [{ ...DOOR, calculation: '1.00', amount: '1' }],
    result: '14.4',
    unit: 'm',
  },
  {
    label: 'Stairwell gable',
    shape: 'triangle',
    dims: { base: '6', height: '2.8' },
    calculation: '6.00 × 2.80 / 2',
    result: '8.4',
  },
];

export default async function seedSites(api, { contacts }) {
  const sites = await createByKey(SITES, ({ contact, street, ...fields }) =>
    createSite(api, {
      name: street,
      contactId: contacts[contact].id,
      address: { street, zip: '12345', city: 'Northfield', country: 'DE' },
      ...fields,
    }),
  );

  await api.post(`/sites/${sites.millLane.id}/photos`, {
    added: await Promise.all(
      PHOTO_FILES.map(file => uploadDemoImage(api, file)),
    ),
  });
  for (const fields of MEASUREMENTS) {
    await createMeasurement(api, sites.millLane, fields);
  }
  await createNote(
    api,
    'site',
    sites.millLane,
    'Crack on the second landing needs mesh before filling. No sanding before 8:00.',
  );
  await createNote(
    api,
    'contact',
    contacts.millLane,
    'Helen approves offers. Put the flat number on every invoice.',
  );
  return { sites };
}
