import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AccountField } from '../../../components/accounting/AccountField';
import { Card } from '../../../components/cards';
import { Button, Row, Stack, Text } from '../../../components/common';
import { VatRateField } from '../../../components/company/VatRateField';
import { FieldRow, FormField, FormMoneyField } from '../../../components/forms';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import {
  fromBillLineInput,
  isVatPlausible,
} from '../../../features/bills/billLines';
import { useDisclosure } from '../../../hooks/useDisclosure';

const ACCOUNT_TYPES = ['expense', 'asset'];
const MAX_LINE_COUNT = 100;

/** Shows net and VAT, and takes the VAT of the receipt where the supplier rounded differently. */
const VatSummary = ({ name, isReverseCharge }) => {
  const { formatMoney } = useFormat();
  const input = useWatch({ name });
  const statedVatField = useDisclosure(input.statedVat !== '');
  const { net, vat } = fromBillLineInput(input, isReverseCharge);

  const validateVat = statedVat =>
    statedVat === '' ||
    isVatPlausible({ ...input, statedVat }, isReverseCharge) ||
    'This VAT doesn’t match the amount and the rate.';

  if (Number(input.vatRate) === 0) {
    return null;
  }
  return (
    <>
      {statedVatField.visible && (
        <FormMoneyField
          name={`${name}.statedVat`}
          label="VAT on the receipt"
          rules={{ validate: validateVat }}
        />
      )}
      <Row gap="sm" style={!statedVatField.visible && styles.compactRow}>
        <Text variant="caption" color="textSecondary" style={styles.summary}>
          {formatMoney(net)} net · {formatMoney(vat)} VAT
        </Text>
        {!statedVatField.visible && (
          <Button
            title="Adjust VAT"
            variant="text"
            size="small"
            onPress={statedVatField.open}
          />
        )}
      </Row>
    </>
  );
};

const LineCard = ({ name, hasVat, onRemove }) => {
  const [isReverseCharge, isOpeningBalance] = useWatch({
    name: ['isReverseCharge', 'isOpeningBalance'],
  });
  return (
    <Card>
      <Stack>
        <FieldRow>
          <FormMoneyField
            name={`${name}.amount`}
            label={hasVat && !isReverseCharge ? 'Amount incl. VAT' : 'Amount'}
            required="Enter the amount."
            positive
          />
          {hasVat && <VatRateField name={`${name}.vatRate`} />}
        </FieldRow>
        {hasVat && <VatSummary name={name} isReverseCharge={isReverseCharge} />}
        {!isOpeningBalance && (
          <FormField
            as={AccountField}
            name={`${name}.accountId`}
            types={ACCOUNT_TYPES}
            required="Choose an account."
          />
        )}
        {onRemove && (
          <Button
            title="Remove this amount"
            variant="dangerText"
            size="small"
            onPress={onRemove}
          />
        )}
      </Stack>
    </Card>
  );
};

export const BillLineFields = ({ hasVat, canSplit }) => {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'lines' });

  const addLine = () =>
    append({ ...getValues('lines.0'), amount: '', statedVat: '' });

  return (
    <>
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          name={`lines.${index}`}
          hasVat={hasVat}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {canSplit && fields.length < MAX_LINE_COUNT && (
        <Button
          title="Add another rate or account"
          icon="add"
          variant="text"
          size="small"
          onPress={addLine}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  compactRow: { marginVertical: -spacing.sm },
  summary: { flex: 1 },
});
