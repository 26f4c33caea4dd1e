import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Notice, Text } from '../../../components/common';
import { TotalsRows } from '../../../components/documents/TotalsRows';
import { Sheet } from '../../../components/modals';
import { useFormat } from '../../../context/FormatContext';
import {
  findBillingError,
  findBillingWarning,
} from '../../../features/documents/billingChecks';
import { useJobDocuments } from '../../../features/documents/documentsHooks';
import { finalizeDocument } from '../../../features/documents/documentsThunks';
import {
  DOCUMENT_TYPES,
  getTypeNoun,
} from '../../../features/documents/documentTypes';
import {
  findContentError,
  listUnchargedLineWarnings,
} from '../../../features/documents/finalizeChecks';
import { useRecord } from '../../../features/records/recordsHooks';
import { useIsOnline } from '../../../features/sync/syncHooks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { joinDetails } from '../../../utils/text';
import { MissingDetails } from '../components/MissingDetails';

export const FinalizeSheet = ({ editor: { document, positions }, onClose }) => {
  const dispatch = useDispatch();
  const format = useFormat();
  const documents = useJobDocuments(document.id);
  const isOnline = useIsOnline();
  const contact = useRecord('contact', document.contactId);
  const confirmFinalize = useAsyncAction(() =>
    dispatch(finalizeDocument(document.id)),
  );
  const typeNoun = getTypeNoun(document.type);
  const errorMessage = contact
    ? (findContentError({ ...document, positions }) ??
      findBillingError(document, documents, format))
    : `Choose who the ${typeNoun} is for.`;

  if (errorMessage) {
    return (
      <Sheet
        title="Not ready to finalize"
        onClose={onClose}
        footer={<Button title="Back to the draft" onPress={onClose} />}
      >
        <Notice tone="warning" message={errorMessage} />
      </Sheet>
    );
  }

  const warnings = [
    findBillingWarning(document, documents, format),
    ...listUnchargedLineWarnings({ ...document, positions }),
  ].filter(Boolean);
  return (
    <Sheet
      title={`Finalize this ${typeNoun}?`}
      subtitle={joinDetails([contact.name, format.formatDate(document.date)])}
      onClose={onClose}
      footer={
        <Button
          icon="lock"
          title={`Finalize ${typeNoun}`}
          onPress={confirmFinalize}
        />
      }
    >
      <Text color="textSecondary">
        {isOnline
          ? 'It gets its number and can’t be changed afterwards.'
          : 'It can’t be changed afterwards, and gets its number when you’re back online.'}
      </Text>
      {warnings.map(message => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      <MissingDetails document={document} contact={contact} />
      {DOCUMENT_TYPES[document.type].priceSide && (
        <View>
          <TotalsRows document={document} positions={positions} />
        </View>
      )}
    </Sheet>
  );
};
