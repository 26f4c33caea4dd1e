import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { createSearchFilter } from '../../utils/search';
import { ListRow } from '../cards';
import {
  Button,
  EmptyState,
  Icon,
  NoMatchesState,
  SearchInput,
  VirtualList,
} from '../common';
import { Sheet } from './Sheet';

const MAX_SHORT_LIST_LENGTH = 12;

export const getOptionValue = option => option.value;
export const getOptionLabel = option => option.label;
const getOptionRowProps = ({ subtitle, icon, tone, disabled }) => ({
  subtitle,
  icon,
  tone,
  disabled,
});

const CHECKBOX_ICONS = { on: 'check-box', off: 'check-box-outline-blank' };
const RADIO_ICONS = {
  on: 'radio-button-checked',
  off: 'radio-button-unchecked',
};

const SelectionMark = ({ multiple, isSelected }) => {
  const icons = multiple ? CHECKBOX_ICONS : RADIO_ICONS;
  return isSelected ? (
    <Icon name={icons.on} />
  ) : (
    <Icon name={icons.off} color="textSecondary" />
  );
};

const OptionRow = ({ multiple, isSelected, showsMark = true, ...props }) => (
  <ListRow
    dense
    role={multiple ? 'checkbox' : 'button'}
    aria-checked={multiple ? isSelected : undefined}
    aria-selected={multiple ? undefined : isSelected}
    accessory={
      showsMark && <SelectionMark multiple={multiple} isSelected={isSelected} />
    }
    {...props}
  />
);

const OpenPickerSheet = ({
  options,
  value,
  onChange,
  onClose,
  multiple = false,
  getValue = getOptionValue,
  getLabel = getOptionLabel,
  getRowProps = getOptionRowProps,
  filterOptions,
  onCreate,
  searchable = Boolean(onCreate || filterOptions) ||
    options.length > MAX_SHORT_LIST_LENGTH,
  searchPlaceholder,
  createLabel = 'Add new',
  queryActions = [],
  clearLabel,
  header,
  empty = (
    <EmptyState
      compact
      illustration="search"
      title="Nothing to choose from yet"
    />
  ),
  ...sheetProps
}) => {
  const [query, setQuery] = useState('');
  const searchText = useDeferredValue(query.trim());
  const filterByLabel = useMemo(
    () => createSearchFilter(option => [getLabel(option), option.subtitle]),
    [getLabel],
  );
  const findMatches = filterOptions ?? filterByLabel;
  const matches = useMemo(
    () => findMatches(options, searchText),
    [findMatches, options, searchText],
  );

  const selectedValues = multiple ? (value ?? []) : [value];
  // A picker without a value starts an action, so its rows are plain.
  const showsMarks = multiple || value !== undefined || Boolean(clearLabel);
  const isVirtualized = searchable || options.length > MAX_SHORT_LIST_LENGTH;

  const closeWithValue = (nextValue, option) => {
    onClose();
    onChange(nextValue, option);
  };

  const toggleValue = (optionValue, option) => {
    const otherValues = selectedValues.filter(
      selectedValue => selectedValue !== optionValue,
    );
    onChange(
      selectedValues.includes(optionValue)
        ? otherValues
        : [...otherValues, optionValue],
      option,
    );
  };

  const selectValue = multiple ? toggleValue : closeWithValue;

  const renderOption = option => (
    <OptionRow
      title={getLabel(option)}
      multiple={multiple}
      isSelected={selectedValues.includes(getValue(option))}
      showsMark={showsMarks}
      onPress={() => selectValue(getValue(option), option)}
      {...getRowProps(option)}
    />
  );

  const createActions = onCreate
    ? [{ icon: 'add', label: createLabel, onPress: onCreate }]
    : [];
  const actionRows = (
    <>
      {[...queryActions, ...createActions].map(action => (
        <ListRow
          key={action.label}
          dense
          icon={action.icon}
          title={action.label}
          titleColor="brand"
          subtitle={searchText && `“${searchText}”`}
          onPress={() => action.onPress(query.trim())}
        />
      ))}
      {Boolean(clearLabel) && !searchText && (
        <OptionRow
          title={clearLabel}
          isSelected={!selectedValues.some(Boolean)}
          onPress={() => closeWithValue(multiple ? [] : null, null)}
        />
      )}
    </>
  );
  const emptyState = searchText ? (
    <NoMatchesState compact query={searchText} />
  ) : (
    empty
  );

  return (
    <Sheet
      scroll={!isVirtualized}
      fullHeight={isVirtualized}
      contentStyle={styles.shortList}
      footer={multiple && <Button title="Done" onPress={() => onClose()} />}
      onClose={onClose}
      {...sheetProps}
    >
      {Boolean(searchable || header) && (
        <View style={styles.header}>
          {searchable && (
            <SearchInput
              value={query}
              placeholder={searchPlaceholder}
              onChange={setQuery}
            />
          )}
          {header}
        </View>
      )}
      {isVirtualized ? (
        <VirtualList
          data={matches}
          renderItem={({ item }) => renderOption(item)}
          keyExtractor={option => String(getValue(option))}
          ListHeaderComponent={actionRows}
          ListEmptyComponent={emptyState}
          keyboardShouldPersistTaps="handled"
        />
      ) : (
        <>
          {actionRows}
          {matches.map(option => (
            <View key={String(getValue(option))}>{renderOption(option)}</View>
          ))}
          {matches.length === 0 && emptyState}
        </>
      )}
    </Sheet>
  );
};

/** Picks one of `options` and closes, or toggles several with `multiple`. The query resets on closing. */
export const PickerSheet = ({ visible = true, ...props }) =>
  visible ? <OpenPickerSheet {...props} /> : null;

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  shortList: { gap: 0, paddingHorizontal: 0 },
});
