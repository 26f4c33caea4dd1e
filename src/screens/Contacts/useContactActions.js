import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { selectContactDocuments } from '../../features/documents/documentsSelectors';
import {
  archiveRecord,
  restoreRecord,
} from '../../features/records/archiveThunks';
import { useRecords } from '../../features/records/recordsHooks';
import { deleteRecord } from '../../features/records/recordsThunks';
import { selectContactSites } from '../../features/sites/sitesSelectors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../utils/text';

const DELETION_BLOCKED_TITLE = 'This contact can’t be deleted';
const DELETION_BLOCKED_REASON =
  'It has finalized documents or bills, which you have to keep.';

export const useContactActions = contact => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();
  const documents = useSelector(state =>
    selectContactDocuments(state, contact.id),
  );
  const hasSites = useSelector(
    state => selectContactSites(state, contact.id).length > 0,
  );
  const hasBill = useRecords('bill').some(
    bill => bill.contactId === contact.id,
  );

  const restoreContact = useAsyncAction(async () => {
    await dispatch(restoreRecord('restoreContact', contact.id));
    showToast('Contact restored');
  });

  const archiveContact = useAsyncAction(async () => {
    await dispatch(archiveRecord('archiveContact', contact.id));
    showToast('Contact archived', { onUndo: restoreContact });
  });

  const explainBlockedDeletion = async () => {
    if (contact.archivedAt) {
      await dialog.alert({
        title: DELETION_BLOCKED_TITLE,
        message: DELETION_BLOCKED_REASON,
      });
      return;
    }
    const shouldArchive = await dialog.confirm({
      title: DELETION_BLOCKED_TITLE,
      message: `${DELETION_BLOCKED_REASON} Archive it to hide it from your lists.`,
      confirmLabel: 'Archive',
    });
    if (shouldArchive) {
      await archiveContact();
    }
  };

  const confirmDeletion = async () => {
    const isConfirmed = await dialog.confirm({
      title: `Delete “${contact.name}”?`,
      message: [
        documents.length > 0 &&
          `${formatCount(documents.length, 'draft')} will need another contact.`,
        hasSites && 'Its sites are kept.',
        'This can’t be undone.',
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord({ entityType: 'contact', id: contact.id }));
      showToast('Contact deleted');
      navigation.goBack();
    }
  };

  const hasFinalDocument = documents.some(
    document => document.finalizedAt || document.isNumberPending,
  );
  const deleteContact = useAsyncAction(
    hasFinalDocument || hasBill ? explainBlockedDeletion : confirmDeletion,
  );

  return { archiveContact, restoreContact, deleteContact };
};
