import { shallowEqual, useSelector } from 'react-redux';
import { selectFailuresAffecting } from '../../features/outbox/outboxSelectors';
import { RejectedMutation } from './RejectedMutation';

/** Shows the failed mutations of a record, and those that its own wait for. */
export const RejectionNotice = ({ recordId }) => {
  const mutations = useSelector(
    state => selectFailuresAffecting(state, recordId),
    shallowEqual,
  );
  return mutations.map(mutation => (
    <RejectedMutation key={mutation.id} mutation={mutation} />
  ));
};
