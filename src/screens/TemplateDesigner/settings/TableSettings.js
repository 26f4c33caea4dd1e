import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, SectionHeader } from '../../../components/common';
import {
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../../../components/forms';
import { PickerSheet } from '../../../components/modals';
import {
  TABLE_COLUMN_LABELS,
  TABLE_SOURCE_LABELS,
} from '../../../features/templates/blockTypes';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { toOptions } from './SegmentedField';

const MAX_HEADING_LENGTH = 60;

const ColumnFields = () => {
  const {
    fields: columns,
    append,
    remove,
    move,
  } = useFieldArray({ name: 'columns' });
  const picker = useDisclosure();
  const unusedOptions = toOptions(TABLE_COLUMN_LABELS).filter(
    ({ value }) => !columns.some(({ key }) => key === value),
  );

  const renderColumn = (column, index) => {
    const label = TABLE_COLUMN_LABELS[column.key];
    return (
      <FormTextField
        key={column.id}
        name={`columns.${index}.label`}
        label={label}
        placeholder="Standard"
        maxLength={MAX_HEADING_LENGTH}
        trailing={
          <View style={styles.actions}>
            <IconButton
              icon="arrow-upward"
              label={`Move ${label} up`}
              size={20}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon="arrow-downward"
              label={`Move ${label} down`}
              size={20}
              disabled={index === columns.length - 1}
              onPress={() => move(index, index + 1)}
            />
            <IconButton
              icon="close"
              label={`Remove ${label}`}
              size={20}
              disabled={columns.length === 1}
              onPress={() => remove(index)}
            />
          </View>
        }
      />
    );
  };

  return (
    <>
      <SectionHeader title="Columns, from left to right" />
      {columns.map(renderColumn)}
      {unusedOptions.length > 0 && (
        <Button
          variant="outline"
          size="small"
          icon="add"
          title="Add column"
          onPress={picker.open}
        />
      )}
      <PickerSheet
        visible={picker.visible}
        title="Add column"
        options={unusedOptions}
        onChange={key => append({ key, label: '' }, { shouldFocus: false })}
        onClose={picker.close}
      />
    </>
  );
};

export const TableSettings = () => {
  const source = useWatch({ name: 'source' });
  return (
    <>
      {source !== 'report' && (
        <FormSelectField
          name="source"
          label="Table of"
          options={toOptions(TABLE_SOURCE_LABELS)}
        />
      )}
      {source === 'positions' && (
        <>
          <FormSwitchField
            name="hasGroupTotals"
            label="Group totals"
            hint="Prints the sum of each title, lot and trade."
          />
          <ColumnFields />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
