import { useState } from 'react';
import {
  BottomBar,
  Button,
  EmptyState,
  IconButton,
  ListSkeleton,
  Notice,
  Screen,
  TopBar,
} from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { IMPORT_TARGETS } from '../importTargets';
import { ColumnList } from './ColumnList';
import { RowPreview } from './RowPreview';

const TABS = [
  { value: 'columns', label: 'Columns' },
  { value: 'preview', label: 'Preview' },
];

/** The mapping and the preview of a file that has been read. */
export const CsvReview = ({
  settings,
  preview,
  isLoading,
  previewError,
  importError,
  onChangeSettings,
  onPickFile,
  onImport,
}) => {
  const { formatQuantity } = useFormat();
  const [tab, setTab] = useState(importError ? 'preview' : 'columns');
  const { title, noun } = IMPORT_TARGETS[settings.target];
  const error = previewError ?? importError;
  const rowCount = preview.createdCount + preview.updatedCount;
  const listProps = { settings, preview, isLoading, onChangeSettings };

  const getAction = () => {
    if (previewError) {
      return { title: 'Retry', onPress: () => onChangeSettings({}) };
    }
    if (tab === 'columns') {
      return {
        title: 'Continue',
        disabled: Boolean(preview.mappingProblem),
        onPress: () => setTab('preview'),
      };
    }
    return rowCount === 0
      ? { title: 'Nothing to import', disabled: true }
      : {
          title: `Import ${formatQuantity(rowCount)} ${noun}${rowCount === 1 ? '' : 's'}`,
          onPress: onImport,
        };
  };

  const renderPreview = () => {
    if (!preview.mappingProblem) {
      return <RowPreview {...listProps} />;
    }
    return isLoading ? (
      <ListSkeleton rowCount={6} />
    ) : (
      <EmptyState
        illustration="search"
        title="Check the columns first"
        message={preview.mappingProblem}
        actionLabel="Show columns"
        onAction={() => setTab('columns')}
      />
    );
  };

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title={title}
          subtitle={settings.file.name}
          tabs={{ options: TABS, value: tab, onChange: setTab }}
          actions={
            <IconButton
              icon="upload-file"
              label="Choose another file"
              onPress={onPickFile}
            />
          }
        />
      }
      bottomBar={
        <BottomBar
          header={error && <Notice tone="danger" message={error.message} />}
        >
          <Button loading={isLoading} {...getAction()} />
        </BottomBar>
      }
    >
      {tab === 'columns' ? <ColumnList {...listProps} /> : renderPreview()}
    </Screen>
  );
};
