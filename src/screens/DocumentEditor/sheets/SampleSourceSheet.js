import { SamplePickerSheet } from '../../../components/samples/SamplePickerSheet';
import { useSamplePositions } from '../../../components/samples/useSamplePositions';
import { buildEndDestination } from '../../../features/positions/placement';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export const SampleSourceSheet = ({ editor, parentId, onClose }) => {
  const loadSamplePositions = useSamplePositions();
  const insertSample = useAsyncAction(async sample =>
    editor.insertTree(
      await loadSamplePositions(sample, editor.document.contactId),
      buildEndDestination(parentId),
    ),
  );
  return <SamplePickerSheet onSelect={insertSample} onClose={onClose} />;
};
