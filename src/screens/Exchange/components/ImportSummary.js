import { CountCard, ListRow } from '../../../components/cards';
import { Notice, Row } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { formatCount } from '../../../utils/text';

const COUNTS = [
  { name: 'createdCount', label: 'New', icon: 'add', tone: 'success' },
  { name: 'updatedCount', label: 'Updated', icon: 'sync', tone: 'info' },
  { name: 'skippedCount', label: 'Skipped', icon: 'redo', tone: 'warning' },
];

/** @param {{report: import('../../../services/api/schema').CsvImportReport}} props */
export const ImportCounts = ({ report }) => {
  const { formatQuantity } = useFormat();
  return (
    <Row fill gap="sm">
      {COUNTS.map(({ name, tone, ...cardProps }) => (
        <CountCard
          key={name}
          value={formatQuantity(report[name])}
          tone={report[name] > 0 ? tone : 'neutral'}
          {...cardProps}
        />
      ))}
    </Row>
  );
};

export const UnpricedNotice = ({ count, message }) =>
  count > 0 && (
    <Notice
      tone="warning"
      title={`${formatCount(count, 'new item has', 'new items have')} no sales price`}
      message={message}
    />
  );

export const SkippedRow = ({ row }) => (
  <ListRow dense title={`Row ${row.rowNumber}`} subtitle={row.message} />
);

export const getRowKey = row => String(row.rowNumber);

/** Returns a CardList section, whose title says if `rows` are fewer than `totalCount`. */
export const buildRowSection = (title, rows, totalCount) => {
  const suffix = rows.length < totalCount ? ` (first ${rows.length})` : '';
  return { key: title, title: title + suffix, items: rows };
};
