import { createDemoDraft, issueDemoDocument } from '../demoBuilders.js';
import { buildDemoJobs } from '../demoJobs.js';

// Oldest first, so that numbers rise with dates. Each document links to the previous one of its job.
const ISSUED_DOCUMENTS = {
  classroomsOffer: { job: 'classrooms', type: 'offer', daysAgo: 84 },
  classroomsOrder: { job: 'classrooms', type: 'order', daysAgo: 76 },
  livingRoomInvoice: { job: 'livingRoom', type: 'invoice', daysAgo: 68 },
  classroomsInvoice: { job: 'classrooms', type: 'invoice', daysAgo: 47 },
  entranceHallOffer: { job: 'entranceHall', type: 'offer', daysAgo: 44 },
  entranceHallOrder: { job: 'entranceHall', type: 'order', daysAgo: 38 },
  waitingRoomInvoice: { job: 'waitingRoom', type: 'invoice', daysAgo: 34 },
  vacantFlatInvoice: { job: 'vacantFlat', type: 'invoice', daysAgo: 19 },
  diningRoomOffer: { job: 'diningRoom', type: 'offer', daysAgo: 16 },
  sportsHallOffer: { job: 'sportsHall', type: 'offer', daysAgo: 12 },
  entranceHallInvoice: { job: 'entranceHall', type: 'invoice', daysAgo: 9 },
  guestRoomsOffer: { job: 'guestRooms', type: 'offer', daysAgo: 6 },
  diningRoomOrder: { job: 'diningRoom', type: 'order', daysAgo: 4 },
  courtyardInvoice: { job: 'courtyard', type: 'invoice', daysAgo: 2 },
  loftOffer: { job: 'loft', type: 'offer', daysAgo: 1 },
};

export default async function seedDocuments(api, records) {
  const jobs = buildDemoJobs(records);
  const documents = {};
  const latestIdByJob = {};

  for (const [key, { job, ...fields }] of Object.entries(ISSUED_DOCUMENTS)) {
    documents[key] = await issueDemoDocument(api, {
      ...jobs[job],
      ...fields,
      sourceDocId: latestIdByJob[job],
    });
    latestIdByJob[job] = documents[key].id;
  }
  documents.stairwellDraft = await createDemoDraft(api, {
    ...jobs.stairwell,
    type: 'offer',
    daysAgo: 0,
  });
  return { documents };
}
