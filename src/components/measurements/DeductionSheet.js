import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { DEDUCTION_DIMENSIONS } from '../../features/measurements/deductions';
import { UNITS } from '../../features/measurements/units';
import { SegmentedControl } from '../common';
import { FormSheet, FormTextField } from '../forms';
import { DimensionField, DimensionFields } from './DimensionFields';

const FACTOR_LABELS = { width: 'Width', height: 'Height', depth: 'Depth' };
const EMPTY_DIMS = { width: '', height: '', depth: '', area: '', volume: '' };
const MAX_SIZE = 1e6;

/** Edits the deduction `row`, or a new one, by its sides or by its size in `unit`. */
export const DeductionSheet = ({ row, unit, onSave, onClose }) => {
  const { factorNames, sizeName } = DEDUCTION_DIMENSIONS[unit];
  const hasEntryModes = factorNames.length > 1;
  const [isBySize, setIsBySize] = useState(
    hasEntryModes && Boolean(row?.dims[sizeName]),
  );
  const form = useForm({
    defaultValues: {
      label: '',
      count: 1,
      ...row,
      dims: { ...EMPTY_DIMS, ...row?.dims },
    },
  });

  const saveRow = ({ label, dims, count }) => {
    const names = isBySize ? [sizeName] : factorNames;
    onSave({
      label: label.trim(),
      dims: Object.fromEntries(names.map(name => [name, dims[name]])),
      count,
    });
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title="Deduction"
      submitLabel={row ? 'Save deduction' : 'Add deduction'}
      onSubmit={saveRow}
      onClose={onClose}
    >
      {hasEntryModes && (
        <SegmentedControl
          label="Enter as"
          options={[
            { value: false, label: 'Sides' },
            { value: true, label: UNITS[unit].label },
          ]}
          value={isBySize}
          onChange={setIsBySize}
        />
      )}
      <DimensionFields key={String(isBySize)}>
        {isBySize ? (
          <DimensionField
            dimension={sizeName}
            label={UNITS[unit].label}
            suffix={UNITS[unit].symbol}
            max={MAX_SIZE}
          />
        ) : (
          factorNames.map(name => (
            <DimensionField
              key={name}
              dimension={name}
              label={FACTOR_LABELS[name]}
            />
          ))
        )}
      </DimensionFields>
      <FormTextField
        name="label"
        label="Name"
        placeholder="Fireplace, skylight, tiles"
      />
    </FormSheet>
  );
};
