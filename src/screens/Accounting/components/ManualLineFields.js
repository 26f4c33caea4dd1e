import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AccountField } from '../../../components/accounting/AccountField';
import { Card } from '../../../components/cards';
import {
  Button,
  IconButton,
  Row,
  SegmentedControl,
  Stack,
} from '../../../components/common';
import { FieldRow, FormField, FormMoneyField } from '../../../components/forms';
import { buildBalancingInput } from '../../../features/accounting/journalRules';

const MIN_LINE_COUNT = 2;
const SIDE_OPTIONS = [
  { value: 'debit', label: 'Debit' },
  { value: 'credit', label: 'Credit' },
];

const LineCard = ({ index, onAmountChange, onRemove }) => {
  const name = `lines.${index}`;
  const { field: side } = useController({ name: `${name}.side` });
  return (
    <Card>
      <Stack>
        <Row gap="sm">
          <View style={styles.side}>
            <SegmentedControl
              label={`Side of line ${index + 1}`}
              options={SIDE_OPTIONS}
              value={side.value}
              onChange={side.onChange}
            />
          </View>
          {onRemove && (
            <IconButton
              icon="close"
              label={`Remove line ${index + 1}`}
              onPress={onRemove}
            />
          )}
        </Row>
        <FieldRow>
          <FormField
            as={AccountField}
            name={`${name}.accountId`}
            required="Choose an account."
          />
          <FormMoneyField
            name={`${name}.amount`}
            label="Amount"
            required="Enter the amount."
            positive
            onChange={onAmountChange}
          />
        </FieldRow>
      </Stack>
    </Card>
  );
};

export const ManualLineFields = () => {
  const { getValues, setValue } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'lines' });
  const isPair = fields.length === MIN_LINE_COUNT;

  const copyToSecondLine = amount => setValue('lines.1.amount', amount);

  return (
    <>
      {fields.map((field, index) => (
        <LineCard
          key={field.id}
          index={index}
          onAmountChange={isPair && index === 0 ? copyToSecondLine : undefined}
          onRemove={isPair ? undefined : () => remove(index)}
        />
      ))}
      <Button
        title="Add line"
        icon="add"
        variant="text"
        onPress={() =>
          append(buildBalancingInput(getValues('lines')), {
            shouldFocus: false,
          })
        }
      />
    </>
  );
};

const styles = StyleSheet.create({ side: { flex: 1 } });
