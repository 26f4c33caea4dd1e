import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/spacing';
import {
  DOOR,
  WINDOW,
  addDeductionPreset,
} from '../../features/measurements/deductions';
import { UNITS } from '../../features/measurements/units';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ListCard, ListRow } from '../cards';
import { Button, IconButton, Row, SectionHeader, Text } from '../common';
import { DeductionSheet } from './DeductionSheet';
import {
  IgnoredOpeningSheet,
  useIgnoredOpeningDescription,
} from './IgnoredOpeningSheet';
import { useMeasurementFormat } from './useMeasurementFormat';

const PRESET_ICONS = new Map([
  [DOOR.label, 'door-front'],
  [WINDOW.label, 'window'],
]);
const NOT_DEDUCTED_BADGE = { label: 'Not deducted', tone: 'neutral' };

const AddButton = ({ title, onPress }) => (
  <Button
    title={title}
    label={`Deduct ${title.toLowerCase()}`}
    icon="add"
    variant="outline"
    size="small"
    style={styles.addButton}
    onPress={onPress}
  />
);

const DeductionRow = ({ label, calculated, unit, onPress, onRemove }) => {
  const { formatFormula, formatResult } = useMeasurementFormat();
  const title = label || 'Deduction';
  const isDeducted = Boolean(calculated) && !calculated.isIgnored;
  return (
    <ListRow
      icon={PRESET_ICONS.get(label) ?? 'crop-free'}
      tone={isDeducted ? 'warning' : 'neutral'}
      title={title}
      subtitle={
        calculated
          ? `${formatFormula(calculated.calculation)} ${calculated.dims.width ? 'm' : UNITS[unit].symbol}`
          : `Has no size in ${UNITS[unit].symbol}`
      }
      amount={
        isDeducted && `−${formatResult({ result: calculated.amount, unit })}`
      }
      badge={!isDeducted && NOT_DEDUCTED_BADGE}
      trailing={
        <IconButton
          icon="close"
          label={`Remove ${title}`}
          color="textSecondary"
          onPress={onRemove}
        />
      }
      onPress={onPress}
    />
  );
};

const IgnoredOpeningRule = () => {
  const description = useIgnoredOpeningDescription();
  const sheet = useDisclosure();
  return (
    <Row gap="sm">
      <Text variant="caption" color="textSecondary" style={styles.rule}>
        {description}
      </Text>
      <Button
        title="Change"
        label="Change which openings are deducted"
        variant="text"
        size="small"
        onPress={sheet.open}
      />
      {sheet.visible && <IgnoredOpeningSheet onClose={sheet.close} />}
    </Row>
  );
};

/** `calculatedRows` holds the result of `calculateDeduction` for each of `rows`. */
export const DeductionList = ({
  rows,
  calculatedRows,
  unit,
  isRoof,
  onChange,
}) => {
  // `rows.length` stands for a new row.
  const [editedIndex, setEditedIndex] = useState(null);

  const replaceRow = (index, ...replacements) =>
    onChange([
      ...rows.slice(0, index),
      ...replacements,
      ...rows.slice(index + 1),
    ]);

  return (
    <>
      <SectionHeader title="Deductions" />
      <Row wrap gap="sm">
        {(isRoof ? [WINDOW] : [DOOR, WINDOW]).map(
          preset =>
            unit !== 'm3' && (
              <AddButton
                key={preset.label}
                title={preset.label}
                onPress={() => onChange(addDeductionPreset(rows, preset))}
              />
            ),
        )}
        <AddButton title="Other" onPress={() => setEditedIndex(rows.length)} />
      </Row>
      {rows.length > 0 && (
        <ListCard>
          {rows.map((row, index) => (
            <DeductionRow
              key={index}
              label={row.label}
              calculated={calculatedRows[index]}
              unit={unit}
              onPress={() => setEditedIndex(index)}
              onRemove={() => replaceRow(index)}
            />
          ))}
        </ListCard>
      )}
      {rows.length > 0 && unit === 'm2' && <IgnoredOpeningRule />}
      {editedIndex !== null && (
        <DeductionSheet
          row={rows[editedIndex]}
          unit={unit}
          onSave={row => replaceRow(editedIndex, row)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  addButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  rule: { flex: 1 },
});
