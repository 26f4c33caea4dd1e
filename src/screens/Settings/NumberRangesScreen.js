import { Screen, Text, TopBar } from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { DOCUMENT_TYPES } from '../../features/documents/documentTypes';
import { NumberRangeList } from './components/NumberRangeList';

export const NumberRangesScreen = () => (
  <Screen
    topBar={<TopBar title="Document numbers" />}
    banner={<OfflineBanner />}
  >
    <Text color="textSecondary">
      A document gets the next number when you finalize it. No number is used
      twice.
    </Text>
    <NumberRangeList documentTypes={Object.keys(DOCUMENT_TYPES)} />
  </Screen>
);
