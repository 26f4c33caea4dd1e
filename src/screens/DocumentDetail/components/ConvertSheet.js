import { useState } from 'react';
import { Button, Notice, Text } from '../../../components/common';
import { ContactPickerSheet } from '../../../components/contacts/ContactPickerSheet';
import { PickerField, SwitchField } from '../../../components/forms';
import { Sheet } from '../../../components/modals';
import { useFormat } from '../../../context/FormatContext';
import { findDuplicateWarning } from '../../../features/documents/billingChecks';
import { useJobDocuments } from '../../../features/documents/documentsHooks';
import {
  getDocumentTitle,
  getTypeNoun,
} from '../../../features/documents/documentTypes';
import { calculateLineNet } from '../../../features/positions/lineNet';
import { useRecord } from '../../../features/records/recordsHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useConversion } from '../useConversion';

const OptionalItemSwitches = ({ items, acceptedIds, onChange }) => {
  const { formatMoney } = useFormat();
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

const CustomerField = ({ customer, onChange }) => {
  const picker = useDisclosure();
  return (
    <>
      <PickerField
        label="Customer"
        text={customer?.name}
        placeholder="Choose who pays"
        hint="This delivery came from a supplier. The invoice uses your sales prices and units."
        onPress={picker.open}
      />
      <ContactPickerSheet
        visible={picker.visible}
        selectedId={customer?.id}
        onSelect={({ id }) => onChange(id)}
        onClose={picker.close}
      />
    </>
  );
};

export const ConvertSheet = ({ document, type, onClose }) => {
  const documents = useJobDocuments(document.id);
  const order = useRecord('document', document.orderId);
  const { optionalItems, needsCustomer, openConversion } =
    useConversion(document);
  const [acceptedItemIds, setAcceptedItemIds] = useState([]);
  const [customerId, setCustomerId] = useState(order?.contactId);
  const customer = useRecord('contact', customerId);
  const warning = findDuplicateWarning(document, type, documents);
  const typeNoun = getTypeNoun(type);

  const submitAnswers = () => {
    onClose();
    openConversion({ type, acceptedItemIds, customer });
  };

  return (
    <Sheet
      title={`Convert to ${typeNoun}`}
      subtitle={getDocumentTitle(document)}
      footer={
        <Button
          title={`Create ${typeNoun}`}
          disabled={needsCustomer && !customer}
          onPress={submitAnswers}
        />
      }
      onClose={onClose}
    >
      {warning && <Notice tone="warning" message={warning} />}
      {needsCustomer && (
        <CustomerField customer={customer} onChange={setCustomerId} />
      )}
      {optionalItems.length > 0 && (
        <OptionalItemSwitches
          items={optionalItems}
          acceptedIds={acceptedItemIds}
          onChange={setAcceptedItemIds}
        />
      )}
    </Sheet>
  );
};
