import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

const LINK_PATTERN = /^corbel:\/\/sign-in\/?\?(.+)$/;
const CODE_PATTERN = /^\d{6}$/;

export const isCompleteCode = code => CODE_PATTERN.test(code);

/** @returns {{email: string, code: string} | null} null unless `url` is a well-formed sign-in link */
export const parseSignInLink = url => {
  try {
    const params = new URLSearchParams(LINK_PATTERN.exec(url)?.[1] ?? '');
    const email = params.get('email');
    const code = params.get('code');
    return email && isCompleteCode(code) ? { email, code } : null;
  } catch {
    // React Native's URLSearchParams throws on malformed percent-encoding.
    return null;
  }
};

/** Returns the sign-in link that last opened the app. A session discards it. */
export const useSignInLink = isSignedIn => {
  const [link, setLink] = useState(null);

  useEffect(() => {
    const handleUrl = url =>
      setLink(previousLink => parseSignInLink(url) ?? previousLink);
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', event =>
      handleUrl(event.url),
    );
    return () => subscription.remove();
  }, []);

  if (isSignedIn && link) {
    setLink(null);
  }
  return link;
};
