import { useContext } from 'react';
import { ScrollBody } from '../../../components/common';
import { BottomPaddingContext } from '../../../components/common/Screen';
import { useGetLedgerReportQuery } from '../../../features/accounting/accountingApi';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import {
  QueryFallback,
  StaleNotice,
} from '../../../components/sync/QueryStates';

/** Loads the report that `request` names, and shows it with `Report` between `header` and `footer`. */
export const ReportBody = ({ request, Report, header, footer }) => {
  const query = useGetLedgerReportQuery(request);
  const refreshControl = useRefreshControl(query.refetch);
  const paddingBottom = useContext(BottomPaddingContext);
  const report = query.currentData?.result;

  return (
    <ScrollBody
      refreshControl={refreshControl}
      contentStyle={{ paddingBottom }}
    >
      {header}
      <StaleNotice data={query.currentData} />
      {report ? <Report report={report} /> : <QueryFallback query={query} />}
      {footer}
    </ScrollBody>
  );
};
