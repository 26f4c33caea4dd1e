import { useController } from 'react-hook-form';
import { ROLE_OPTIONS } from '../../features/contacts/contactRules';
import { NAME_MAX_LENGTH } from '../../constants/limits';
import { Chip, ChipRow } from '../common';
import { FormTextField } from '../forms';

const RoleChips = () => {
  const { field } = useController({ name: 'roles' });
  const toggleRole = role =>
    field.onChange(
      field.value.includes(role)
        ? field.value.filter(other => other !== role)
        : [...field.value, role],
    );

  return (
    <ChipRow wrap>
      {ROLE_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          role="checkbox"
          aria-checked={field.value.includes(value)}
          icon={field.value.includes(value) ? 'check' : undefined}
          label={label}
          selected={field.value.includes(value)}
          onPress={() => toggleRole(value)}
        />
      ))}
    </ChipRow>
  );
};

export const ContactBasicFields = () => (
  <>
    <FormTextField
      name="name"
      label="Name"
      kind="name"
      placeholder="Company or person"
      maxLength={NAME_MAX_LENGTH}
      required="Enter a name."
    />
    <RoleChips />
    <FormTextField name="phone" label="Phone" kind="phone" />
    <FormTextField name="email" label="E-mail" kind="email" />
  </>
);
