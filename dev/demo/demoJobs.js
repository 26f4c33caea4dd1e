import { buildGroup } from '../api/builders.js';
import { buildProductItem } from './demoBuilders.js';

/** Returns the contact, subject and positions of each job. All documents of a job share them. */
export const buildDemoJobs = ({ contacts, products, sites }) => ({
  livingRoom: {
    contact: contacts.brandt,
    subject: 'Living room and hall',
    positions: [
      buildProductItem(products.wallpaperRemoval, '64'),
      buildProductItem(products.walls, '86'),
      buildProductItem(products.ceilings, '38'),
    ],
  },
  waitingRoom: {
    contact: contacts.harbourDental,
    subject: 'Waiting room',
    positions: [
      buildProductItem(products.walls, '50'),
      buildProductItem(products.doors, '2'),
    ],
  },
  entranceHall: {
    contact: contacts.birchCourt,
    siteId: sites.birchCourt.id,
    subject: 'Entrance hall',
    positions: [
      buildProductItem(products.walls, '35'),
      buildProductItem(products.ceilings, '15'),
      buildProductItem(products.doors, '1'),
      buildProductItem(products.floorFleece, '50'),
    ],
  },
  classrooms: {
    contact: contacts.oakwoodSchool,
    siteId: sites.oakwoodSchool.id,
    subject: 'Classrooms 1 to 3',
    positions: [
      buildProductItem(products.walls, '250'),
      buildProductItem(products.doors, '10'),
    ],
  },
  courtyard: {
    contact: contacts.millLane,
    subject: 'Courtyard facade, Market Square 8',
    positions: [
      buildProductItem(products.facade, '285'),
      buildProductItem(products.plasterer, '14.5', {
        description: 'Repair render around the rear entrance.',
      }),
    ],
  },
  vacantFlat: {
    contact: contacts.birchCourt,
    siteId: sites.birchCourt.id,
    subject: 'Flat 6, between tenants',
    positions: [
      buildProductItem(products.walls, '142'),
      buildProductItem(products.ceilings, '54'),
      buildProductItem(products.painter, '3', {
        description: 'Remove fittings and fill drill holes.',
      }),
    ],
  },
  diningRoom: {
    contact: contacts.riversideCafe,
    siteId: sites.riversideCafe.id,
    subject: 'Dining room',
    positions: [
      buildProductItem(products.walls, '90'),
      buildProductItem(products.ceilings, '65'),
      buildProductItem(products.floorFleece, '50'),
    ],
  },
  sportsHall: {
    contact: contacts.oakwoodSchool,
    subject: 'Sports hall and changing rooms',
    introText:
      'Thank you for showing us round. We can do all the work in the school holidays.',
    positions: [
      buildGroup({ kind: 'lot', text: 'Sports hall' }, [
        buildGroup({ text: 'Preparation' }, [
          buildProductItem(products.floorFleece, '210'),
          buildProductItem(products.skimCoat, '24'),
        ]),
        buildGroup({ text: 'Painting' }, [
          buildProductItem(products.walls, '320'),
        ]),
      ]),
      buildGroup({ kind: 'lot', text: 'Changing rooms' }, [
        buildProductItem(products.walls, '96'),
        buildProductItem(products.ceilings, '44'),
        buildProductItem(products.doors, '4', { isOptional: true }),
      ]),
    ],
  },
  guestRooms: {
    contact: contacts.stationHotel,
    subject: 'Six guest rooms, second floor',
    positions: [
      buildProductItem(products.wallpaperRemoval, '228'),
      buildProductItem(products.walls, '228'),
      buildProductItem(products.doors, '12'),
    ],
  },
  loft: {
    contact: contacts.okafor,
    subject: 'Loft conversion',
    positions: [
      buildProductItem(products.skimCoat, '58'),
      buildProductItem(products.cornerBead, '22.5'),
      buildProductItem(products.walls, '58'),
    ],
  },
  stairwell: {
    contact: contacts.millLane,
    siteId: sites.millLane.id,
    subject: 'Stairwell',
    positions: [
      buildGroup({ kind: 'trade', text: 'Painting' }, [
        buildProductItem(products.walls, '120'),
        buildProductItem(products.maskingTape, '60', { discountPct: '10' }),
        buildProductItem(products.ceilings, '60'),
      ]),
      buildGroup({ kind: 'trade', text: 'Plastering' }, [
        buildProductItem(products.skimCoat, '20'),
      ]),
    ],
  },
});
