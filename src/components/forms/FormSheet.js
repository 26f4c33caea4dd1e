import { FormProvider, useFormState } from 'react-hook-form';
import { useDialog } from '../../context/DialogContext';
import { DISCARD_CHANGES_DIALOG } from '../../hooks/useUnsavedChangesGuard';
import { Button, Divider, Notice } from '../common';
import { Sheet } from '../modals';
import { FocusOrder } from './FocusOrder';
import { useFormSubmit } from './useFormSubmit';

const OpenFormSheet = ({
  form,
  onClose,
  onSubmit,
  submitLabel = 'Save',
  submitDisabled,
  summary,
  children,
  ...sheetProps
}) => {
  const dialog = useDialog();
  const { isDirty } = useFormState({ control: form.control });
  const { submit, submitError, isSubmitting } = useFormSubmit(form, onSubmit);

  const requestClose = async () => {
    if (!isDirty || (await dialog.confirm(DISCARD_CHANGES_DIALOG))) {
      form.reset();
      onClose();
    }
  };

  const footer = (
    <>
      {Boolean(summary) && <Divider />}
      {summary}
      {submitError && <Notice tone="danger" message={submitError} />}
      <Button
        title={submitLabel}
        loading={isSubmitting}
        disabled={submitDisabled}
        onPress={submit}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Sheet footer={footer} onClose={requestClose} {...sheetProps}>
        <FocusOrder onSubmit={submitDisabled ? undefined : submit}>
          {children}
        </FocusOrder>
      </Sheet>
    </FormProvider>
  );
};

/** A sheet for `form` that asks before discarding changes. `onSubmit` is responsible for closing it. */
export const FormSheet = ({ visible = true, ...props }) =>
  visible ? <OpenFormSheet {...props} /> : null;
