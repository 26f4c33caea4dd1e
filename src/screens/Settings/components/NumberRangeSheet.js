import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { AmountRow } from '../../../components/cards';
import {
  FieldRow,
  FormIntegerField,
  FormSheet,
  FormSwitchField,
  FormTextField,
} from '../../../components/forms';
import { NUMBER_PREFIX_MAX_LENGTH } from '../../../constants/limits';
import {
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../../features/documents/documentTypes';
import {
  findRepeatedNumber,
  formatNextNumber,
  hasSameFormat,
  MAX_NEXT_VALUE,
  MAX_WIDTH,
} from '../../../features/numberRanges/numberRangeRules';
import { useRecords } from '../../../features/records/recordsHooks';
import { saveRecord } from '../../../features/records/recordsThunks';
import { useToday } from '../../../hooks/useToday';
import { pickChangedFields } from '../../../utils/recordFields';

export const NumberRangeSheet = ({ range, onClose }) => {
  const { id, documentType, prefix, includesYear, width, nextValue } = range;
  const dispatch = useDispatch();
  const today = useToday();
  const documents = useRecords('document');
  const ranges = useRecords('numberRange');
  const form = useForm({
    defaultValues: { prefix, includesYear, width, nextValue },
  });

  const validatePrefix = (_prefix, values) => {
    const otherRange = ranges.find(
      other => other.id !== id && hasSameFormat(values, other),
    );
    return (
      !otherRange ||
      `${DOCUMENT_TYPES[otherRange.documentType].label} numbers already use this prefix.`
    );
  };

  const validateUniqueness = (_nextValue, values) => {
    const repeatedNumber = findRepeatedNumber(values, documents, today);
    return (
      !repeatedNumber || `${repeatedNumber} is already used. Start above it.`
    );
  };

  const saveRange = async values => {
    await dispatch(
      saveRecord({
        entityType: 'numberRange',
        id,
        changes: pickChangedFields(range, values),
      }),
    );
    onClose();
  };

  return (
    <FormSheet
      form={form}
      title={`${DOCUMENT_TYPES[documentType].label} numbers`}
      summary={
        <AmountRow
          strong
          label={`Next ${getTypeNoun(documentType)}`}
          amount={formatNextNumber(form.watch(), today)}
        />
      }
      onSubmit={saveRange}
      onClose={onClose}
    >
      <FormTextField
        name="prefix"
        rules={{ validate: validatePrefix }}
        label="Prefix"
        kind="code"
        maxLength={NUMBER_PREFIX_MAX_LENGTH}
      />
      <FieldRow>
        <FormIntegerField
          name="nextValue"
          label="Next number"
          min={1}
          max={MAX_NEXT_VALUE}
          required="Enter a number."
          rules={{ validate: validateUniqueness }}
        />
        <FormIntegerField
          name="width"
          label="Digits"
          min={1}
          max={MAX_WIDTH}
          required="Enter a number."
        />
      </FieldRow>
      <FormSwitchField name="includesYear" label="Include the year" />
    </FormSheet>
  );
};
