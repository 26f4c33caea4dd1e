import { AccountAssignmentsScreen } from '../../screens/Accounting/AccountAssignmentsScreen';
import { AccountingScreen } from '../../screens/Accounting/AccountingScreen';
import { AccountLedgerScreen } from '../../screens/Accounting/AccountLedgerScreen';
import { DatevExportScreen } from '../../screens/Accounting/DatevExportScreen';
import { JournalEntriesScreen } from '../../screens/Accounting/JournalEntriesScreen';
import { ManualEntryScreen } from '../../screens/Accounting/ManualEntryScreen';
import { OpeningBalancesScreen } from '../../screens/Accounting/OpeningBalancesScreen';
import { BillEditScreen } from '../../screens/Bills/BillEditScreen';
import { BillScreen } from '../../screens/Bills/BillScreen';
import { BillsScreen } from '../../screens/Bills/BillsScreen';

export const accountingRoutes = {
  AccountAssignments: AccountAssignmentsScreen,
  Accounting: AccountingScreen,
  AccountLedger: AccountLedgerScreen,
  Bill: BillScreen,
  BillEdit: BillEditScreen,
  Bills: BillsScreen,
  DatevExport: DatevExportScreen,
  JournalEntries: JournalEntriesScreen,
  ManualEntry: ManualEntryScreen,
  OpeningBalances: OpeningBalancesScreen,
};
