import { createContact } from '../../api/builders.js';
import { createByKey } from '../demoBuilders.js';

const buildAddress = (street, type = 'billing') => ({
  type,
  street,
  zip: '12345',
  city: 'Northfield',
  country: 'DE',
});

const CONTACTS = {
  millLane: {
    name: 'Mill Lane Estates',
    email: 'accounts@mill-lane.example',
    phone: '+49 30 23125 210',
    addresses: [
      buildAddress('Market Square 8'),
      buildAddress('Mill Lane 14', 'delivery'),
    ],
    persons: [
      {
        name: 'Helen Marsh',
        phone: '+49 171 39200 11',
        email: 'helen@mill-lane.example',
      },
      { name: 'Jonas Weber', phone: '+49 171 39200 12' },
    ],
    attributes: { Keys: 'With the caretaker, flat 1', Parking: 'Rear yard' },
  },
  birchCourt: {
    name: 'Birch Court Flats',
    email: 'accounts@birch-court.example',
    phone: '+49 30 23125 220',
    addresses: [buildAddress('Birch Court 1')],
    persons: [{ name: 'Piotr Nowak', phone: '+49 171 39200 21' }],
  },
  harbourDental: {
    name: 'Harbour Dental',
    email: 'reception@harbour-dental.example',
    phone: '+49 30 23125 230',
    addresses: [buildAddress('Quay Street 22')],
    persons: [{ name: 'Dr Leila Haddad', phone: '+49 30 23125 231' }],
    attributes: { Access: 'Fridays after 13:00 and weekends' },
  },
  oakwoodSchool: {
    name: 'Oakwood School',
    email: 'office@oakwood-school.example',
    phone: '+49 30 23125 240',
    addresses: [buildAddress('School Lane 5')],
    persons: [{ name: 'Martin Ellis', phone: '+49 171 39200 41' }],
    buyerReference: 'OAK-FACILITIES',
  },
  riversideCafe: {
    name: 'Riverside Café',
    email: 'hello@riverside-cafe.example',
    phone: '+49 30 23125 250',
    addresses: [buildAddress('Towpath 2')],
    persons: [{ name: 'Sofia Romano', phone: '+49 171 39200 51' }],
  },
  brandt: {
    name: 'Eva and Tom Brandt',
    email: 'brandt@example.com',
    phone: '+49 171 39200 61',
    addresses: [buildAddress('Orchard Way 17')],
  },
  stationHotel: {
    name: 'Old Station Hotel',
    email: 'manager@old-station.example',
    phone: '+49 30 23125 270',
    addresses: [buildAddress('Station Approach 1')],
    attributes: { 'Recommended by': 'Riverside Café' },
  },
  okafor: {
    name: 'Daniel Okafor',
    roles: ['prospect'],
    email: 'd.okafor@example.com',
    phone: '+49 171 39200 81',
    addresses: [buildAddress('Linden Avenue 40')],
  },
  paintSupplier: {
    name: 'Hartmann Trade Paints',
    roles: ['supplier'],
    email: 'orders@hartmann-paints.example',
    phone: '+49 30 23125 310',
    addresses: [buildAddress('Foundry Road 12')],
    attributes: { 'Our account': '40817' },
  },
  plasterSupplier: {
    name: 'Eastgate Building Supplies',
    roles: ['supplier'],
    email: 'trade@eastgate.example',
    phone: '+49 30 23125 320',
    addresses: [buildAddress('Eastgate 90')],
  },
};

export default async function seedContacts(api) {
  return {
    contacts: await createByKey(CONTACTS, fields => createContact(api, fields)),
  };
}
