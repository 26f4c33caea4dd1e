import { BillOfMaterialsScreen } from '../../screens/BillOfMaterials/BillOfMaterialsScreen';
import { DocumentPreviewScreen } from '../../screens/DocumentPreview/DocumentPreviewScreen';
import { DocumentScreen } from '../../screens/Documents/DocumentScreen';
import { PartialConversionScreen } from '../../screens/PartialConversion/PartialConversionScreen';
import { SignatureScreen } from '../../screens/Signature/SignatureScreen';

export const documentRoutes = {
  BillOfMaterials: BillOfMaterialsScreen,
  Document: DocumentScreen,
  DocumentPreview: DocumentPreviewScreen,
  PartialConversion: PartialConversionScreen,
  Signature: SignatureScreen,
};
