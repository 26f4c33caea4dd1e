import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { selectUsedValues } from '../../features/time/timeSelectors';
import { Chip, ChipRow, Stack } from '../common';
import { FormField, FormSwitchField, FormTextField } from '../forms';
import { SiteField } from '../sites/SiteField';

const MAX_SUGGESTION_COUNT = 8;

/** A text field with the most recently used values of the time entry field `name` as chips. */
const SuggestingField = ({ name, ...props }) => {
  const { setValue } = useFormContext();
  const value = useWatch({ name });
  const usedValues = useSelector(state => selectUsedValues(state, name));
  return (
    <Stack gap="xs">
      <FormTextField name={name} {...props} />
      {usedValues.length > 0 && (
        <ChipRow>
          {usedValues.slice(0, MAX_SUGGESTION_COUNT).map(usedValue => (
            <Chip
              key={usedValue}
              label={usedValue}
              selected={usedValue === value}
              onPress={() =>
                setValue(name, usedValue, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
};

export const WorkDetailFields = () => (
  <>
    <FormField as={SiteField} name="siteId" />
    <SuggestingField name="activity" label="Activity" />
    <SuggestingField name="worker" label="Worker" autoCapitalize="words" />
    <FormSwitchField
      name="isNonBillable"
      label="Not billable"
      hint="For fixed-price jobs and your own workshop."
    />
  </>
);
