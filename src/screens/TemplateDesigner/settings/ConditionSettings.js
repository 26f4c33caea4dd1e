import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Row } from '../../../components/common';
import {
  FormDateField,
  FormDecimalField,
  FormMoneyField,
  FormSelectField,
  FormTextField,
} from '../../../components/forms';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import { readCondition } from '../../../features/templates/blockFormValues';
import {
  buildInitialRule,
  buildRule,
  getOperatorLabels,
  requiresValue,
  serializeCondition,
} from '../../../features/templates/conditionRules';
import { findField } from '../../../features/templates/templateFields';
import { ExpressionEditor } from './ExpressionEditor';
import { FormFieldSelect } from './FieldPicker';
import { FormSegmentedField, toOptions } from './SegmentedField';
import { TokenTextField } from './TokenTextField';

// Together these keep the expression within the API's 1,000 characters.
const MAX_RULE_COUNT = 5;
const MAX_VALUE_LENGTH = 80;

const CONNECTIVE_LABELS = { and: 'All rules apply', or: 'Any rule applies' };

const ValueField = ({ kind, name }) => {
  const props = { name, label: 'Value', required: 'Enter a value.' };
  switch (kind) {
    case 'text':
      return <FormTextField maxLength={MAX_VALUE_LENGTH} {...props} />;
    case 'date':
      return <FormDateField {...props} />;
    case 'money':
      return <FormMoneyField allowNegative {...props} />;
    default:
      return <FormDecimalField allowNegative {...props} />;
  }
};

const RuleFields = ({ name, field, fields, onChangeField, onRemove }) => {
  const operator = useWatch({ name: `${name}.operator` });
  return (
    <View style={styles.rule}>
      <FormFieldSelect
        name={`${name}.path`}
        label="Print if"
        fields={fields}
        onChange={(_path, nextField) => onChangeField(nextField)}
      />
      <FormSelectField
        name={`${name}.operator`}
        label="Comparison"
        options={toOptions(getOperatorLabels(field))}
      />
      {requiresValue(operator) && (
        <ValueField kind={field.kind} name={`${name}.value`} />
      )}
      {onRemove && (
        <Button
          variant="dangerText"
          size="small"
          title="Remove this rule"
          onPress={onRemove}
        />
      )}
    </View>
  );
};

const RuleList = ({ fields }) => {
  const {
    fields: rules,
    append,
    update,
    remove,
  } = useFieldArray({ name: 'builder.rules' });
  return (
    <>
      {rules.map((rule, index) => (
        <RuleFields
          key={rule.id}
          name={`builder.rules.${index}`}
          field={findField(fields, rule.path)}
          fields={fields}
          onChangeField={field =>
            field.path !== rule.path && update(index, buildRule(field))
          }
          onRemove={rules.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {rules.length > 1 && (
        <FormSegmentedField
          name="builder.connective"
          label="Print when"
          labels={CONNECTIVE_LABELS}
        />
      )}
      {rules.length < MAX_RULE_COUNT && (
        <Row>
          <Button
            variant="text"
            size="small"
            icon="add"
            title="Add another rule"
            onPress={() =>
              append(buildInitialRule(fields), { shouldFocus: false })
            }
          />
        </Row>
      )}
    </>
  );
};

export const ConditionSettings = ({ block, fields }) => (
  <>
    <ExpressionEditor
      fields={fields}
      example="grossTotal > 1000 and not isDraft"
      parse={readCondition}
      serialize={serializeCondition}
    >
      <RuleList fields={fields} />
    </ExpressionEditor>
    {!block.blocks?.length && (
      <TokenTextField
        name="text"
        label="Text to print"
        hint="Afterwards you can add any other block, and what to print otherwise."
        fields={fields}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  rule: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.background,
  },
});
