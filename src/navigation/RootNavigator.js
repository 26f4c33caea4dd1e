import { useSelector } from 'react-redux';
import { Preloader } from '../components/providers/Preloader';
import { selectAuthStatus } from '../features/auth/authSelectors';
import { useSignInLink } from '../features/auth/useSignInLink';
import { LaunchScreen } from '../screens/Auth/LaunchScreen';
import { RestoreFailedScreen } from '../screens/Auth/RestoreFailedScreen';
import { AuthNavigator } from './AuthNavigator';
import { MainNavigator } from './MainNavigator';

export const RootNavigator = ({ navigatorOptions }) => {
  const authStatus = useSelector(selectAuthStatus);
  const signInLink = useSignInLink(authStatus === 'signedIn');

  switch (authStatus) {
    case 'signedIn':
      return (
        <>
          <MainNavigator navigatorOptions={navigatorOptions} />
          <Preloader />
        </>
      );
    case 'signedOut':
      return (
        <AuthNavigator
          key={signInLink?.code}
          signInLink={signInLink}
          navigatorOptions={navigatorOptions}
        />
      );
    case 'failed':
      return <RestoreFailedScreen />;
    default:
      return <LaunchScreen />;
  }
};
