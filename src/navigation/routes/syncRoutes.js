import { DevicesScreen } from '../../screens/Settings/DevicesScreen';
import { ConflictScreen } from '../../screens/Sync/ConflictScreen';
import { SyncScreen } from '../../screens/Sync/SyncScreen';

export const syncRoutes = {
  Devices: DevicesScreen,
  Sync: SyncScreen,
  SyncConflict: ConflictScreen,
};
