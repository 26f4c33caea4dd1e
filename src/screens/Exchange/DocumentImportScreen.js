import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/cards';
import { STATUS_BADGES } from '../../features/documents/documentStatus';
import { formatCount } from '../../utils/text';
import { DirectImport } from './components/DirectImport';
import { ReportFrame } from './components/ReportFrame';

const TITLE = 'Import documents';
const SKIPPED_BADGE = { label: 'Skipped', tone: 'warning' };

const ResultRow = ({ result: { label, notes, draftId } }) => {
  const navigation = useNavigation();
  const openDraft = () => navigation.push('Document', { documentId: draftId });
  return (
    <ListRow
      icon="description"
      tone={draftId ? 'brand' : 'warning'}
      title={label}
      subtitle={notes.join(' ')}
      badge={draftId ? STATUS_BADGES.draft : SKIPPED_BADGE}
      chevron={Boolean(draftId)}
      onPress={draftId ? openDraft : undefined}
    />
  );
};

const renderResult = result => <ResultRow result={result} />;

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
