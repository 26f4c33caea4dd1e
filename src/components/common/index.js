export { Badge } from './Badge';
export { BottomBar } from './BottomBar';
export { Button } from './Button';
export { Checkbox } from './Checkbox';
export { Chip, ChipRow, ChoiceChips, FilterChip } from './Chip';
export { CollapsibleSection } from './CollapsibleSection';
export { EmptyState } from './EmptyState';
export { ErrorBoundary } from './ErrorBoundary';
export { Fab } from './Fab';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Illustration } from './Illustration';
export { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
export { Divider, Row, Stack } from './Layout';
export { Logo } from './Logo';
export { Banner, Notice } from './Notice';
export { ProgressBar } from './ProgressBar';
export { Screen } from './Screen';
export {
  ErrorState,
  NoMatchesState,
  OfflineState,
  PermissionState,
} from './ScreenStates';
export { ScrollBody } from './ScrollBody';
export { SearchInput } from './SearchInput';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { ListSkeleton, Skeleton } from './Skeleton';
export { SvgText } from './SvgText';
export { Text } from './Text';
export { TextInput } from './TextInput';
export { TopBar } from './TopBar';
export { Touchable } from './Touchable';
export { VirtualList } from './VirtualList';
