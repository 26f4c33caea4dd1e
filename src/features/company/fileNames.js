import { getLanguage } from '../../utils/locale';
import { selectCompany } from './companySelectors';

// The titles equal the headings that the server prints.
const GERMAN_TERMS = {
  Inquiry: 'Anfrage',
  Offer: 'Angebot',
  Order: 'Auftragsbestätigung',
  'Purchase order': 'Bestellung',
  'Delivery note': 'Lieferschein',
  Invoice: 'Rechnung',
  'Partial invoice': 'Abschlagsrechnung',
  'Final invoice': 'Schlussrechnung',
  'Credit note': 'Rechnungskorrektur',
  'Hourly report': 'Stundennachweis',
  'Repair order': 'Reparaturauftrag',
  Reminder: 'Zahlungserinnerung',
  Measurements: 'Aufmaß',
  'Bill of quantities': 'Leistungsverzeichnis',
  'Bill of materials': 'Stückliste',
  'Project accounting': 'Projektabrechnung',
  'Profit and loss': 'Gewinn- und Verlustrechnung',
  'Balance sheet': 'Bilanz',
  'Tax summary': 'Umsatzsteuerübersicht',
  'Trial balance': 'Summen- und Saldenliste',
  'Account ledger': 'Kontoblatt',
  signed: 'unterschrieben',
};

/** Translates the English `term` of a file name into the company's document language. */
export const selectFileNameTerm = (state, term) =>
  getLanguage(selectCompany(state).locale) === 'de'
    ? (GERMAN_TERMS[term] ?? term)
    : term;
