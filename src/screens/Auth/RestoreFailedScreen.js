import { useDispatch, useSelector } from 'react-redux';
import { Button, Illustration, Stack, Text } from '../../components/common';
import { selectAuthError } from '../../features/auth/authSelectors';
import { restoreSession } from '../../features/auth/authThunks';
import { AuthLayout } from './components/AuthLayout';

export const RestoreFailedScreen = () => {
  const dispatch = useDispatch();
  const error = useSelector(selectAuthError);
  return (
    <AuthLayout title="Corbel couldn’t open">
      <Text color="textSecondary">{error.message}</Text>
      <Stack align="center">
        <Illustration name="error" />
      </Stack>
      <Button
        icon="refresh"
        title="Retry"
        onPress={() => dispatch(restoreSession())}
      />
    </AuthLayout>
  );
};
