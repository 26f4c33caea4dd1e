import { ListRow } from '../../components/cards';
import { useFileImport } from '../../features/exchange/useFileImport';
import { formatCount } from '../../utils/text';
import {
  FileIntro,
  ImportFailure,
  ImportFrame,
  ImportProgress,
} from './components/ImportStates';
import { ReportFrame } from './components/ReportFrame';
import { usePickedFile } from './usePickedFile';

const TITLE = 'Import documents';

const renderResult = ({ label, notes, draftId }) => (
  <ListRow
    title={label}
    subtitle={notes.join(' ')}
    badge={
      draftId
        ? { label: 'Draft', tone: 'success' }
        : { label: 'Skipped', tone: 'warning' }
    }
  />
);

export const DocumentImportScreen = () => {
  const { report, error, isImporting, progress, startImport } = useFileImport();
  const importFile = pickedFile =>
    startImport({
      url: '/imports/documents',
      file: pickedFile,
      idempotencyKey: pickedFile.id,
    });
  const { file, pickFile } = usePickedFile(importFile);

  if (report) {
    return (
      <ReportFrame
        title={TITLE}
        hasImported={report.createdCount > 0}
        message={`Added ${formatCount(report.createdCount, 'draft')} to Documents.`}
        items={report.results.map((result, index) => ({
          ...result,
          id: String(index),
        }))}
        renderItem={renderResult}
      />
    );
  }
  return (
    <ImportFrame title={TITLE} file={file}>
      {!file && (
        <FileIntro
          title="Documents arrive as drafts"
          message="Choose a JSON file that Corbel exported. Nothing is numbered or booked until you finalize it."
          onPickFile={pickFile}
        />
      )}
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
