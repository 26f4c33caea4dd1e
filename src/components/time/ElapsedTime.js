import { StyleSheet } from 'react-native';
import { useTimer } from '../../features/time/timeHooks';
import { calculateElapsedMs } from '../../features/time/timer';
import { useNow } from '../../hooks/useNow';
import { formatDuration } from '../../utils/dates';
import { Text } from '../common';

const SECOND_MS = 1000;
const SECONDS_PER_MINUTE = 60;

/** The timer's worked time as H:mm:ss. Props style the text, and `secondsProps` the seconds. */
export const ElapsedTime = ({ secondsProps, ...props }) => {
  const { timer, status } = useTimer();
  const now = useNow(SECOND_MS, status === 'running');
  const secondCount = Math.floor(calculateElapsedMs(timer, now) / SECOND_MS);
  return (
    <Text
      role="timer"
      maxFontSizeMultiplier={1.2}
      style={styles.digits}
      {...props}
    >
      {formatDuration(Math.floor(secondCount / SECONDS_PER_MINUTE))}
      <Text maxFontSizeMultiplier={1.2} style={styles.digits} {...secondsProps}>
        :{String(secondCount % SECONDS_PER_MINUTE).padStart(2, '0')}
      </Text>
    </Text>
  );
};

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
