import moment from 'moment';
import { getRelativeDate } from '../../api/builders.js';
import { createTimeEntry } from '../../api/timeBuilders.js';
import { buildProductItem, issueDemoDocument } from '../demoBuilders.js';

const MORNING = { start: '07:00', end: '12:00', breakMin: 0 };
const AFTERNOON = { start: '13:00', end: '15:45', breakMin: 0 };

/** Returns the weekdays among the 14 days that precede `daysAgo`, latest first. */
const listWorkdaysBefore = daysAgo =>
  Array.from({ length: 14 }, (_value, index) =>
    getRelativeDate(-daysAgo - index - 1),
  ).filter(date => moment(date).isoWeekday() <= 5);

export default async function seedTimeEntries(
  api,
  { contacts, products, sites },
) {
  const [lastDay, secondLastDay, thirdLastDay] = listWorkdaysBefore(0);
  const millLane = { siteId: sites.millLane.id, worker: 'Jonas' };
  const cafe = { siteId: sites.riversideCafe.id, worker: 'Jonas' };

  for (const fields of [
    {
      ...cafe,
      ...MORNING,
      worker: 'Mira',
      activity: 'Painting walls',
      isNonBillable: true,
    },
    { ...millLane, date: lastDay, activity: 'Painting walls' },
    {
      ...millLane,
      ...AFTERNOON,
      date: secondLastDay,
      activity: 'Filling and sanding',
    },
    { ...millLane, date: thirdLastDay, activity: 'Filling and sanding' },
  ]) {
    await createTimeEntry(api, fields);
  }

  for (const date of listWorkdaysBefore(48)) {
    await createTimeEntry(api, {
      siteId: sites.oakwoodSchool.id,
      date,
      worker: 'Mira',
      activity: 'Painting walls',
      isNonBillable: true,
    });
  }

  const billedEntry = await createTimeEntry(api, {
    ...cafe,
    ...MORNING,
    date: secondLastDay,
    activity: 'Repairs',
  });
  await issueDemoDocument(api, {
    type: 'invoice',
    daysAgo: 0,
    contact: contacts.riversideCafe,
    siteId: sites.riversideCafe.id,
    subject: 'Water damage behind the counter',
    positions: [
      buildProductItem(products.painter, '5', {
        timeEntryIds: [billedEntry.id],
      }),
    ],
  });
}
