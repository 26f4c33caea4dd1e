import {
  Banner,
  BottomBar,
  Button,
  Screen,
  TopBar,
} from '../../components/common';
import { DocumentLoader } from '../../components/documents/DocumentLoader';
import { SendSheet } from '../../components/documents/SendSheet';
import { useDocumentActions } from '../../components/documents/useDocumentActions';
import { PageViewer } from '../../components/pages/PageViewer';
import { PreviewFallback } from '../../components/pages/PreviewFallback';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import { useDocumentPreview } from '../../features/documents/useDocumentPreview';
import { useDisclosure } from '../../hooks/useDisclosure';

const PreviewBanner = ({ preview, isOutdated }) => {
  if (isOutdated) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off"
        message="This preview may not show your latest changes."
      />
    );
  }
  const [warning] = preview?.warnings ?? [];
  return warning ? <Banner tone="warning" message={warning.message} /> : null;
};

const DocumentPreview = ({ document, signatureId }) => {
  const { preview, error, isOutdated, refetch } = useDocumentPreview(
    document,
    signatureId,
  );
  const { share } = useDocumentActions(document, signatureId);
  const sendSheet = useDisclosure();
  const isFinal = Boolean(document.finalizedAt);
  const finalSubtitle = signatureId ? 'Signed copy' : 'Preview';

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title={getDocumentTitle(document)}
          subtitle={isFinal ? finalSubtitle : 'Preview of the draft'}
        />
      }
      banner={<PreviewBanner preview={preview} isOutdated={isOutdated} />}
      bottomBar={
        isFinal && (
          <BottomBar>
            <Button
              variant="outline"
              icon={share.icon}
              title={share.label}
              onPress={share.onPress}
            />
            <Button icon="send" title="Send" onPress={sendSheet.open} />
          </BottomBar>
        )
      }
    >
      {preview ? (
        <PageViewer pages={preview.pages} />
      ) : (
        <PreviewFallback error={error} onRetry={refetch} />
      )}
      {sendSheet.visible && (
        <SendSheet document={document} onClose={sendSheet.close} />
      )}
    </Screen>
  );
};

export const DocumentPreviewScreen = ({ route }) => (
  <DocumentLoader documentId={route.params.documentId}>
    {document => (
      <DocumentPreview
        document={document}
        signatureId={route.params.signatureId}
      />
    )}
  </DocumentLoader>
);
