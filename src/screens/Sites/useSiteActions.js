import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import {
  archiveRecord,
  restoreRecord,
} from '../../features/records/archiveThunks';
import { deleteRecord } from '../../features/records/recordsThunks';
import { findSiteUsage } from '../../features/sites/sitesThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const useSiteActions = site => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const dialog = useDialog();
  const { showToast } = useToast();

  const restoreSite = useAsyncAction(async () => {
    await dispatch(restoreRecord('restoreSite', site.id));
    showToast('Site restored');
  });

  const archiveSite = useAsyncAction(async () => {
    await dispatch(archiveRecord('archiveSite', site.id));
    showToast('Site archived', { onUndo: restoreSite });
  });

  const explainUsage = async usage => {
    const title = 'This site can’t be deleted';
    const message = `It has ${usage}.`;
    if (site.archivedAt) {
      await dialog.alert({ title, message });
    } else if (
      await dialog.confirm({
        title,
        message: `${message} Archive it once the job is done.`,
        confirmLabel: 'Archive',
      })
    ) {
      await archiveSite();
    }
  };

  const confirmDeletion = async () => {
    const isConfirmed = await dialog.confirm({
      title: `Delete “${site.name}”?`,
      message:
        'Its measurements, photos and notes are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord({ entityType: 'site', id: site.id }));
      showToast('Site deleted');
      navigation.goBack();
    }
  };

  const deleteSite = useAsyncAction(async () => {
    const usage = await dispatch(findSiteUsage(site.id));
    await (usage ? explainUsage(usage) : confirmDeletion());
  });

  return { archiveSite, restoreSite, deleteSite };
};
