import { useDispatch, useSelector } from 'react-redux';
import { Button, Text } from '../../components/common';
import { selectAuthError } from '../../features/auth/authSelectors';
import { restoreSession } from '../../features/auth/authThunks';
import { AuthLayout } from './components/AuthLayout';

export const RestoreFailedScreen = () => {
  const dispatch = useDispatch();
  const error = useSelector(selectAuthError);
  return (
    <AuthLayout title="Corbel couldn’t open">
      <Text color="textSecondary">{error.message}</Text>
      <Button title="Retry" onPress={() => dispatch(restoreSession())} />
    </AuthLayout>
  );
};
