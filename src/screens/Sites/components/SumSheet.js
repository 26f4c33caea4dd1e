import { Button } from '../../../components/common';
import { AddToDocumentSheet } from '../../../components/measurements/AddToDocumentSheet';
import { MeasurementChecklist } from '../../../components/measurements/MeasurementChecklist';
import { ResultSummary } from '../../../components/measurements/ResultSummary';
import { useMeasurementFormat } from '../../../components/measurements/useMeasurementFormat';
import { useMeasurementSelection } from '../../../components/measurements/useMeasurementSelection';
import { Sheet } from '../../../components/modals';
import { useDisclosure } from '../../../hooks/useDisclosure';

export const SumSheet = ({ visible, site, onClose }) => {
  const { buildQuantity } = useMeasurementFormat();
  const selection = useMeasurementSelection(site.id);
  const documentSheet = useDisclosure();

  const chooseDocument = () => {
    onClose();
    documentSheet.open();
  };

  return (
    <>
      <Sheet
        visible={visible}
        title="Add up"
        subtitle={site.name}
        footer={
          <>
            <ResultSummary {...selection.summary} />
            <Button
              title="Use as quantity"
              disabled={!selection.total}
              onPress={chooseDocument}
            />
          </>
        }
        onClose={onClose}
      >
        <MeasurementChecklist selection={selection} />
      </Sheet>
      {selection.total && (
        <AddToDocumentSheet
          visible={documentSheet.visible}
          quantity={buildQuantity(selection.selected)}
          site={site}
          onClose={documentSheet.close}
        />
      )}
    </>
  );
};
