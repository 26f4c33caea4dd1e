import { ListCard, ListRow } from '../../../components/cards';

export const REPAIR_FIELDS = [
  {
    name: 'fault',
    icon: 'report-problem',
    label: 'Fault',
    placeholder: 'What did the customer report?',
  },
  {
    name: 'workDone',
    icon: 'build',
    label: 'Work done',
    placeholder: 'What did you do about it?',
  },
];

export const RepairCard = ({ document, onPress }) => (
  <ListCard>
    {REPAIR_FIELDS.map(({ name, icon, label, placeholder }) => (
      <ListRow
        key={name}
        chevron
        icon={icon}
        title={label}
        subtitle={document[name] || placeholder}
        onPress={() => onPress(name)}
      />
    ))}
  </ListCard>
);
