import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, Touchable } from '../../../components/common';
import { ElapsedTime } from '../../../components/time/ElapsedTime';
import { TimerSheet } from '../../../components/time/TimerSheet';
import { useTimerActions } from '../../../components/time/useTimerActions';
import { MAX_HEADER_LINE_COUNT } from '../../../constants/fonts';
import { useFormat } from '../../../context/FormatContext';
import { useRecord } from '../../../features/records/recordsHooks';
import { useTimer } from '../../../features/time/timeHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useToday } from '../../../hooks/useToday';
import { toLocalDate, toLocalTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const formatStart = (startedAt, today, { formatRelativeDate }) => {
  const date = toLocalDate(startedAt);
  const time = toLocalTime(startedAt);
  return date === today
    ? `Since ${time}`
    : `Since ${formatRelativeDate(date, today)}, ${time}`;
};

export const TimerHero = () => {
  const today = useToday();
  const format = useFormat();
  const { timer, status } = useTimer();
  const { toggle, stop, endSheet } = useTimerActions();
  const site = useRecord('site', timer.details.siteId);
  const timerSheet = useDisclosure();
  const isIdle = status === 'idle';

  const caption = isIdle
    ? 'No timer running'
    : joinDetails([
        site?.name,
        timer.details.activity,
        status === 'paused'
          ? 'Paused'
          : formatStart(timer.intervals[0].startedAt, today, format),
      ]);

  return (
    <>
      <Touchable
        accessibilityHint="Sets the site, activity and worker"
        onPress={timerSheet.open}
      >
        <Row gap="xs" justify="center">
          <Text
            variant="caption"
            color="onBrandMuted"
            align="center"
            numberOfLines={MAX_HEADER_LINE_COUNT}
            style={styles.caption}
          >
            {caption}
          </Text>
          {!isIdle && <Icon name="edit" size={14} color="onBrandMuted" />}
        </Row>
        <ElapsedTime
          variant="clock"
          color={status === 'running' ? 'onBrand' : 'onBrandMuted'}
          align="center"
          secondsProps={{ variant: 'clockSeconds', color: 'onBrandMuted' }}
        />
      </Touchable>
      {isIdle ? (
        <Button
          title="Start timer"
          icon="play-arrow"
          variant="accent"
          onPress={timerSheet.open}
        />
      ) : (
        <Row fill>
          <Button
            title={toggle.label}
            icon={toggle.icon}
            variant="onBrand"
            onPress={toggle.onPress}
          />
          <Button
            title={stop.label}
            icon={stop.icon}
            variant="accent"
            onPress={stop.onPress}
          />
        </Row>
      )}
      {timerSheet.visible && <TimerSheet onClose={timerSheet.close} />}
      {endSheet}
    </>
  );
};

const styles = StyleSheet.create({
  caption: { flexShrink: 1 },
});
