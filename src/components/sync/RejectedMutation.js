import { useSelector } from 'react-redux';
import { selectMutationLabel } from '../../features/outbox/mutationLabels';
import { Notice } from '../common';
import { FailureActions } from './FailureActions';
import { describeFailure } from './syncStatus';

/** Says why a mutation was not applied, and offers the ways to continue. */
export const RejectedMutation = ({ mutation }) => {
  const label = useSelector(state => selectMutationLabel(state, mutation));
  const isNotice = mutation.kind === 'notice';
  return (
    <Notice
      tone={isNotice ? 'warning' : 'danger'}
      title={isNotice ? label : `Not synced: ${label}`}
      message={describeFailure(mutation)}
    >
      <FailureActions mutation={mutation} />
    </Notice>
  );
};
