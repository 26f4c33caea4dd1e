import { useNavigation } from '@react-navigation/native';
import { isEditable } from '../../features/documents/documentStatus';
import { getTypeNoun } from '../../features/documents/documentTypes';
import { useRecord } from '../../features/records/recordsHooks';
import { formatHours } from '../../features/time/timeEntryRules';
import { ListRow } from '../cards';

const describeGroup = ({ document }) => {
  if (!document) {
    return { subtitle: 'Hours not billed yet', action: 'Bill hours' };
  }
  const noun = getTypeNoun(document.type);
  return isEditable(document)
    ? { subtitle: `Hours in a draft ${noun}`, action: 'Finish draft' }
    : {
        subtitle: `Hours on ${document.number ?? `a new ${noun}`}`,
        action: 'Bill hours',
      };
};

/** Opens the document that already has the group's hours, or else calls `onBill` with the group. */
export const UnbilledGroupRow = ({ group, onBill }) => {
  const navigation = useNavigation();
  const site = useRecord('site', group.siteId);
  const { subtitle, action } = describeGroup(group);
  return (
    <ListRow
      icon="more-time"
      tone="warning"
      title={site?.name ?? 'No site'}
      subtitle={subtitle}
      amount={formatHours(group.minutes)}
      badge={{ label: action, tone: 'warning' }}
      onPress={() =>
        group.document
          ? navigation.push('Document', { documentId: group.document.id })
          : onBill(group)
      }
    />
  );
};
