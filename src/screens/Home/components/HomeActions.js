import { useNavigation } from '@react-navigation/native';
import { QuickActions } from '../../../components/cards';
import { TimerSheet } from '../../../components/time/TimerSheet';
import { useTimerActions } from '../../../components/time/useTimerActions';
import { useTimer } from '../../../features/time/timeHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';

export const HomeActions = ({ onNewDocument }) => {
  const navigation = useNavigation();
  const { status } = useTimer();
  const { stop, endSheet } = useTimerActions();
  const timerSheet = useDisclosure();

  return (
    <>
      <QuickActions
        actions={[
          { icon: 'note-add', label: 'New document', onPress: onNewDocument },
          status === 'idle'
            ? {
                icon: 'play-arrow',
                label: 'Start timer',
                onPress: timerSheet.open,
              }
            : { ...stop, label: 'Stop timer', tone: 'warning' },
          {
            icon: 'person-add',
            label: 'New contact',
            onPress: () => navigation.navigate('ContactEdit'),
          },
          {
            icon: 'square-foot',
            label: 'Measure',
            onPress: () => navigation.navigate('Measure'),
          },
        ]}
      />
      {timerSheet.visible && <TimerSheet onClose={timerSheet.close} />}
      {endSheet}
    </>
  );
};
