import { DocumentLoader } from '../../components/documents/DocumentLoader';
import { isEditable } from '../../features/documents/documentStatus';
import { DocumentDetailScreen } from '../DocumentDetail/DocumentDetailScreen';
import { DocumentEditorScreen } from '../DocumentEditor/DocumentEditorScreen';

export const DocumentScreen = ({ route }) => (
  <DocumentLoader
    key={route.params.documentId}
    documentId={route.params.documentId}
  >
    {document =>
      isEditable(document) ? (
        <DocumentEditorScreen document={document} />
      ) : (
        <DocumentDetailScreen document={document} />
      )
    }
  </DocumentLoader>
);
