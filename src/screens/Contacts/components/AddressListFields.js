import { Controller, useFieldArray } from 'react-hook-form';
import { Card } from '../../../components/cards';
import {
  Button,
  SectionHeader,
  SegmentedControl,
  Stack,
} from '../../../components/common';
import { AddressFields } from '../../../components/company/AddressFields';
import { buildAddress } from '../../../components/contacts/contactFormValues';
import { useCompany } from '../../../features/company/companyHooks';
import { ADDRESS_TYPE_OPTIONS } from '../../../features/contacts/contactRules';
import { AddEntryButton } from './AddEntryButton';

const renderTypeControl = ({ field }) => (
  <SegmentedControl
    options={ADDRESS_TYPE_OPTIONS}
    value={field.value}
    onChange={field.onChange}
  />
);

export const AddressListFields = () => {
  const { country = '' } = useCompany().address;
  const { fields, append, remove } = useFieldArray({ name: 'addresses' });

  return (
    <>
      <SectionHeader title="Addresses" />
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Stack gap="md">
            <Controller
              name={`addresses.${index}.type`}
              render={renderTypeControl}
            />
            <AddressFields name={`addresses.${index}`} />
            {fields.length > 1 && (
              <Button
                title="Remove address"
                variant="dangerText"
                size="small"
                onPress={() => remove(index)}
              />
            )}
          </Stack>
        </Card>
      ))}
      <AddEntryButton
        title="Add address"
        onPress={() => append(buildAddress({ type: 'delivery', country }))}
      />
    </>
  );
};
