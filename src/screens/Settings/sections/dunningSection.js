import { useFieldArray, useFormContext } from 'react-hook-form';
import { Card } from '../../../components/cards';
import { Button, SectionHeader, Stack, Text } from '../../../components/common';
import {
  FieldRow,
  FormIntegerField,
  FormMoneyField,
} from '../../../components/forms';
import {
  MAX_LEVEL_COUNT,
  MAX_LEVEL_DAYS,
  suggestNextLevel,
} from '../../../features/dunning/dunningRules';

const LevelCard = ({ index, onRemove }) => {
  const validateOrder = (days, { dunningLevels }) =>
    index === 0 ||
    days >= dunningLevels[index - 1].days ||
    `Can’t be earlier than reminder ${index}.`;

  return (
    <Card>
      <Stack gap="md" role="group" aria-label={`Reminder ${index + 1}`}>
        <SectionHeader
          title={`Reminder ${index + 1}`}
          actionLabel="Remove"
          onAction={onRemove}
        />
        <FieldRow>
          <FormIntegerField
            name={`dunningLevels.${index}.days`}
            label="After due date"
            suffix="days"
            min={0}
            max={MAX_LEVEL_DAYS}
            required="Enter the days."
            rules={{ validate: validateOrder }}
          />
          <FormMoneyField name={`dunningLevels.${index}.fee`} label="Fee" />
        </FieldRow>
      </Stack>
    </Card>
  );
};

const DunningFields = () => {
  const { getValues } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'dunningLevels' });
  const addLevel = () =>
    append(suggestNextLevel(getValues('dunningLevels').at(-1)));

  return (
    <>
      <Text color="textSecondary">
        Each reminder becomes possible after its days, and adds its fee without
        VAT. The last one can be repeated. Nothing is sent without you.
      </Text>
      {fields.map(({ id }, index) => (
        <LevelCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_LEVEL_COUNT && (
        <Button
          variant="outline"
          icon="add"
          title="Add a level"
          onPress={addLevel}
        />
      )}
    </>
  );
};

export const dunningSection = {
  title: 'Reminder levels',
  icon: 'notifications-active',
  Fields: DunningFields,
  summarize: ({ dunningLevels }) =>
    dunningLevels.length > 0
      ? `Dunning after ${dunningLevels.map(({ days }) => days).join(', ')} days`
      : 'Dunning is off',
  toFormValues: ({ dunningLevels }) => ({ dunningLevels }),
  toCompanyFields: ({ dunningLevels }) => ({
    dunningLevels: dunningLevels.map((level, index) => ({
      ...level,
      level: index + 1,
      fee: level.fee || '0',
    })),
  }),
};
