import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import {
  BottomBar,
  Button,
  IconButton,
  Screen,
  TopBar,
} from '../../components/common';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { NewDocumentSheet } from '../../components/documents/NewDocumentSheet';
import { PositionList } from '../../components/positions/PositionList';
import { useCollapsedGroups } from '../../components/positions/useCollapsedGroups';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { useDialog } from '../../context/DialogContext';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { describeSample } from '../../components/samples/sampleRowProps';
import { sumLineNets } from '../../features/positions/lineNet';
import { buildOutline } from '../../features/positions/outline';
import {
  useIsCollectionLoading,
  useRecord,
} from '../../features/records/recordsHooks';
import {
  deleteSample,
  renameSample,
} from '../../features/samples/samplesThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';

const SampleActions = ({ sample }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm, prompt } = useDialog();
  const { showToast } = useToast();

  const promptForName = useAsyncAction(async () => {
    const name = await prompt({
      title: 'Rename sample',
      label: 'Name',
      initialValue: sample.name,
    });
    if (name !== null) {
      await dispatch(renameSample(sample.id, name));
    }
  });

  const confirmDeletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this sample?',
      message: 'Documents that started from it stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteSample(sample.id));
      navigation.goBack();
      showToast('Sample deleted');
    }
  });

  return (
    <>
      <IconButton icon="edit" label="Rename sample" onPress={promptForName} />
      <IconButton
        icon="delete-outline"
        label="Delete sample"
        onPress={confirmDeletion}
      />
    </>
  );
};

const LoadedSampleScreen = ({ sample }) => {
  const { formatMoney } = useFormat();
  const rows = useMemo(
    () => buildOutline(sample.positions),
    [sample.positions],
  );
  const collapsedGroups = useCollapsedGroups();
  const newDocument = useDisclosure();

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title={sample.name}
          subtitle={describeSample(sample)}
          actions={<SampleActions sample={sample} />}
        />
      }
      bottomBar={
        <BottomBar
          caption="Net, at the saved prices"
          figure={formatMoney(sumLineNets(sample.positions))}
        >
          <Button title="Use sample" onPress={newDocument.open} />
        </BottomBar>
      }
    >
      <PositionList
        rows={rows}
        collapsedGroups={collapsedGroups}
        header={<RejectionNotice recordId={sample.id} />}
      />
      <NewDocumentSheet
        visible={newDocument.visible}
        sample={sample}
        onClose={newDocument.close}
      />
    </Screen>
  );
};

export const SampleProjectScreen = ({ route }) => {
  const sample = useRecord('sampleProject', route.params.sampleId);
  const isLoading = useIsCollectionLoading('sampleProject');

  if (sample) {
    return <LoadedSampleScreen sample={sample} />;
  }
  return (
    <MissingRecordScreen
      title="Sample project"
      illustration="documents"
      isLoading={isLoading}
    />
  );
};
