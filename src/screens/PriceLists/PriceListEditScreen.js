import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../components/common';
import { FormScreen, FormTextField } from '../../components/forms';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { NAME_MAX_LENGTH } from '../../constants/limits';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { mergeChanges } from '../../features/outbox/conflicts';
import { useRecord } from '../../features/records/recordsHooks';
import { deleteRecord, saveRecord } from '../../features/records/recordsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createId } from '../../utils/ids';
import { pickChangedFields, trimFields } from '../../utils/recordFields';
import { PriceEntryList } from './components/PriceEntryList';
import { PriceListContactsField } from './components/PriceListContactsField';

const toFormValues = ({ name = '', contactIds = [], entries = [] } = {}) => ({
  name,
  contactIds,
  entries,
});

export const PriceListEditScreen = ({ navigation, route }) => {
  const { priceListId } = route.params ?? {};
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const priceList = useRecord('priceList', priceListId);
  const [id] = useState(() => priceListId ?? createId());
  const [defaultValues] = useState(() => toFormValues(priceList));
  const form = useForm({ defaultValues });

  const savePriceList = async values => {
    const fields = trimFields(values);
    const edit = {
      entityType: 'priceList',
      base: defaultValues,
      changes: pickChangedFields(defaultValues, fields),
    };
    // Keeps the entries that another device changed while the form was open.
    const changes = priceList ? mergeChanges(edit, priceList) : fields;
    await dispatch(saveRecord({ entityType: 'priceList', id, changes }));
    showToast('Price list saved');
    navigation.goBack();
  };

  const deletePriceList = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete “${priceList.name}”?`,
      message:
        'Its prices will no longer apply. Existing documents stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      // Releases the unsaved-changes guard.
      form.reset();
      await dispatch(deleteRecord({ entityType: 'priceList', id }));
      showToast('Price list deleted');
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      form={form}
      title={priceListId ? 'Edit price list' : 'New price list'}
      scroll={false}
      onSubmit={savePriceList}
      actions={
        priceList && (
          <IconButton
            icon="delete-outline"
            label="Delete"
            onPress={deletePriceList}
          />
        )
      }
    >
      <PriceEntryList
        header={
          <>
            <RejectionNotice recordId={id} />
            <FormTextField
              name="name"
              label="Name"
              maxLength={NAME_MAX_LENGTH}
              required="Enter a name."
            />
            <PriceListContactsField priceListId={id} />
          </>
        }
      />
    </FormScreen>
  );
};
