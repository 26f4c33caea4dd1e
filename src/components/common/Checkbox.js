import { IconButton } from './IconButton';

export const Checkbox = ({ checked, onChange, ...props }) => (
  <IconButton
    role="checkbox"
    aria-checked={checked}
    icon={checked ? 'check-box' : 'check-box-outline-blank'}
    color={checked ? 'brand' : 'textSecondary'}
    onPress={() => onChange(!checked)}
    {...props}
  />
);
