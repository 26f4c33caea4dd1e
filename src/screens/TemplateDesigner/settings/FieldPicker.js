import { useState } from 'react';
import { ChoiceChips } from '../../../components/common';
import { FormField, PickerField } from '../../../components/forms';
import { PickerSheet } from '../../../components/modals';
import { findField } from '../../../features/templates/templateFields';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { createSearchFilter } from '../../../utils/search';
import { joinDetails } from '../../../utils/text';

const ALL_GROUPS = 'All';

const filterFields = createSearchFilter(({ label, group, path }) => [
  label,
  group,
  path,
]);

const getRowProps = ({ sampleValue }) => ({
  subtitle: joinDetails(sampleValue.split('\n')) || 'Empty in the sample',
});

/** Lists `fields` by their labels, with sample values. `onChange` receives the path and the field. */
export const FieldPickerSheet = ({ fields, ...props }) => {
  const [group, setGroup] = useState(ALL_GROUPS);
  const groups = [ALL_GROUPS, ...new Set(fields.map(field => field.group))];

  return (
    <PickerSheet
      title="Choose a field"
      subtitle="Each one is shown with an example"
      searchPlaceholder="Search fields"
      header={
        <ChoiceChips
          label="Group"
          options={groups.map(label => ({ value: label, label }))}
          value={group}
          onChange={setGroup}
        />
      }
      options={fields.filter(
        field => group === ALL_GROUPS || field.group === group,
      )}
      getValue={field => field.path}
      getRowProps={getRowProps}
      filterOptions={filterFields}
      {...props}
    />
  );
};

const FieldSelect = ({ ref, label, fields, value, error, onChange }) => {
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        ref={ref}
        label={label}
        text={findField(fields, value)?.label ?? value}
        error={error}
        onPress={picker.open}
      />
      {picker.visible && (
        <FieldPickerSheet
          fields={fields}
          value={value}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
};

/** Binds the path of one of `fields` to the form. */
export const FormFieldSelect = props => (
  <FormField as={FieldSelect} required="Choose a field." {...props} />
);
