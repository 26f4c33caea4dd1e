import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/spacing';
import { useFormat } from '../../context/FormatContext';
import { selectTargetNotes } from '../../features/notes/notesSelectors';
import {
  useIsCollectionLoading,
  useSyncState,
} from '../../features/records/recordsHooks';
import { useExpandableList } from '../../hooks/useExpandableList';
import { joinDetails } from '../../utils/text';
import { ListCard, ListRow } from '../cards';
import {
  Button,
  ListSkeleton,
  SectionHeader,
  Text,
  Touchable,
} from '../common';
import { RejectionNotice } from '../sync/RejectionNotice';
import { NoteSheet } from './NoteSheet';

const COLLAPSED_NOTE_COUNT = 3;

const NoteRow = ({ note, onPress }) => {
  const { formatDateTime } = useFormat();
  const isPending = useSyncState(note.id) === 'pending';
  return (
    <>
      <Touchable
        style={styles.note}
        pressedStyle={styles.pressed}
        onPress={onPress}
      >
        <Text numberOfLines={12}>{note.text}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            formatDateTime(note.writtenAt),
            isPending && 'Not sent yet',
          ])}
        </Text>
      </Touchable>
      <RejectionNotice recordId={note.id} />
    </>
  );
};

/** Lists and edits the notes of a saved contact, product or site. */
export const NotesSection = ({ targetType, targetId }) => {
  const isLoading = useIsCollectionLoading('note');
  const notes = useSelector(state => selectTargetNotes(state, targetId));
  const [editedNote, setEditedNote] = useState(null);
  const { visibleItems, moreButtonProps } = useExpandableList(
    notes,
    COLLAPSED_NOTE_COUNT,
  );

  const addNote = () => setEditedNote({ targetType, targetId, text: '' });

  return (
    <>
      <SectionHeader
        title="Notes"
        actionLabel={notes.length > 0 && 'Add note'}
        onAction={addNote}
      />
      {isLoading ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListCard>
          {visibleItems.map(note => (
            <NoteRow
              key={note.id}
              note={note}
              onPress={() => setEditedNote(note)}
            />
          ))}
          {moreButtonProps && <Button {...moreButtonProps} />}
          {notes.length === 0 && (
            <ListRow
              icon="edit-note"
              tone="neutral"
              title="Add note"
              subtitle="Anything your team should know"
              chevron
              onPress={addNote}
            />
          )}
        </ListCard>
      )}
      {editedNote && (
        <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.brandTint },
});
