import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { spacing } from '../../constants/spacing';
import { isEditOfDeletedRecord } from '../../features/outbox/mutations';
import { retryMutation } from '../../features/outbox/outboxThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button, Row } from '../common';
import { useDiscardMutation } from './useDiscardMutation';

// Repeating the request cannot cure these.
const PERMANENT_REJECTION_CODES = [
  'feed_reset',
  'signed_content_changed',
  'totals_changed',
];

/** The ways to continue after a mutation failed. */
export const FailureActions = ({ mutation, onEdit }) => {
  const dispatch = useDispatch();
  const navigation = useContext(NavigationContext);
  const discardMutation = useDiscardMutation();
  const sendAgain = useAsyncAction(() => dispatch(retryMutation(mutation.id)));
  const { code, conflicts, copyId } = mutation.rejection ?? {};
  const isNotice = mutation.kind === 'notice';

  const getMainAction = () => {
    if (copyId) {
      return {
        title: 'Open copy',
        onPress: () => navigation.push('Document', { documentId: copyId }),
      };
    }
    if (conflicts) {
      return {
        title: 'Compare versions',
        onPress: () =>
          navigation.navigate('SyncConflict', { mutationId: mutation.id }),
      };
    }
    if (code === 'children_changed') {
      return { title: 'Delete anyway', onPress: sendAgain };
    }
    return {
      title: isEditOfDeletedRecord(mutation) ? 'Restore' : 'Try again',
      onPress: sendAgain,
    };
  };

  return (
    <Row gap="sm" wrap style={styles.actions}>
      {!PERMANENT_REJECTION_CODES.includes(code) && (
        <Button size="small" variant="outline" {...getMainAction()} />
      )}
      {onEdit && (
        <Button size="small" variant="outline" title="Edit" onPress={onEdit} />
      )}
      <Button
        size="small"
        variant={isNotice ? 'text' : 'dangerText'}
        title={isNotice ? 'Dismiss' : 'Discard'}
        onPress={() => discardMutation(mutation)}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.xs },
});
