import { useState } from 'react';
import { Card, CardList, ListRow } from '../../../components/cards';
import {
  EmptyState,
  Notice,
  SegmentedControl,
  Stack,
  Text,
} from '../../../components/common';
import { SwitchField } from '../../../components/forms';
import { PickerSheet } from '../../../components/modals';
import {
  IGNORED_FIELD,
  assignDecimalSeparator,
  assignField,
  listSeparatorOptions,
} from '../../../features/exchange/columnMapping';
import { joinDetails } from '../../../utils/text';

const SeparatorQuestion = ({ column, onChange }) => (
  <Card padded>
    <Stack gap="sm">
      <Text variant="bodyStrong">How much is “{column.ambiguousValue}”?</Text>
      <Text variant="caption" color="textSecondary">
        The column “{column.header}” could have thousands or three decimals.
        Your answer applies to the whole column.
      </Text>
      <SegmentedControl
        options={listSeparatorOptions(column.ambiguousValue)}
        value={column.decimalSeparator}
        onChange={onChange}
      />
    </Stack>
  </Card>
);

/** The columns that have values, each with its samples and its field. */
export const ColumnList = ({ settings, preview, onChangeSettings }) => {
  const [selectedColumn, setSelectedColumn] = useState(null);
  const fields = [IGNORED_FIELD, ...preview.fields];
  // The user's choices show before their dry run returns.
  const columns = preview.columns.map((column, index) => {
    const { field, decimalSeparator } = settings.columns?.[index] ?? column;
    return { ...column, field, decimalSeparator, index };
  });
  const visibleColumns = columns.filter(column => column.samples.length > 0);
  const ambiguousColumns = columns.filter(column => column.ambiguousValue);

  const findField = key => fields.find(field => field.key === key);
  const changeField = key =>
    onChangeSettings({
      columns: assignField(columns, selectedColumn.index, findField(key)),
    });
  const changeSeparator = (column, separator) =>
    onChangeSettings({
      columns: assignDecimalSeparator(columns, column.index, separator),
    });

  const renderColumn = column => (
    <ListRow
      title={column.header}
      subtitle={joinDetails(column.samples)}
      badge={{
        label: findField(column.field).label,
        tone: column.field === IGNORED_FIELD.key ? 'neutral' : 'brand',
      }}
      chevron
      onPress={() => setSelectedColumn(column)}
    />
  );

  return (
    <>
      <CardList
        items={visibleColumns}
        getKey={column => String(column.index)}
        renderItem={renderColumn}
        header={
          <Stack gap="md">
            {ambiguousColumns.map(column => (
              <SeparatorQuestion
                key={column.index}
                column={column}
                onChange={separator => changeSeparator(column, separator)}
              />
            ))}
            {ambiguousColumns.length === 0 && preview.mappingProblem ? (
              <Notice tone="warning" message={preview.mappingProblem} />
            ) : (
              visibleColumns.length > 0 && (
                <Text variant="caption" color="textSecondary">
                  Tap a column to change what it’s imported as.
                </Text>
              )
            )}
          </Stack>
        }
        empty={
          <EmptyState
            compact
            title="No rows in this file"
            message="It has headings, but nothing below them."
          />
        }
        footer={
          <SwitchField
            label="The file has column headings"
            value={settings.hasHeader}
            onChange={hasHeader =>
              onChangeSettings({ hasHeader, columns: undefined })
            }
          />
        }
      />
      <PickerSheet
        visible={selectedColumn !== null}
        title={selectedColumn && `Import “${selectedColumn.header}” as`}
        options={fields}
        getValue={field => field.key}
        value={selectedColumn?.field}
        onChange={changeField}
        onClose={() => setSelectedColumn(null)}
      />
    </>
  );
};
