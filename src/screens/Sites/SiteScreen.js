import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import {
  BottomBar,
  Button,
  IconButton,
  Notice,
  Screen,
  TopBar,
} from '../../components/common';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { NewDocumentSheet } from '../../components/documents/NewDocumentSheet';
import { useImageSelection } from '../../components/media/useImageSelection';
import { ActionMenu } from '../../components/modals';
import { NotesSection } from '../../components/notes/NotesSection';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { SiteTimeSection } from '../../components/time/SiteTimeSection';
import { useToast } from '../../context/ToastContext';
import {
  useIsCollectionLoading,
  useRecord,
} from '../../features/records/recordsHooks';
import { changeSitePhotos } from '../../features/sites/sitesThunks';
import { synchronize } from '../../features/sync/syncThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatCount } from '../../utils/text';
import { SiteCosts } from './components/SiteCosts';
import { SiteDocuments } from './components/SiteDocuments';
import { SiteLocation } from './components/SiteLocation';
import { SiteMeasurements } from './components/SiteMeasurements';
import { SitePhotos } from './components/SitePhotos';
import { useSiteActions } from './useSiteActions';

const SiteOverview = ({ site }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const menu = useDisclosure();
  const newDocumentSheet = useDisclosure();
  const contact = useRecord('contact', site.contactId);
  const { archiveSite, restoreSite, deleteSite } = useSiteActions(site);
  const siteId = site.id;

  const addPhotos = useAsyncAction(async added => {
    await dispatch(changeSitePhotos(siteId, { added }));
    showToast(`${formatCount(added.length, 'photo')} added`);
  });
  const imageSelection = useImageSelection(addPhotos);
  const editSite = () => navigation.navigate('SiteEdit', { siteId });
  const openCalculator = () => navigation.navigate('Measure', { siteId });

  return (
    <Screen
      topBar={
        <TopBar
          title={site.name}
          subtitle={contact?.name}
          actions={
            <>
              <IconButton icon="edit" label="Edit site" onPress={editSite} />
              <IconButton
                icon="more-vert"
                label="More actions"
                onPress={menu.open}
              />
            </>
          }
        />
      }
      banner={<OfflineBanner />}
      bottomBar={
        <BottomBar
          header={
            imageSelection.errorMessage && (
              <Notice tone="danger" message={imageSelection.errorMessage} />
            )
          }
        >
          {!imageSelection.isDenied.camera && (
            <Button
              title="Take photo"
              icon="photo-camera"
              variant="outline"
              disabled={imageSelection.isAdding}
              onPress={imageSelection.capturePhoto}
            />
          )}
          <Button title="Measure" icon="square-foot" onPress={openCalculator} />
        </BottomBar>
      }
      onRefresh={() => dispatch(synchronize())}
    >
      <RejectionNotice recordId={siteId} />
      {Boolean(site.archivedAt) && (
        <Notice
          tone="neutral"
          icon="archive"
          message="This site is archived and isn’t offered for new work."
          actionLabel="Restore"
          onAction={restoreSite}
        />
      )}
      <SiteLocation site={site} contact={contact} onEdit={editSite} />
      <SiteMeasurements site={site} onAdd={openCalculator} />
      <SitePhotos site={site} imageSelection={imageSelection} />
      <NotesSection targetType="site" targetId={siteId} />
      <SiteTimeSection siteId={siteId} />
      <SiteDocuments siteId={siteId} onAdd={newDocumentSheet.open} />
      <SiteCosts siteId={siteId} />
      <NewDocumentSheet
        visible={newDocumentSheet.visible}
        onClose={newDocumentSheet.close}
        contactId={contact?.id}
        siteId={siteId}
      />
      <ActionMenu
        visible={menu.visible}
        onClose={menu.close}
        title={site.name}
        actions={[
          {
            icon: 'note-add',
            label: 'New document',
            onPress: newDocumentSheet.open,
          },
          !site.archivedAt && {
            icon: 'archive',
            label: 'Archive',
            onPress: archiveSite,
          },
          {
            icon: 'delete',
            label: 'Delete',
            destructive: true,
            onPress: deleteSite,
          },
        ]}
      />
    </Screen>
  );
};

export const SiteScreen = ({ route }) => {
  const site = useRecord('site', route.params.siteId);
  const isLoading = useIsCollectionLoading('site');
  return site ? (
    <SiteOverview site={site} />
  ) : (
    <MissingRecordScreen
      title="Site"
      illustration="measure"
      isLoading={isLoading}
    />
  );
};
