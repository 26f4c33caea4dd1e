import { useRef, useState } from 'react';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const FALLBACK_MESSAGE = 'This couldn’t be saved. Please try again.';

/**
 * `submit` validates `form` and awaits `onSubmit(values)`, ignoring calls while
 * one is in progress. A rejection becomes `submitError` and field errors.
 */
export const useFormSubmit = (form, onSubmit) => {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [submitError, setSubmitError] = useState(null);
  const isInProgressRef = useRef(false);
  useErrorAnnouncement(submitError);

  const submit = async () => {
    if (isInProgressRef.current) {
      return;
    }
    isInProgressRef.current = true;
    setIsSubmitting(true);
    setSubmitError(null);
    // A server error on a value without a mounted field would otherwise block every retry.
    form.clearErrors();
    try {
      await form.handleSubmit(values => onSubmit(values))();
    } catch (error) {
      setSubmitError(error.message || FALLBACK_MESSAGE);
      Object.entries(error.fieldErrors ?? {}).forEach(
        ([field, message], index) =>
          form.setError(
            field,
            { type: 'server', message },
            { shouldFocus: index === 0 },
          ),
      );
    } finally {
      isInProgressRef.current = false;
      setIsSubmitting(false);
    }
  };

  return { submit, submitError, isSubmitting };
};
