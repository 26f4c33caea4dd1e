import { Card, DetailRow } from '../../../components/cards';
import { SectionHeader } from '../../../components/common';
import { getTaxTreatmentLabel } from '../../../features/company/taxTreatments';
import { formatCount } from '../../../utils/text';

// The top bar can truncate a longer name.
const MAX_TITLE_LENGTH = 28;

const formatPaymentTerms = days =>
  days === 0 ? 'Due on receipt' : formatCount(days, 'day');

/** Invoicing settings and attributes. */
export const ContactDetails = ({ contact }) => {
  const fieldRows = [
    ['Full name', contact.name.length > MAX_TITLE_LENGTH && contact.name],
    ['VAT ID', contact.vatId],
    [
      'Payment terms',
      contact.paymentTermDays !== null &&
        formatPaymentTerms(contact.paymentTermDays),
    ],
    ['Tax', getTaxTreatmentLabel(contact.taxTreatment)],
    ['Buyer reference', contact.buyerReference],
  ].filter(([, value]) => value);
  const rows = [...fieldRows, ...Object.entries(contact.attributes)];

  return (
    rows.length > 0 && (
      <>
        <SectionHeader title="Details" />
        <Card>
          {rows.map(([label, value], index) => (
            <DetailRow key={index} label={label} value={value} />
          ))}
        </Card>
      </>
    )
  );
};
