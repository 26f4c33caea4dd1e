import { DocumentPreviewScreen } from '../../screens/DocumentPreview/DocumentPreviewScreen';
import { DocumentScreen } from '../../screens/Documents/DocumentScreen';

export const documentRoutes = {
  Document: DocumentScreen,
  DocumentPreview: DocumentPreviewScreen,
};
