import { MeasurementQuantitySheet } from '../../../components/measurements/MeasurementQuantitySheet';

/** Measures first, then asks what the quantity is for. */
export const MeasurementSourceSheet = ({ editor, parentId, onClose }) => (
  <MeasurementQuantitySheet
    visible
    siteId={editor.document.siteId}
    onUse={measurement =>
      editor.openSheet('lineSource', { parentId, measurement })
    }
    onClose={onClose}
  />
);
