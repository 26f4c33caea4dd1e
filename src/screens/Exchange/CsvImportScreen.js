import { useState } from 'react';
import { ListSkeleton } from '../../components/common';
import {
  buildCsvRequest,
  useCsvPreview,
} from '../../features/exchange/useCsvPreview';
import { useFileImport } from '../../features/exchange/useFileImport';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { createId } from '../../utils/ids';
import { CsvReport } from './components/CsvReport';
import { CsvReview } from './components/CsvReview';
import {
  FileIntro,
  ImportFailure,
  ImportFrame,
  ImportProgress,
} from './components/ImportStates';
import { IMPORT_TARGETS } from './importTargets';
import { usePickedFile } from './usePickedFile';

const FileImport = ({ target, file, onPickFile }) => {
  const { title } = IMPORT_TARGETS[target];
  const [settings, setSettings] = useState({
    target,
    file,
    hasHeader: true,
    updateExisting: false,
    idempotencyKey: file.id,
  });
  const { preview, error: previewError, isLoading } = useCsvPreview(settings);
  const { report, error, isImporting, progress, startImport, resetImport } =
    useFileImport();
  useUnsavedChangesGuard(Boolean(settings.columns) && !isImporting && !report);

  const changeSettings = changes => {
    resetImport();
    setSettings({ ...settings, ...changes, idempotencyKey: createId() });
  };
  const importFile = () =>
    startImport({
      ...buildCsvRequest(settings, false),
      idempotencyKey: settings.idempotencyKey,
    });

  if (report) {
    return <CsvReport target={target} report={report} />;
  }
  if (preview && !isImporting) {
    return (
      <CsvReview
        settings={settings}
        preview={preview}
        isLoading={isLoading}
        previewError={previewError}
        importError={error}
        onChangeSettings={changeSettings}
        onPickFile={onPickFile}
        onImport={importFile}
      />
    );
  }
  return (
    <ImportFrame title={title} file={file}>
      {isLoading && <ListSkeleton rowCount={6} />}
      {isImporting && <ImportProgress progress={progress} />}
      {previewError && (
        <ImportFailure
          error={previewError}
          onRetry={() => changeSettings({})}
          onPickFile={onPickFile}
        />
      )}
    </ImportFrame>
  );
};

export const CsvImportScreen = ({ route }) => {
  const { target } = route.params;
  const { title, illustration, introTitle, introMessage } =
    IMPORT_TARGETS[target];
  const { file, pickFile } = usePickedFile();

  return file ? (
    <FileImport
      key={file.id}
      target={target}
      file={file}
      onPickFile={pickFile}
    />
  ) : (
    <ImportFrame title={title}>
      <FileIntro
        illustration={illustration}
        title={introTitle}
        message={introMessage}
        onPickFile={pickFile}
      />
    </ImportFrame>
  );
};
