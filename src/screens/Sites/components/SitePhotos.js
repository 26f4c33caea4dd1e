import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ListCard, ListRow } from '../../../components/cards';
import {
  Button,
  Icon,
  PermissionState,
  SectionHeader,
  Touchable,
} from '../../../components/common';
import { ImageViewer } from '../../../components/media/ImageViewer';
import { MediaImage } from '../../../components/media/MediaImage';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import { useDialog } from '../../../context/DialogContext';
import { useSyncState } from '../../../features/records/recordsHooks';
import { changeSitePhotos } from '../../../features/sites/sitesThunks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useExpandableList } from '../../../hooks/useExpandableList';

const COLLAPSED_PHOTO_COUNT = 6;
const MAX_SELECTION_COUNT = 30;

const PhotoTile = ({ url, label, onPress }) => {
  const mediaId = url.split('/').pop();
  const isUploaded = useSyncState(mediaId) === 'synced';
  return (
    <Touchable
      label={isUploaded ? label : `${label}, not sent yet`}
      style={styles.tile}
      onPress={onPress}
    >
      <MediaImage url={url} size="thumbnail" style={styles.image} />
      {!isUploaded && (
        <View style={styles.syncMark}>
          <Icon name="cloud-upload" size={16} color="warning" />
        </View>
      )}
    </Touchable>
  );
};

/** The site's photos, newest first. `imageSelection` comes from `useImageSelection`. */
export const SitePhotos = ({ site, imageSelection }) => {
  const dispatch = useDispatch();
  const dialog = useDialog();
  const [viewedIndex, setViewedIndex] = useState(null);
  const urls = [...new Set(site.photoUrls)].reverse();
  const { visibleItems, moreButtonProps } = useExpandableList(
    urls,
    COLLAPSED_PHOTO_COUNT,
  );
  const { isDenied, capturePhoto, pickImages } = imageSelection;

  const deletePhoto = useAsyncAction(async url => {
    const isConfirmed = await dialog.confirm({
      title: 'Delete this photo?',
      message: 'It is removed from this site for everyone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(changeSitePhotos(site.id, { removed: [url] }));
      setViewedIndex(null);
    }
  });

  return (
    <>
      <SectionHeader
        title="Photos"
        actionLabel={!isDenied.photos && 'From library'}
        onAction={() => pickImages(MAX_SELECTION_COUNT)}
      />
      {urls.length > 0 && (
        <View style={styles.grid}>
          {visibleItems.map((url, index) => (
            <PhotoTile
              key={url}
              url={url}
              label={`Photo ${index + 1}`}
              onPress={() => setViewedIndex(index)}
            />
          ))}
        </View>
      )}
      {moreButtonProps && <Button {...moreButtonProps} />}
      {urls.length === 0 && !isDenied.camera && (
        <ListCard>
          <ListRow
            icon="add-a-photo"
            tone="neutral"
            title="Take the first photo"
            subtitle="Record damage and progress"
            chevron
            onPress={capturePhoto}
          />
        </ListCard>
      )}
      {isDenied.camera && <PermissionState compact permission="camera" />}
      {isDenied.photos && <PermissionState compact permission="photos" />}
      <ImageViewer
        visible={viewedIndex !== null}
        urls={urls}
        initialIndex={viewedIndex}
        title={site.name}
        onDelete={deletePhoto}
        onClose={() => setViewedIndex(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  tile: { width: '33.33%', padding: spacing.xs },
  image: { width: '100%', aspectRatio: 1, borderRadius: radius.card },
  syncMark: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.warningTint,
  },
});
