import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useFormat } from '../../context/FormatContext';
import { useRecord } from '../../features/records/recordsHooks';
import {
  selectBillingStatus,
  selectDocumentsByEntryId,
} from '../../features/time/timeSelectors';
import { ListCard, ListRow } from '../cards';
import { Button, Notice } from '../common';
import { Sheet } from '../modals';
import { TimeEntryFormSheet } from './TimeEntryFormSheet';
import { getTimeEntryRowProps } from './TimeEntryRow';

const BilledEntrySheet = ({ entry, onClose }) => {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const site = useRecord('site', entry.siteId);
  const documentId = useSelector(
    state =>
      entry.documentId ?? selectDocumentsByEntryId(state).get(entry.id)?.id,
  );

  const openRoute = (name, params) => {
    onClose();
    navigation.push(name, params);
  };

  return (
    <Sheet
      title="Billed time"
      subtitle={formatDate(entry.date)}
      footer={
        <Button
          title="Open invoice"
          icon="receipt-long"
          onPress={() => openRoute('Document', { documentId })}
        />
      }
      onClose={onClose}
    >
      <ListCard outlined>
        <ListRow
          icon="schedule"
          title={site?.name ?? 'No site'}
          {...getTimeEntryRowProps(entry)}
          onPress={site && (() => openRoute('Site', { siteId: site.id }))}
        />
      </ListCard>
      <Notice
        tone="info"
        icon="lock"
        message="This time is on an invoice, so it can’t be changed. Cancelling the invoice with a credit note unlocks it."
      />
    </Sheet>
  );
};

/** Shows the entry with `entryId`, read-only once it is billed. Without `entryId` it creates one. */
export const TimeEntrySheet = ({ entryId, ...props }) => {
  const entry = useRecord('timeEntry', entryId);
  const isBilled = useSelector(
    state => Boolean(entry) && selectBillingStatus(state, entry) === 'billed',
  );
  return isBilled ? (
    <BilledEntrySheet entry={entry} onClose={props.onClose} />
  ) : (
    <TimeEntryFormSheet entry={entry} {...props} />
  );
};
