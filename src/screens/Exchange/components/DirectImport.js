import { useFileImport } from '../../../features/exchange/useFileImport';
import { usePickedFile } from '../usePickedFile';
import {
  FileIntro,
  ImportFailure,
  ImportFrame,
  ImportProgress,
} from './ImportStates';

/** A screen that posts a file to `url` as soon as it is picked, and then shows the report. */
export const DirectImport = ({ title, url, intro, renderReport }) => {
  const { report, error, isImporting, progress, startImport } = useFileImport();
  const importFile = pickedFile =>
    startImport({ url, file: pickedFile, idempotencyKey: pickedFile.id });
  const { file, pickFile } = usePickedFile(importFile);

  if (report) {
    return renderReport(report);
  }
  return (
    <ImportFrame title={title} file={file}>
      {!file && <FileIntro {...intro} onPickFile={pickFile} />}
      {isImporting && <ImportProgress progress={progress} />}
      {error && (
        <ImportFailure
          error={error}
          onRetry={() => importFile(file)}
          onPickFile={pickFile}
        />
      )}
    </ImportFrame>
  );
};
