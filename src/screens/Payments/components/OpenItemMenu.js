import { ActionMenu } from '../../../components/modals';
import { useReceivableActions } from '../../../components/payments/useReceivableActions';
import { useFormat } from '../../../context/FormatContext';
import { getDocumentTitle } from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';
import { joinDetails } from '../../../utils/text';
import { useOpenDocumentAction } from './useOpenDocumentAction';

/** Must stay mounted after it closes, because it holds the sheets that its actions open. */
export const OpenItemMenu = ({ document, visible, onClose }) => {
  const { formatMoney } = useFormat();
  const contact = useRecord('contact', document.contactId);
  const { menuActions, sheets } = useReceivableActions(document);
  const openDocument = useOpenDocumentAction(document.id);

  return (
    <>
      <ActionMenu
        visible={visible}
        title={getDocumentTitle(document)}
        subtitle={joinDetails([contact?.name, formatMoney(document.balance)])}
        actions={[openDocument, ...menuActions]}
        onClose={onClose}
      />
      {sheets}
    </>
  );
};
