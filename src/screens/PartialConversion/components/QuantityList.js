import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList, ListRow } from '../../../components/cards';
import { Checkbox, SectionHeader, Stack } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { loadUsedQuantities } from '../../../features/documents/conversionThunks';
import { calculateRemainingQuantity } from '../../../features/documents/partialConversion';
import { buildOutline } from '../../../features/positions/outline';
import { isBillable } from '../../../features/positions/positionKinds';
import { storageFailed } from '../../../features/sync/syncSlice';
import { joinDetails } from '../../../utils/text';
import { QuantitySheet } from './QuantitySheet';

const useUsedQuantities = documentId => {
  const dispatch = useDispatch();
  const [quantities, setQuantities] = useState(null);
  useEffect(() => {
    dispatch(loadUsedQuantities(documentId)).then(setQuantities, error =>
      dispatch(storageFailed(error)),
    );
  }, [dispatch, documentId]);
  return quantities;
};

/** Ticking a line takes all that is left of it; tapping it asks for a quantity. */
export const QuantityList = ({
  source,
  quantities,
  wording,
  header,
  onChange,
}) => {
  const { formatQuantity, formatUnitPrice } = useFormat();
  const usedQuantities = useUsedQuantities(source.id);
  const [editedLine, setEditedLine] = useState(null);
  const rows = useMemo(
    () =>
      buildOutline(source.positions).filter(row => isBillable(row.position)),
    [source.positions],
  );

  const lines = (usedQuantities ? rows : []).map(
    ({ number, position: item }) => {
      const usedQty = usedQuantities[item.id] ?? '0';
      return {
        id: item.id,
        item,
        qty: quantities[item.id] ?? '0',
        remainingQty: calculateRemainingQuantity(item, usedQty),
        details: joinDetails([
          number,
          `${formatQuantity(item.qty, item.unit)} × ${formatUnitPrice(item.unitPrice)}`,
          Number(usedQty) !== 0 &&
            `${formatQuantity(usedQty, item.unit)} ${wording.usedSuffix}`,
        ]),
      };
    },
  );
  const hasSelection = lines.some(({ qty }) => Number(qty) !== 0);
  const setQuantity = (id, qty) => onChange({ ...quantities, [id]: qty });

  const toggleAll = () =>
    onChange(
      Object.fromEntries(
        lines.map(line => [line.id, hasSelection ? '0' : line.remainingQty]),
      ),
    );

  const renderLine = line => {
    const { id, item, qty, remainingQty, details } = line;
    const isSelected = Number(qty) !== 0;
    return (
      <ListRow
        title={item.text}
        subtitle={details}
        amount={isSelected && formatQuantity(qty, item.unit)}
        amountColor="brand"
        onPress={() => setEditedLine(line)}
        trailing={
          <Checkbox
            label={item.text}
            checked={isSelected}
            disabled={!isSelected && Number(remainingQty) === 0}
            onChange={isChecked =>
              setQuantity(id, isChecked ? remainingQty : '0')
            }
          />
        }
      />
    );
  };

  return (
    <>
      <CardList
        items={lines}
        renderItem={renderLine}
        isLoading={!usedQuantities}
        header={
          <Stack gap="md">
            {header}
            <SectionHeader
              title={wording.linesTitle}
              actionLabel={hasSelection ? 'Clear' : 'Select all'}
              onAction={toggleAll}
            />
          </Stack>
        }
      />
      {editedLine && (
        <QuantitySheet
          item={editedLine.item}
          qty={
            Number(editedLine.qty) ? editedLine.qty : editedLine.remainingQty
          }
          label={wording.quantityLabel}
          hint={editedLine.details}
          onSave={qty => {
            setQuantity(editedLine.id, qty);
            setEditedLine(null);
          }}
          onClose={() => setEditedLine(null)}
        />
      )}
    </>
  );
};
