import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/cards';
import { IconButton } from '../../../components/common';
import { ElapsedTime } from '../../../components/time/ElapsedTime';
import { useTimerActions } from '../../../components/time/useTimerActions';
import { useRecord } from '../../../features/records/recordsHooks';
import { useTimer } from '../../../features/time/timeHooks';
import { joinDetails } from '../../../utils/text';

const STATUS_PROPS = {
  running: { title: 'Timer running', tone: 'success' },
  paused: { title: 'Timer paused', tone: 'warning' },
};

export const ActiveTimerCard = () => {
  const navigation = useNavigation();
  const { timer, status } = useTimer();
  const { toggle } = useTimerActions();
  const site = useRecord('site', timer.details.siteId);

  if (status === 'idle') {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="timer"
        {...STATUS_PROPS[status]}
        subtitle={joinDetails([site?.name, timer.details.activity])}
        accessory={
          <ElapsedTime
            variant="title"
            secondsProps={{ variant: 'section', color: 'textSecondary' }}
          />
        }
        trailing={<IconButton {...toggle} />}
        onPress={() => navigation.navigate('Time')}
      />
    </ListCard>
  );
};
