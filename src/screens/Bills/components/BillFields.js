import { useController, useFormContext, useWatch } from 'react-hook-form';
import {
  ChoiceChips,
  CollapsibleSection,
  Notice,
} from '../../../components/common';
import { ContactField } from '../../../components/contacts/ContactField';
import {
  FieldFrame,
  FieldRow,
  FormDateField,
  FormField,
  FormSwitchField,
  FormTextField,
} from '../../../components/forms';
import { ImageField } from '../../../components/media/ImageField';
import { SiteField } from '../../../components/sites/SiteField';
import { NAME_MAX_LENGTH } from '../../../constants/limits';
import { useFormat } from '../../../context/FormatContext';
import { useFirstOpenDate } from '../../../features/accounting/accountingHooks';
import {
  getDefaultVatRate,
  isVatDeductible,
  NOT_PAID,
} from '../../../features/bills/billFormValues';
import {
  findPossibleDuplicate,
  findUsualAccountId,
  PAYMENT_METHOD_OPTIONS,
} from '../../../features/bills/billRules';
import { useCompany } from '../../../features/company/companyHooks';
import { useRecords } from '../../../features/records/recordsHooks';
import { isValidDate } from '../../../utils/dates';
import { BillLineFields } from './BillLineFields';

const MAX_RECEIPT_COUNT = 10;
const PAID_OPTIONS = [
  { value: NOT_PAID, label: 'Not yet' },
  ...PAYMENT_METHOD_OPTIONS,
];

const DuplicateNotice = ({ bills }) => {
  const { formatDate, formatMoney } = useFormat();
  const [contactId, reference, purchaseOrderId] = useWatch({
    name: ['contactId', 'reference', 'purchaseOrderId'],
  });
  const bill = findPossibleDuplicate(bills, {
    contactId,
    reference,
    purchaseOrderId,
  });
  return bill ? (
    <Notice
      tone="warning"
      title="Already entered?"
      message={`There’s a bill of ${formatMoney(bill.grossTotal)} from ${formatDate(bill.date)} with the same number or order.`}
    />
  ) : null;
};

const LockedDateNotice = () => {
  const { formatDate } = useFormat();
  const firstOpenDate = useFirstOpenDate();
  const date = useWatch({ name: 'date' });
  return isValidDate(date) && date < firstOpenDate ? (
    <Notice
      icon="lock"
      message={`Your books are locked for this date, so this is booked on ${formatDate(firstOpenDate)}.`}
    />
  ) : null;
};

/** `bill` is undefined for a new one. */
export const BillFields = ({ bill }) => {
  const company = useCompany();
  const bills = useRecords('bill');
  const { getValues, setValue } = useFormContext();
  const { field: paymentMethod } = useController({ name: 'paymentMethod' });
  const isOpeningBalance = getValues('isOpeningBalance');
  const [isReverseCharge, lines] = useWatch({
    name: ['isReverseCharge', 'lines'],
  });
  const isDeductible = isVatDeductible(company, isOpeningBalance);
  const hasVat =
    isDeductible ||
    isReverseCharge ||
    lines.some(line => Number(line.vatRate) > 0);

  // Without the right to deduct VAT, only a reverse-charge bill has a rate.
  const resetVatRates = hasRate =>
    lines.forEach((_line, index) => {
      setValue(`lines.${index}.vatRate`, getDefaultVatRate(company, hasRate));
      setValue(`lines.${index}.statedVat`, '');
    });

  const suggestAccount = contactId => {
    if (!getValues('lines.0.accountId') && !isOpeningBalance) {
      setValue('lines.0.accountId', findUsualAccountId(bills, contactId));
    }
  };

  return (
    <>
      <FormField
        as={ImageField}
        name="receiptUrls"
        label="Receipt"
        maxCount={MAX_RECEIPT_COUNT}
      />
      <FormTextField
        name="description"
        label="Description"
        placeholder="Paint and primer"
        maxLength={NAME_MAX_LENGTH}
        required="Say what this was for."
      />
      <FormField
        as={ContactField}
        name="contactId"
        label="Supplier"
        role="supplier"
        placeholder="No supplier"
        clearLabel="No supplier"
        onChange={suggestAccount}
      />
      <BillLineFields hasVat={hasVat} canSplit={!isOpeningBalance} />
      <FieldRow>
        <FormDateField name="date" label="Date" required="Enter a date." />
        <FormTextField name="reference" label="Bill number" kind="code" />
      </FieldRow>
      <LockedDateNotice />
      {!bill && <DuplicateNotice bills={bills} />}
      {!bill && !isOpeningBalance && (
        <FieldFrame label="Paid">
          <ChoiceChips
            wrap
            label="Paid"
            options={PAID_OPTIONS}
            value={paymentMethod.value}
            onChange={paymentMethod.onChange}
          />
        </FieldFrame>
      )}
      {paymentMethod.value === NOT_PAID && (
        <FormDateField name="dueDate" label="Due on" />
      )}
      {!isOpeningBalance && <FormField as={SiteField} name="siteId" />}
      <CollapsibleSection
        title="Special cases"
        summary={
          isOpeningBalance
            ? 'Supplier’s credit'
            : 'Supplier’s credit, reverse charge'
        }
        initiallyExpanded={
          getValues('isReverseCharge') || getValues('isCredit')
        }
      >
        <FormSwitchField
          name="isCredit"
          label="Supplier’s credit"
          hint="For returned goods or a rebate. It lowers your costs."
        />
        {!isOpeningBalance && (
          <FormSwitchField
            name="isReverseCharge"
            label="Reverse charge"
            hint={
              isDeductible
                ? 'A subcontractor charged no VAT. You owe it and deduct it in the same return.'
                : 'A subcontractor charged no VAT. You owe it to the tax office, and it adds to your costs.'
            }
            onChange={isDeductible ? undefined : resetVatRates}
          />
        )}
      </CollapsibleSection>
    </>
  );
};
