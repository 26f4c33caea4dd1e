import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import {
  shareDocumentJson,
  shareDocumentPdf,
} from '../../features/documents/documentFileThunks';
import {
  archiveDocument,
  copyDocument,
  restoreDocument,
} from '../../features/documents/documentsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns `{icon, label, onPress}` entries for menus, quick actions and icon buttons. `signatureId` makes `share` use the signed copy. */
export const useDocumentActions = (document, signatureId) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();

  const openCopy = useAsyncAction(async () => {
    const documentId = await dispatch(copyDocument(document.id));
    navigation.push('Document', { documentId });
    showToast('Copied to a new draft');
  });

  const toggleArchived = useAsyncAction(async () => {
    if (document.archivedAt) {
      await dispatch(restoreDocument(document.id));
      showToast('Restored from the archive');
    } else {
      await dispatch(archiveDocument(document.id));
      showToast('Moved to the archive');
    }
  });

  const sharePdf = useAsyncAction(() =>
    dispatch(shareDocumentPdf(document, signatureId)),
  );

  const shareJson = useAsyncAction(() => dispatch(shareDocumentJson(document)));

  return {
    preview: {
      icon: 'picture-as-pdf',
      label: 'Preview PDF',
      onPress: () =>
        navigation.navigate('DocumentPreview', { documentId: document.id }),
    },
    share: { icon: 'ios-share', label: 'Share PDF', onPress: sharePdf },
    copy: { icon: 'content-copy', label: 'Copy', onPress: openCopy },
    exportJson: {
      icon: 'data-object',
      label: 'Export as JSON',
      onPress: shareJson,
    },
    archive: document.archivedAt
      ? { icon: 'unarchive', label: 'Restore', onPress: toggleArchived }
      : { icon: 'archive', label: 'Archive', onPress: toggleArchived },
    openContact: Boolean(document.contactId) && {
      icon: 'person',
      label: 'Open contact',
      onPress: () =>
        navigation.push('Contact', { contactId: document.contactId }),
    },
  };
};
