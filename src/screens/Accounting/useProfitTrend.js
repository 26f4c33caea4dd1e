import { useGetLedgerReportQuery } from '../../features/accounting/accountingApi';
import { findTrendPeriod } from '../../features/accounting/profitTrend';
import { useToday } from '../../hooks/useToday';

/**
 * Loads the trailing months while the period of `report` has only just begun.
 * Returns null if they do not apply or failed, and no `report` while they load.
 */
export const useProfitTrend = report => {
  const period = findTrendPeriod(report, useToday());
  const { currentData, isError } = useGetLedgerReportQuery(
    { name: 'profit-and-loss', ...period },
    { skip: !period },
  );
  return period && !isError ? { report: currentData?.result } : null;
};
