import { useNavigation } from '@react-navigation/native';

/** Returns the route name and parameters of the form that edits `entry`. */
export const getManualEntryRoute = entry =>
  entry.isOpeningBalance
    ? ['OpeningBalances']
    : ['ManualEntry', { manualEntryId: entry.id }];

/** Returns a function that lists the entries of `period` that match a filter of GET /journal-entries. */
export const useOpenEntries = period => {
  const navigation = useNavigation();
  return (title, filter) =>
    navigation.push('JournalEntries', { title, ...period, ...filter });
};
