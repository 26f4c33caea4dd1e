import { useController } from 'react-hook-form';
import { ListCard, ListRow } from '../../../components/cards';
import {
  IconButton,
  Row,
  SectionHeader,
  Text,
} from '../../../components/common';
import { UNIT_MAX_LENGTH } from '../../../constants/limits';
import { useDialog } from '../../../context/DialogContext';

const MAX_UNIT_COUNT = 100;

const UnitFields = () => {
  const { prompt } = useDialog();
  const { field } = useController({ name: 'units' });
  const units = field.value;
  const setUnits = values => field.onChange([...new Set(values)]);

  const addUnit = async () => {
    const text = await prompt({
      title: 'New unit',
      label: 'Unit',
      placeholder: 'roll',
      maxLength: UNIT_MAX_LENGTH,
      confirmLabel: 'Add',
    });
    if (text?.trim()) {
      setUnits([...units, text.trim()]);
    }
  };

  const renderActions = (unit, index) => (
    <Row gap={0}>
      {index > 0 && (
        <IconButton
          icon="vertical-align-top"
          label={`Move ${unit} to the top`}
          onPress={() => setUnits([unit, ...units])}
        />
      )}
      <IconButton
        icon="close"
        label={`Remove ${unit}`}
        disabled={units.length === 1}
        onPress={() => setUnits(units.filter(other => other !== unit))}
      />
    </Row>
  );

  return (
    <>
      <Text color="textSecondary">
        These are offered for catalog items and document lines. Removing one
        doesn’t change where it’s already used.
      </Text>
      <SectionHeader
        title="Your units"
        actionLabel={units.length < MAX_UNIT_COUNT && 'Add unit'}
        onAction={addUnit}
      />
      <ListCard>
        {units.map((unit, index) => (
          <ListRow
            key={unit}
            dense
            title={unit}
            trailing={renderActions(unit, index)}
          />
        ))}
      </ListCard>
    </>
  );
};

export const unitsSection = {
  title: 'Units',
  icon: 'straighten',
  Fields: UnitFields,
  summarize: ({ units }) => units.join(', '),
  toFormValues: ({ units }) => ({ units }),
};
