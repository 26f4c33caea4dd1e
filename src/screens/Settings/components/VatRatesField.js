import { useController, useForm } from 'react-hook-form';
import { ListCard, ListRow } from '../../../components/cards';
import {
  Button,
  IconButton,
  Row,
  SectionHeader,
} from '../../../components/common';
import { FormPercentField, FormSheet } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { toDecimalString } from '../../../utils/decimal';

const NewRateSheet = ({ onAdd, onClose }) => {
  const form = useForm({ defaultValues: { rate: '' } });
  const addRate = ({ rate }) => {
    onAdd(toDecimalString(rate));
    onClose();
  };
  return (
    <FormSheet
      form={form}
      title="New VAT rate"
      submitLabel="Add"
      onSubmit={addRate}
      onClose={onClose}
    >
      <FormPercentField
        name="rate"
        label="Rate"
        autoFocus
        required="Enter a rate."
        min={0}
        max={100}
      />
    </FormSheet>
  );
};

/** Edits a list of VAT rates, of which the first is the default. */
export const VatRatesField = ({ name }) => {
  const { formatPercent } = useFormat();
  const { field } = useController({ name });
  const newRateSheet = useDisclosure();
  const setRates = rates => field.onChange([...new Set(rates)]);

  const renderRate = (rate, index) => {
    const title = formatPercent(rate);
    if (index === 0) {
      return (
        <ListRow
          key={rate}
          title={title}
          badge={{ label: 'Usual rate', tone: 'brand' }}
        />
      );
    }
    return (
      <ListRow
        key={rate}
        title={title}
        trailing={
          <Row gap="xs">
            <Button
              title="Make usual"
              label={`Make ${title} the usual rate`}
              variant="text"
              size="small"
              onPress={() => setRates([rate, ...field.value])}
            />
            <IconButton
              icon="close"
              label={`Remove ${title}`}
              onPress={() =>
                setRates(field.value.filter(other => other !== rate))
              }
            />
          </Row>
        }
      />
    );
  };

  return (
    <>
      <SectionHeader
        title="VAT rates"
        actionLabel="Add rate"
        onAction={newRateSheet.open}
      />
      <ListCard>{field.value.map(renderRate)}</ListCard>
      {newRateSheet.visible && (
        <NewRateSheet
          onAdd={rate => setRates([...field.value, rate])}
          onClose={newRateSheet.close}
        />
      )}
    </>
  );
};
