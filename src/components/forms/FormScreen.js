import { useFormState } from 'react-hook-form';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { BottomBar, Button, Notice, Screen, TopBar } from '../common';
import { Form } from './Form';
import { useFormSubmit } from './useFormSubmit';

/** A screen for `form`. It asks before discarding changes, except while `onSubmit` runs, which may navigate. */
export const FormScreen = ({
  form,
  title,
  subtitle,
  onSubmit,
  submitLabel = 'Save',
  actions,
  banner,
  caption,
  figure,
  scroll,
  children,
}) => {
  const { isDirty } = useFormState({ control: form.control });

  const { submit, submitError, isSubmitting } = useFormSubmit(
    form,
    async values => {
      await onSubmit(values);
      form.reset(form.getValues(), { keepValues: true });
    },
  );

  useUnsavedChangesGuard(isDirty && !isSubmitting);

  return (
    <Form form={form} onSubmit={submit}>
      <Screen
        topBar={<TopBar title={title} subtitle={subtitle} actions={actions} />}
        scroll={scroll}
        banner={banner}
        bottomBar={
          <BottomBar
            caption={caption}
            figure={figure}
            header={
              submitError && <Notice tone="danger" message={submitError} />
            }
          >
            <Button
              title={submitLabel}
              loading={isSubmitting}
              onPress={submit}
            />
          </BottomBar>
        }
      >
        {children}
      </Screen>
    </Form>
  );
};
