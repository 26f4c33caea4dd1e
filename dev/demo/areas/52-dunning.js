import { createPayment, getRelativeDate } from '../../api/builders.js';
import {
  createCashDiscount,
  createOpeningReceivable,
  createReminder,
} from '../../api/receivableBuilders.js';

export default async function seedDunning(api, { contacts }) {
  const remindedInvoice = await createOpeningReceivable(api, {
    contactId: contacts.stationHotel.id,
    number: 'R-1184',
    daysAgo: 96,
    amount: '2380',
  });
  await createPayment(api, remindedInvoice, {
    date: getRelativeDate(-40),
    amount: '1000',
  });
  await createReminder(api, remindedInvoice, {
    recipients: [contacts.stationHotel.email],
  });

  await createOpeningReceivable(api, {
    contactId: contacts.riversideCafe.id,
    number: 'R-1191',
    daysAgo: 89,
    amount: '464.10',
  });

  const discountedInvoice = await createOpeningReceivable(api, {
    contactId: contacts.millLane.id,
    number: 'R-1193',
    daysAgo: 87,
    amount: '1190',
  });
  const shortPayment = await createPayment(api, discountedInvoice, {
    date: getRelativeDate(-80),
    amount: '1166.20',
  });
  await createCashDiscount(api, shortPayment);
}
