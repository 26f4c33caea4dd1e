import { createPayment, getRelativeDate } from '../../api/builders.js';

export default async function seedPayments(api, { documents }) {
  await createPayment(api, documents.livingRoomInvoice, {
    date: getRelativeDate(-60),
  });
  await createPayment(api, documents.classroomsInvoice, {
    date: getRelativeDate(-35),
  });
  await createPayment(api, documents.entranceHallInvoice, {
    date: getRelativeDate(-4),
    amount: '500',
  });
}
