import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../components/common';
import { CodeInput } from '../../components/forms';
import { spacing } from '../../constants/spacing';
import { useToast } from '../../context/ToastContext';
import {
  requestSignInCode,
  verifySignInCode,
} from '../../features/auth/authThunks';
import { isCompleteCode } from '../../features/auth/useSignInLink';
import { AuthLayout } from './components/AuthLayout';
import { RequestNotice } from './components/RequestNotice';
import { ResendButton } from './components/ResendButton';
import { TextLink } from './components/TextLink';
import { useSignInRequest } from './useSignInRequest';

const RESEND_DELAY_MS = 30_000;

/** The route has a `code` when the sign-in link opened it. */
export const SignInCodeScreen = ({ navigation, route }) => {
  const { email, code: linkCode } = route.params;
  const { showToast } = useToast();
  const { sendRequest, isPending, isSlow, error, canRetry } =
    useSignInRequest();
  const [code, setCode] = useState(linkCode ?? '');
  const [resendAt, setResendAt] = useState(() =>
    linkCode ? 0 : Date.now() + RESEND_DELAY_MS,
  );

  const verifyCode = useCallback(
    async enteredCode => {
      const requestError = await sendRequest(
        verifySignInCode({ email, code: enteredCode }),
      );
      if (requestError?.status === 401) {
        setCode('');
      }
      if (requestError?.code === 'code_expired') {
        setResendAt(0);
      }
    },
    [email, sendRequest],
  );

  useEffect(() => {
    if (linkCode) {
      verifyCode(linkCode);
    }
  }, [linkCode, verifyCode]);

  const resendCode = async () => {
    const requestError = await sendRequest(requestSignInCode(email));
    if (!requestError) {
      setCode('');
      setResendAt(Date.now() + RESEND_DELAY_MS);
      showToast('We sent you a new code');
    }
  };

  return (
    <AuthLayout
      title={linkCode && isPending ? 'Signing you in' : 'Check your e-mail'}
    >
      <View>
        <Text color="textSecondary">We sent a 6-digit code to</Text>
        <Text variant="bodyStrong">{email}</Text>
      </View>
      <CodeInput
        label="Sign-in code"
        autoFocus={!linkCode}
        value={code}
        onChange={setCode}
        onComplete={isPending ? undefined : verifyCode}
      />
      <RequestNotice isSlow={isSlow} error={error} />
      <Button
        title={canRetry && isCompleteCode(code) ? 'Retry' : 'Sign in'}
        loading={isPending}
        disabled={!isCompleteCode(code)}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        <ResendButton
          key={resendAt}
          availableAt={resendAt}
          disabled={isPending}
          onPress={resendCode}
        />
        <TextLink title="Change e-mail" onPress={() => navigation.goBack()} />
      </View>
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
