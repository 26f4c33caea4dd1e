import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { deleteRecord, saveRecord } from '../../features/records/recordsThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createId } from '../../utils/ids';
import { IconButton } from '../common';
import { FormSheet, FormTextField } from '../forms';

/** Edits `note`, which is new if it has no ID. */
export const NoteSheet = ({ note, onClose }) => {
  const dispatch = useDispatch();
  const dialog = useDialog();
  const { showToast } = useToast();
  const form = useForm({ defaultValues: { text: note.text } });
  const isNew = !note.id;

  const saveNote = async ({ text }) => {
    const changes = {
      ...(isNew && { ...note, writtenAt: new Date().toISOString() }),
      text: text.trim(),
    };
    await dispatch(
      saveRecord({ entityType: 'note', id: note.id ?? createId(), changes }),
    );
    showToast('Note saved');
    onClose();
  };

  const deleteNote = useAsyncAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: 'Delete this note?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord({ entityType: 'note', id: note.id }));
      showToast('Note deleted');
      onClose();
    }
  });

  return (
    <FormSheet
      form={form}
      title={isNew ? 'New note' : 'Edit note'}
      submitLabel="Save note"
      actions={
        !isNew && (
          <IconButton
            icon="delete-outline"
            label="Delete note"
            onPress={deleteNote}
          />
        )
      }
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormTextField
        name="text"
        label="Note"
        hint="Only your company sees notes. They never print."
        multiline
        autoFocus={isNew}
        required="Write a note."
      />
    </FormSheet>
  );
};
