import { FinalizeSheet } from './FinalizeSheet';
import { HeaderSheet } from './HeaderSheet';
import { LineSourceSheet } from './LineSourceSheet';
import { PositionMenu } from './PositionMenu';
import { PositionSheet } from './PositionSheet';

/** Opened by `editor.openSheet(name, props)`. Each receives `editor` and `onClose` as well. */
export const EDITOR_SHEETS = {
  finalize: FinalizeSheet,
  header: HeaderSheet,
  lineSource: LineSourceSheet,
  position: PositionSheet,
  positionMenu: PositionMenu,
};
