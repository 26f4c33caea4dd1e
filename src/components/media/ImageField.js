import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import {
  Button,
  Icon,
  PermissionState,
  Row,
  Stack,
  Touchable,
} from '../common';
import { FieldFrame } from '../forms';
import { MediaImage } from './MediaImage';
import { useImageSelection } from './useImageSelection';

const Thumbnail = ({ url, label, isWide, disabled, onRemove }) => (
  <View>
    <MediaImage
      url={url}
      size="thumbnail"
      resizeMode={isWide ? 'contain' : 'cover'}
      accessibilityLabel={label}
      style={[styles.image, isWide && styles.wideImage]}
    />
    {!disabled && (
      <Touchable
        label={`Remove ${label.toLowerCase()}`}
        style={styles.removeButton}
        onPress={onRemove}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={16} color="onBrand" />
        </View>
      </Touchable>
    )}
  </View>
);

/** Edits one media URL or null if `maxCount` is 1, otherwise a list of media URLs. */
export const ImageField = ({
  label,
  value,
  onChange,
  maxCount = 1,
  error,
  hint,
  disabled = false,
}) => {
  const isSingle = maxCount === 1;
  const urls = [value ?? []].flat();
  const freeCount = isSingle ? 1 : maxCount - urls.length;
  const { isDenied, isAdding, errorMessage, capturePhoto, pickImages } =
    useImageSelection(addedUrls =>
      onChange(
        isSingle ? addedUrls[0] : [...urls, ...addedUrls].slice(0, maxCount),
      ),
    );
  const canAdd = !disabled && freeCount > 0;

  const removeImage = url =>
    onChange(isSingle ? null : urls.filter(other => other !== url));

  return (
    <FieldFrame label={label} error={errorMessage ?? error} hint={hint}>
      <Stack gap="sm">
        {urls.length > 0 && (
          <Row gap="sm" wrap>
            {urls.map((url, index) => (
              <Thumbnail
                key={url}
                url={url}
                label={isSingle ? (label ?? 'Picture') : `Picture ${index + 1}`}
                isWide={isSingle}
                disabled={disabled || isAdding}
                onRemove={() => removeImage(url)}
              />
            ))}
          </Row>
        )}
        {canAdd && (
          <Row gap="sm" fill>
            {!isDenied.camera && (
              <Button
                title="Take photo"
                icon="photo-camera"
                variant="outline"
                size="small"
                disabled={isAdding}
                onPress={capturePhoto}
              />
            )}
            {!isDenied.photos && (
              <Button
                title="Choose"
                label="Choose from library"
                icon="photo-library"
                variant="outline"
                size="small"
                disabled={isAdding}
                onPress={() => pickImages(freeCount)}
              />
            )}
          </Row>
        )}
        {canAdd && isDenied.camera && (
          <PermissionState compact permission="camera" />
        )}
        {canAdd && isDenied.photos && (
          <PermissionState compact permission="photos" />
        )}
      </Stack>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  image: {
    width: 96,
    height: 96,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  wideImage: { width: 176, padding: spacing.sm, backgroundColor: colors.card },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  removeBadge: {
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.brandDark,
  },
});
