import { CardList, ListRow } from '../../../components/cards';
import { Notice, Stack } from '../../../components/common';
import { SwitchField } from '../../../components/forms';
import { useFormat } from '../../../context/FormatContext';
import { formatCount, joinDetails } from '../../../utils/text';
import { IMPORT_TARGETS } from '../importTargets';
import {
  ImportCounts,
  SkippedRow,
  UnpricedNotice,
  buildRowSection,
  getRowKey,
} from './ImportSummary';

const SKIPPED_PREVIEW_COUNT = 10;
const UPDATE_BADGE = { label: 'Update', tone: 'info' };

export const RowPreview = ({ settings, preview, onChangeSettings }) => {
  const { formatUnitPrice } = useFormat();
  const { updateLabel, updateHint } = IMPORT_TARGETS[settings.target];

  const renderRow = row =>
    row.message ? (
      <SkippedRow row={row} />
    ) : (
      <ListRow
        title={row.name}
        subtitle={joinDetails(row.details)}
        amount={row.sellPrice && formatUnitPrice(row.sellPrice)}
        badge={row.isUpdate ? UPDATE_BADGE : undefined}
      />
    );

  return (
    <CardList
      sections={[
        buildRowSection(
          'Will be skipped',
          preview.skippedRows.slice(0, SKIPPED_PREVIEW_COUNT),
          preview.skippedCount,
        ),
        buildRowSection(
          'Will be imported',
          preview.previewRows,
          preview.createdCount + preview.updatedCount,
        ),
      ]}
      getKey={getRowKey}
      renderItem={renderRow}
      header={
        <Stack gap="md">
          <ImportCounts report={preview} />
          <UnpricedNotice
            count={preview.unpricedCount}
            message="If the file has one, choose it under Columns."
          />
          <SwitchField
            label={updateLabel}
            hint={updateHint}
            value={settings.updateExisting}
            onChange={updateExisting => onChangeSettings({ updateExisting })}
          />
          {preview.createdSupplierCount > 0 && (
            <Notice
              message={`${formatCount(preview.createdSupplierCount, 'supplier')} will be added to your contacts.`}
            />
          )}
        </Stack>
      }
    />
  );
};
