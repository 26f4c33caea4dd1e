import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Button, Notice, Text } from '../../components/common';
import { Form, FormTextField } from '../../components/forms';
import {
  selectIsSessionExpired,
  selectSessionEmail,
} from '../../features/auth/authSelectors';
import { requestSignInCode } from '../../features/auth/authThunks';
import { AuthLayout } from './components/AuthLayout';
import { RequestNotice } from './components/RequestNotice';
import { useSignInRequest } from './useSignInRequest';

export const SignInScreen = ({ navigation, route }) => {
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const sessionEmail = useSelector(selectSessionEmail);
  const form = useForm({
    defaultValues: { email: route.params?.email ?? sessionEmail ?? '' },
  });
  const { sendRequest, isPending, isSlow, error, canRetry } =
    useSignInRequest();

  const requestCode = form.handleSubmit(async values => {
    if (isPending) {
      return;
    }
    const email = values.email.trim();
    const requestError = await sendRequest(requestSignInCode(email));
    if (!requestError) {
      navigation.navigate('SignInCode', { email });
    }
  });

  return (
    <AuthLayout title="Sign in or get started">
      {isSessionExpired ? (
        <Notice
          tone="info"
          icon="lock-clock"
          message="You were signed out. Your changes are still on this phone, and are sent when you sign in again."
        />
      ) : (
        <Text color="textSecondary">
          We’ll e-mail you a code. There’s no password to remember.
        </Text>
      )}
      <Form form={form} onSubmit={requestCode}>
        <FormTextField
          name="email"
          label="E-mail"
          kind="email"
          placeholder="you@company.com"
          required="Enter your e-mail address."
        />
      </Form>
      <RequestNotice isSlow={isSlow} error={error} />
      <Button
        title={canRetry ? 'Retry' : 'Send code'}
        loading={isPending}
        onPress={requestCode}
      />
    </AuthLayout>
  );
};
