import { Notice } from '../../../components/common';
import { formatCount } from '../../../utils/text';
import { IMPORT_TARGETS } from '../importTargets';
import {
  ImportCounts,
  SkippedRow,
  UnpricedNotice,
  buildRowSection,
  getRowKey,
} from './ImportSummary';
import { ReportFrame } from './ReportFrame';

const renderRow = row => <SkippedRow row={row} />;

export const CsvReport = ({ target, report }) => (
  <ReportFrame
    title={IMPORT_TARGETS[target].title}
    hasImported={report.createdCount + report.updatedCount > 0}
    message={
      report.skippedCount > 0
        ? 'You can fix the skipped rows and import the file again. Nothing is added twice.'
        : 'Every row was imported.'
    }
    sections={[
      buildRowSection('Skipped rows', report.skippedRows, report.skippedCount),
    ]}
    getKey={getRowKey}
    renderItem={renderRow}
  >
    <ImportCounts report={report} />
    <UnpricedNotice
      count={report.unpricedCount}
      message="Enter prices in the catalog, or import them as an update."
    />
    {report.createdSupplierCount > 0 && (
      <Notice
        message={`Added ${formatCount(report.createdSupplierCount, 'supplier')} to your contacts.`}
      />
    )}
  </ReportFrame>
);
