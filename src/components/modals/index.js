export { ActionMenu } from './ActionMenu';
export { CalendarSheet } from './CalendarSheet';
export { Overlay } from './Overlay';
export { OverlayTitle } from './OverlayTitle';
export { PickerSheet } from './PickerSheet';
export { Sheet } from './Sheet';
