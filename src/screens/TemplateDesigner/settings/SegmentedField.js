import { SegmentedControl } from '../../../components/common';
import { FieldFrame, FormField } from '../../../components/forms';

export const toOptions = labels =>
  Object.entries(labels).map(([value, label]) => ({ value, label }));

const SegmentedField = ({ label, labels, value, onChange }) => {
  const options = toOptions(labels);
  return (
    <FieldFrame label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={value || options[0].value}
        onChange={onChange}
      />
    </FieldFrame>
  );
};

/** Chooses a key of `labels`. An empty value shows as the first one. */
export const FormSegmentedField = props => (
  <FormField as={SegmentedField} {...props} />
);
