import { FormProvider } from 'react-hook-form';
import { FocusOrder } from './FocusOrder';

/** Provides `form`, the result of `useForm`, and the return-key order to the fields below it. */
export const Form = ({ form, onSubmit, children }) => (
  <FormProvider {...form}>
    <FocusOrder onSubmit={onSubmit}>{children}</FocusOrder>
  </FormProvider>
);
