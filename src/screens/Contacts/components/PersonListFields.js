import { useFieldArray } from 'react-hook-form';
import { Card } from '../../../components/cards';
import { Button, SectionHeader, Stack } from '../../../components/common';
import { buildPerson } from '../../../components/contacts/contactFormValues';
import { FormTextField } from '../../../components/forms';
import { AddEntryButton } from './AddEntryButton';

export const PersonListFields = () => {
  const { fields, append, remove } = useFieldArray({ name: 'persons' });

  return (
    <>
      <SectionHeader title="People" />
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Stack gap="md">
            <FormTextField
              name={`persons.${index}.name`}
              label="Person’s name"
              kind="name"
            />
            <FormTextField
              name={`persons.${index}.phone`}
              label="Person’s phone"
              kind="phone"
            />
            <FormTextField
              name={`persons.${index}.email`}
              label="Person’s e-mail"
              kind="email"
            />
            <Button
              title="Remove person"
              variant="dangerText"
              size="small"
              onPress={() => remove(index)}
            />
          </Stack>
        </Card>
      ))}
      <AddEntryButton
        title="Add person"
        onPress={() => append(buildPerson())}
      />
    </>
  );
};
