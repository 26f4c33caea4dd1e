import { useDispatch } from 'react-redux';
import { BID_ACTION } from '../../components/tenders/BidSheet';
import { shareEInvoice } from '../../features/documents/documentFileThunks';
import { supportsEInvoice } from '../../features/documents/eInvoice';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns the menu entries that share a locked document in a format for other systems. */
export const useFileActions = (document, openSheet) => {
  const dispatch = useDispatch();
  const shareXml = useAsyncAction(() => dispatch(shareEInvoice(document)));

  return [
    supportsEInvoice(document) && {
      icon: 'code',
      label: 'Share e-invoice',
      disabled: !document.finalizedAt,
      onPress: shareXml,
    },
    Boolean(document.tenderId) && {
      ...BID_ACTION,
      onPress: () => openSheet('bid'),
    },
  ];
};
