import { Notice, Text } from '../../../components/common';
import { MissingDetailNotice } from '../../../components/documents/MissingDetailNotice';
import { useCompany } from '../../../features/company/companyHooks';
import {
  isXRechnungRequested,
  listMissingXRechnungDetails,
  supportsEInvoice,
} from '../../../features/documents/eInvoice';
import {
  listMissingLegalDetails,
  listMissingPaymentDetails,
} from '../../../features/documents/finalizeChecks';

/** Lists the details that a draft lacks, and says which e-invoice it will get. */
export const MissingDetails = ({ document, contact }) => {
  const company = useCompany();
  const records = { document, company, contact };
  const legalDetails = listMissingLegalDetails(records);
  const isXRechnung = isXRechnungRequested(records);
  const details = [
    ...legalDetails,
    ...(isXRechnung
      ? listMissingXRechnungDetails(records)
      : listMissingPaymentDetails(records)),
  ];

  if (details.length === 0) {
    return (
      isXRechnung && (
        <Notice tone="success" message="Ready to be sent as an XRechnung." />
      )
    );
  }
  return (
    <>
      {details.map(detail => (
        <MissingDetailNotice
          key={detail.label}
          detail={detail}
          contactId={contact.id}
        />
      ))}
      {supportsEInvoice(document) &&
        (isXRechnung || legalDetails.length > 0) && (
          <Text variant="caption" color="textSecondary">
            {legalDetails.length > 0
              ? 'If you finalize now, it will be a plain PDF without an e-invoice.'
              : 'If you finalize now, its e-invoice won’t be an XRechnung, which authorities require.'}
          </Text>
        )}
    </>
  );
};
