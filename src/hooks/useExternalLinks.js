import { Linking, Platform } from 'react-native';
import { useToast } from '../context/ToastContext';

const MAPS_URL_PREFIX = Platform.select({
  ios: 'maps:?q=',
  default: 'geo:0,0?q=',
});

/** Drops formatting and the trunk prefix in numbers such as "+49 (0)30 1234". */
const toDialString = phone =>
  phone.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');

/** Opens the device's phone, mail and maps apps. */
export const useExternalLinks = () => {
  const { showToast } = useToast();

  const openUrl = (url, failureMessage) =>
    Linking.openURL(url).catch(() =>
      showToast(failureMessage, { tone: 'danger' }),
    );

  return {
    dialPhone: phone =>
      openUrl(`tel:${toDialString(phone)}`, 'This device can’t make calls.'),
    composeEmail: email =>
      openUrl(
        `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
        'No e-mail app is set up on this device.',
      ),
    openMaps: query =>
      openUrl(
        MAPS_URL_PREFIX + encodeURIComponent(query),
        'No maps app is installed on this device.',
      ),
  };
};
