import { BillOfQuantitiesMenu } from '../../../components/documents/BillOfQuantitiesMenu';
import { BidSheet } from '../../../components/tenders/BidSheet';
import { FinalizeSheet } from './FinalizeSheet';
import { HeaderSheet } from './HeaderSheet';
import { LineSourceSheet } from './LineSourceSheet';
import { MeasurementSourceSheet } from './MeasurementSourceSheet';
import { MoveSheet } from './MoveSheet';
import { PositionMenu } from './PositionMenu';
import { PositionSheet } from './PositionSheet';
import { QuantitiesSheet } from './QuantitiesSheet';
import { RepairSheet } from './RepairSheet';
import { SampleSourceSheet } from './SampleSourceSheet';
import { SaveToCatalogSheet } from './SaveToCatalogSheet';
import { TimeSourceSheet } from './TimeSourceSheet';

/** Opened by `editor.openSheet(name, props)`. Each receives `editor` and `onClose` as well. */
export const EDITOR_SHEETS = {
  bid: BidSheet,
  billOfQuantities: BillOfQuantitiesMenu,
  finalize: FinalizeSheet,
  header: HeaderSheet,
  lineSource: LineSourceSheet,
  measurement: MeasurementSourceSheet,
  move: MoveSheet,
  position: PositionSheet,
  positionMenu: PositionMenu,
  quantities: QuantitiesSheet,
  repair: RepairSheet,
  sample: SampleSourceSheet,
  saveToCatalog: SaveToCatalogSheet,
  time: TimeSourceSheet,
};
