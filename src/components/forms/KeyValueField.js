import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/spacing';
import { Button, IconButton, Row } from '../common';
import { FieldFrame } from './FieldFrame';
import { TextField } from './TextField';
import { useFieldFocus } from './useFieldFocus';

/** Edits `value`, an array of `{key, value}` rows. */
export const KeyValueField = ({
  ref,
  label,
  value: rows = [],
  onChange,
  error,
  hint,
  keyLabel = 'Name',
  valueLabel = 'Value',
  addLabel = 'Add row',
}) => {
  const { frameRef } = useFieldFocus(ref);
  const [addedIndex, setAddedIndex] = useState(null);

  const updateRow = (rowIndex, changes) =>
    onChange(
      rows.map((row, index) =>
        index === rowIndex ? { ...row, ...changes } : row,
      ),
    );

  const removeRow = rowIndex =>
    onChange(rows.filter((_, index) => index !== rowIndex));

  const addRow = () => {
    setAddedIndex(rows.length);
    onChange([...rows, { key: '', value: '' }]);
  };

  return (
    <FieldFrame ref={frameRef} label={label} error={error} hint={hint}>
      {rows.map((row, index) => (
        <Row key={index} gap="sm">
          <TextField
            hideLabel
            autoFocus={index === addedIndex}
            label={`${keyLabel} ${index + 1}`}
            placeholder={keyLabel}
            value={row.key}
            style={styles.input}
            onChange={key => updateRow(index, { key })}
          />
          <TextField
            hideLabel
            label={`${valueLabel} ${index + 1}`}
            placeholder={valueLabel}
            value={row.value}
            style={styles.input}
            onChange={value => updateRow(index, { value })}
          />
          <IconButton
            icon="close"
            label={`Remove ${row.key || `row ${index + 1}`}`}
            size={20}
            color="textSecondary"
            style={styles.removeButton}
            onPress={() => removeRow(index)}
          />
        </Row>
      ))}
      <Button
        title={addLabel}
        icon="add"
        variant="text"
        size="small"
        style={styles.addButton}
        onPress={addRow}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  input: { flex: 1 },
  removeButton: { marginHorizontal: -spacing.sm },
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});
