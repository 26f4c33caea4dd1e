import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips, IconButton, Row, Text } from '../../../components/common';
import { FieldRow, FormDateField, FormSheet } from '../../../components/forms';
import { sizes, spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import {
  buildPeriod,
  findPeriodUnit,
  formatPeriod,
  getNextPeriod,
  getPreviousPeriod,
} from '../../../features/accounting/periods';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useToday } from '../../../hooks/useToday';
import { isValidDate } from '../../../utils/dates';

const CUSTOM = 'custom';
const UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: CUSTOM, label: 'Dates' },
];

const CustomPeriodSheet = ({ period, onChange, onClose }) => {
  const form = useForm({ defaultValues: period });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  const applyPeriod = values => {
    onChange(values);
    onClose();
  };
  return (
    <FormSheet
      form={form}
      title="Period"
      submitLabel="Use these dates"
      onSubmit={applyPeriod}
      onClose={onClose}
    >
      <FieldRow>
        <FormDateField name="startDate" label="From" required="Enter a date." />
        <FormDateField
          name="endDate"
          label="To"
          required="Enter a date."
          minDate={isValidDate(startDate) ? startDate : undefined}
        />
      </FieldRow>
    </FormSheet>
  );
};

export const PeriodPicker = ({ period, onChange }) => {
  const format = useFormat();
  const today = useToday();
  const customSheet = useDisclosure();
  const unit = findPeriodUnit(period);

  const selectUnit = selectedUnit => {
    if (selectedUnit === CUSTOM) {
      customSheet.open();
    } else {
      const date = period.endDate < today ? period.endDate : today;
      onChange(buildPeriod(selectedUnit, date));
    }
  };

  return (
    <View>
      <ChoiceChips
        label="Period"
        options={UNIT_OPTIONS}
        value={unit ?? CUSTOM}
        onChange={selectUnit}
      />
      <Row gap="xs" style={styles.stepper}>
        <Text variant="section" aria-live="polite" style={styles.title}>
          {formatPeriod(period, format)}
        </Text>
        {Boolean(unit) && (
          <>
            <IconButton
              icon="chevron-left"
              label={`Previous ${unit}`}
              onPress={() => onChange(getPreviousPeriod(period))}
            />
            <IconButton
              icon="chevron-right"
              label={`Next ${unit}`}
              onPress={() => onChange(getNextPeriod(period))}
            />
          </>
        )}
      </Row>
      {customSheet.visible && (
        <CustomPeriodSheet
          period={period}
          onChange={onChange}
          onClose={customSheet.close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  title: { flex: 1 },
});
