import { ListRow } from '../../../components/cards';
import { Button, Text } from '../../../components/common';
import { MissingDetailNotice } from '../../../components/documents/MissingDetailNotice';
import { Sheet } from '../../../components/modals';
import { useCompany } from '../../../features/company/companyHooks';
import { listMissingIssuerDetails } from '../../../features/documents/finalizeChecks';
import { useDisclosure } from '../../../hooks/useDisclosure';

const READY_BADGE = { label: 'Ready', tone: 'success' };
const INCOMPLETE_BADGE = { label: 'Incomplete', tone: 'warning' };

/** Shows whether the company's details allow e-invoices, and explains them. */
export const EInvoiceRow = () => {
  const sheet = useDisclosure();
  const missingDetails = listMissingIssuerDetails(useCompany());
  return (
    <>
      <ListRow
        icon="receipt-long"
        title="E-invoices"
        subtitle="ZUGFeRD and XRechnung"
        badge={missingDetails.length > 0 ? INCOMPLETE_BADGE : READY_BADGE}
        onPress={sheet.open}
      />
      <Sheet
        visible={sheet.visible}
        title="E-invoices"
        onClose={sheet.close}
        footer={<Button title="Done" onPress={sheet.close} />}
      >
        {missingDetails.map(detail => (
          <MissingDetailNotice key={detail.label} detail={detail} />
        ))}
        <Text color="textSecondary">
          The PDF of each invoice and credit note carries an e-invoice
          (ZUGFeRD), as long as your details and the customer’s address are
          complete.
        </Text>
        <Text color="textSecondary">
          For an authority, enter its Leitweg-ID as the contact’s buyer
          reference. The e-mail then has an XRechnung attached too.
        </Text>
        <Text color="textSecondary">
          To upload one to a portal, pick “Share e-invoice” from the invoice’s
          menu.
        </Text>
      </Sheet>
    </>
  );
};
