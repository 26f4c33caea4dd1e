import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { Notice, Text } from '../../components/common';
import { VatRateField } from '../../components/company/VatRateField';
import { ContactField } from '../../components/contacts/ContactField';
import {
  FieldRow,
  FormDateField,
  FormField,
  FormMoneyField,
  FormScreen,
  FormTextField,
} from '../../components/forms';
import { useToast } from '../../context/ToastContext';
import { useCompany } from '../../features/company/companyHooks';
import { getDefaultVatRate } from '../../features/documents/documentBuilders';
import { useCreateOpeningReceivableMutation } from '../../features/payments/paymentsApi';
import { useIsOnline } from '../../features/sync/syncHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { useToday } from '../../hooks/useToday';
import { createId } from '../../utils/ids';

const NUMBER_MAX_LENGTH = 40;

export const OpeningReceivableScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const company = useCompany();
  const isOnline = useIsOnline();
  const today = useToday();
  const [createOpeningReceivable] = useCreateOpeningReceivableMutation();
  // A retry reuses the ID, so that the invoice posts once.
  const [id] = useState(createId);
  const form = useForm({
    defaultValues: {
      contactId: null,
      number: '',
      date: null,
      dueDate: null,
      amount: '',
      vatRate:
        company.taxTreatment === 'standard' ? getDefaultVatRate(company) : '0',
    },
  });

  const saveInvoice = async values => {
    // The customer may have been created in this form, and must reach the server first.
    await dispatch(synchronize());
    await createOpeningReceivable({ id, ...values }).unwrap();
    await dispatch(synchronize());
    showToast('Added to your open items');
    navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      title="Older invoice"
      submitLabel="Add to open items"
      onSubmit={saveInvoice}
    >
      {!isOnline && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message="You’re offline. Adding an older invoice needs a connection."
        />
      )}
      <Text color="textSecondary">
        Carry over an unpaid invoice that you wrote before using Corbel. It
        doesn’t count as new revenue.
      </Text>
      <FormField
        as={ContactField}
        name="contactId"
        label="Customer"
        required="Choose the customer."
      />
      <FormTextField
        name="number"
        label="Invoice number"
        kind="code"
        maxLength={NUMBER_MAX_LENGTH}
        required="Enter the invoice’s number."
      />
      <FieldRow>
        <FormDateField
          name="date"
          label="Invoice date"
          maxDate={today}
          required="Enter the date."
        />
        <FormDateField
          name="dueDate"
          label="Due on"
          minDate={form.watch('date')}
          hint="Empty: your usual term."
        />
      </FieldRow>
      <FieldRow>
        <FormMoneyField
          name="amount"
          label="Still owed"
          positive
          required="Enter the amount."
        />
        <VatRateField name="vatRate" label="Includes VAT of" />
      </FieldRow>
    </FormScreen>
  );
};
