import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Notice,
  SegmentedControl,
  Text,
} from '../../../components/common';
import { SwitchField } from '../../../components/forms';
import { Sheet } from '../../../components/modals';
import { useFormat } from '../../../context/FormatContext';
import { selectExistingConversion } from '../../../features/documents/documentsSelectors';
import { convertDocument } from '../../../features/documents/documentsThunks';
import {
  DOCUMENT_TYPES,
  getDocumentTitle,
  getTypeNoun,
} from '../../../features/documents/documentTypes';
import { calculateLineNet } from '../../../features/positions/lineNet';
import { isOptionalItem } from '../../../features/positions/positionKinds';
import { useDocumentPositions } from '../../../features/records/recordsHooks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

const OptionalItemSwitches = ({ documentId, acceptedIds, onChange }) => {
  const { formatMoney } = useFormat();
  const items = useDocumentPositions(documentId)?.filter(isOptionalItem) ?? [];

  if (items.length === 0) {
    return null;
  }
  return (
    <>
      <Text variant="section">Which optional lines did the customer take?</Text>
      {items.map(item => (
        <SwitchField
          key={item.id}
          label={item.text}
          hint={`${formatMoney(calculateLineNet(item))} excl. VAT`}
          value={acceptedIds.includes(item.id)}
          onChange={isAccepted =>
            onChange(
              isAccepted
                ? [...acceptedIds, item.id]
                : acceptedIds.filter(id => id !== item.id),
            )
          }
        />
      ))}
    </>
  );
};

export const ConvertSheet = ({ document, onClose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { conversionTargets } = DOCUMENT_TYPES[document.type];
  const [type, setType] = useState(conversionTargets[0]);
  const [acceptedItemIds, setAcceptedItemIds] = useState([]);
  const existing = useSelector(state =>
    selectExistingConversion(state, document.id, type),
  );
  const typeNoun = getTypeNoun(type);

  const openConversion = useAsyncAction(async () => {
    onClose();
    const documentId = await dispatch(
      convertDocument({ documentId: document.id, type, acceptedItemIds }),
    );
    navigation.push('Document', { documentId });
  });

  return (
    <Sheet
      title={`Convert to ${typeNoun}`}
      subtitle={getDocumentTitle(document)}
      footer={<Button title={`Create ${typeNoun}`} onPress={openConversion} />}
      onClose={onClose}
    >
      {conversionTargets.length > 1 && (
        <SegmentedControl
          options={conversionTargets.map(value => ({
            value,
            label: DOCUMENT_TYPES[value].label,
          }))}
          value={type}
          onChange={setType}
        />
      )}
      <Text color="textSecondary">
        Lines and prices carry over into a draft that you can still change.
      </Text>
      {existing && (
        <Notice
          tone="warning"
          message={`This job already has ${existing.number ? `${typeNoun} ${existing.number}` : `a draft ${typeNoun}`}. Continue only if you want a second one.`}
        />
      )}
      <OptionalItemSwitches
        documentId={document.id}
        acceptedIds={acceptedItemIds}
        onChange={setAcceptedItemIds}
      />
    </Sheet>
  );
};
