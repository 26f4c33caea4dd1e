import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  BottomBar,
  Button,
  EmptyState,
  Screen,
  Text,
  TopBar,
} from '../../components/common';
import { useToast } from '../../context/ToastContext';
import { getConflictKey } from '../../features/outbox/conflicts';
import { selectMutationLabel } from '../../features/outbox/mutationLabels';
import { selectMutation } from '../../features/outbox/outboxSelectors';
import { resolveConflict } from '../../features/outbox/outboxThunks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ConflictChoice } from './components/ConflictChoice';

const TITLE = 'Compare versions';

export const ConflictScreen = ({ navigation, route }) => {
  const { mutationId } = route.params;
  const dispatch = useDispatch();
  const { showToast } = useToast();
  const mutation = useSelector(state => selectMutation(state, mutationId));
  const label = useSelector(
    state => mutation && selectMutationLabel(state, mutation),
  );
  const [choices, setChoices] = useState({});

  const saveChoices = useAsyncAction(async () => {
    await dispatch(resolveConflict({ mutationId, choices }));
    showToast('Your choice is saved');
    navigation.goBack();
  });

  const conflicts = mutation?.rejection?.conflicts;
  if (!conflicts) {
    return (
      <Screen topBar={<TopBar title={TITLE} />}>
        <EmptyState
          illustration="done"
          title="All settled"
          message="There is nothing left to choose."
        />
      </Screen>
    );
  }

  const choiceCount = Object.keys(choices).length;
  return (
    <Screen
      topBar={<TopBar title={TITLE} subtitle={label} />}
      bottomBar={
        <BottomBar
          caption="Chosen"
          figure={`${choiceCount} of ${conflicts.length}`}
        >
          <Button
            title="Keep chosen"
            disabled={choiceCount < conflicts.length}
            onPress={saveChoices}
          />
        </BottomBar>
      }
    >
      <Text color="textSecondary">
        These details were also changed on another device. Choose what to keep.
        All other changes from both are kept.
      </Text>
      {conflicts.map(conflict => {
        const key = getConflictKey(conflict);
        return (
          <ConflictChoice
            key={key}
            entityType={mutation.entityType}
            conflict={conflict}
            choice={choices[key]}
            onChange={choice => setChoices({ ...choices, [key]: choice })}
          />
        );
      })}
    </Screen>
  );
};
