import { Banner } from '../../../components/common';
import { OfflineBanner } from '../../../components/sync/OfflineBanner';
import { findFailedDelivery } from '../../../features/documents/documentStatus';
import { getTypeNoun } from '../../../features/documents/documentTypes';
import { useIsOnline } from '../../../features/sync/syncHooks';

export const DocumentBanner = ({ document, onResend }) => {
  const isOnline = useIsOnline();
  const failedDelivery = findFailedDelivery(document);

  if (document.isNumberPending && !isOnline) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        message={`This ${getTypeNoun(document.type)} gets its number when you’re back online. Then you can send it.`}
      />
    );
  }
  if (failedDelivery) {
    return (
      <Banner
        tone="danger"
        icon="error"
        title="E-mail not delivered"
        message={failedDelivery.failureMessage}
        actionLabel="Send again"
        onAction={onResend}
      />
    );
  }
  return <OfflineBanner />;
};
