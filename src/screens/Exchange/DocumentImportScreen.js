import { ListRow } from '../../components/cards';
import { formatCount } from '../../utils/text';
import { DirectImport } from './components/DirectImport';
import { ReportFrame } from './components/ReportFrame';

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

const renderReport = report => (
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

export const DocumentImportScreen = () => (
  <DirectImport
    title={TITLE}
    url="/imports/documents"
    intro={{
      title: 'Documents arrive as drafts',
      message:
        'Choose a JSON file that Corbel exported. Nothing is numbered or booked until you finalize it.',
    }}
    renderReport={renderReport}
  />
);
