import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useDialog } from '../../context/DialogContext';
import { useRecord } from '../../features/records/recordsHooks';
import { useTimer } from '../../features/time/timeHooks';
import {
  discardTimer,
  setTimerDetails,
  startTimer,
} from '../../features/time/timerThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { trimFields } from '../../utils/recordFields';
import { IconButton } from '../common';
import { FormSheet } from '../forms';
import { WorkDetailFields } from './WorkDetailFields';

/** Starts the timer with the details of the last one, or changes those of the active timer. */
export const TimerSheet = ({ onClose }) => {
  const dispatch = useDispatch();
  const dialog = useDialog();
  const { timer, status } = useTimer();
  const site = useRecord('site', timer.details.siteId);
  const isIdle = status === 'idle';
  const keepsSite = site && !(isIdle && site.archivedAt);
  const form = useForm({
    defaultValues: { ...timer.details, siteId: keepsSite ? site.id : null },
  });

  const saveDetails = async values => {
    const details = trimFields(values);
    await dispatch(isIdle ? startTimer(details) : setTimerDetails(details));
    onClose();
  };

  const confirmDiscard = useAsyncAction(async () => {
    const isConfirmed = await dialog.confirm({
      title: 'Discard this timer?',
      message: 'Its time won’t be saved.',
      confirmLabel: 'Discard',
      destructive: true,
    });
    if (isConfirmed) {
      onClose();
      await dispatch(discardTimer());
    }
  });

  return (
    <FormSheet
      form={form}
      title="What are you working on?"
      submitLabel={isIdle ? 'Start' : 'Save'}
      actions={
        !isIdle && (
          <IconButton
            icon="delete-outline"
            label="Discard timer"
            onPress={confirmDiscard}
          />
        )
      }
      onSubmit={saveDetails}
      onClose={onClose}
    >
      <WorkDetailFields />
    </FormSheet>
  );
};
