import { useEffect, useState } from 'react';
import { Text } from '../../../components/common';
import { TextLink } from './TextLink';

const TICK_INTERVAL_MS = 1000;

/** Counts down to the timestamp `availableAt`, so time spent in the mail app counts too. */
export const ResendButton = ({ availableAt, disabled, onPress }) => {
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.ceil((availableAt - now) / 1000);
  const isAvailable = remainingSeconds <= 0;

  useEffect(() => {
    if (isAvailable) {
      return undefined;
    }
    const intervalId = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isAvailable]);

  return isAvailable ? (
    <TextLink title="Send a new code" disabled={disabled} onPress={onPress} />
  ) : (
    <Text variant="caption" color="textSecondary">
      Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
    </Text>
  );
};
