import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Chip, IconButton } from '../../../components/common';
import { PageSkeleton } from '../../../components/pages/PageSkeleton';
import { PageViewer } from '../../../components/pages/PageViewer';
import { colors, shadows } from '../../../constants/colors';
import { sizes, spacing } from '../../../constants/spacing';
import { listSubtreeIds } from '../../../features/templates/blockTree';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { PreviewDocumentSheet } from './PreviewDocumentSheet';

export const PreviewPane = ({
  editor,
  previewState,
  previewSource,
  isMaximized,
  onToggleSize,
}) => {
  const { preview, error, isFetching, isOutdated } = previewState;
  const documentPicker = useDisclosure();
  const selectedBlock = editor.selection?.block;
  const selectedBlockIds = useMemo(
    () => selectedBlock && listSubtreeIds(selectedBlock),
    [selectedBlock],
  );

  if (!preview) {
    return error ? null : <PageSkeleton />;
  }

  return (
    <View style={styles.pane}>
      <PageViewer
        pages={preview.pages}
        bottomInset={preview.pages.length === 1 ? sizes.touchTarget : 0}
        selectedBlockIds={selectedBlockIds}
        onSelectBlock={editor.selectBlock}
      />

      {isFetching && (
        <ActivityIndicator
          aria-label="Updating the preview"
          color={colors.brand}
          style={styles.spinner}
        />
      )}
      <View style={styles.controls}>
        {!isOutdated && previewSource.documents.length > 0 && (
          <Chip
            label={previewSource.label}
            accessibilityLabel={`Preview with: ${previewSource.label}`}
            trailingIcon="expand-more"
            pillStyle={styles.chip}
            onPress={documentPicker.open}
          />
        )}
        <IconButton
          icon={isMaximized ? 'close-fullscreen' : 'open-in-full'}
          label={isMaximized ? 'Show the blocks' : 'Enlarge the preview'}
          color="brand"
          size={20}
          style={styles.sizeButton}
          onPress={onToggleSize}
        />
      </View>
      {documentPicker.visible && (
        <PreviewDocumentSheet
          previewSource={previewSource}
          onClose={documentPicker.close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.backgroundDark },
  spinner: { position: 'absolute', top: spacing.lg, left: spacing.lg },
  controls: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  chip: { boxShadow: shadows.floating },
  sizeButton: {
    marginLeft: 'auto',
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
