import { useSelector } from 'react-redux';
import { RejectedMutation } from '../../../components/sync/RejectedMutation';
import { dunningCommands } from '../../../features/dunning/dunningCommands';
import { selectRejectedMutations } from '../../../features/outbox/outboxSelectors';
import { paymentCommands } from '../../../features/payments/paymentCommands';

/** Shows rejected payments and reminders, whose invoice may have left the list. */
export const RejectedCommands = () =>
  useSelector(selectRejectedMutations)
    .filter(({ name }) => name in paymentCommands || name in dunningCommands)
    .map(mutation => (
      <RejectedMutation key={mutation.id} mutation={mutation} />
    ));
