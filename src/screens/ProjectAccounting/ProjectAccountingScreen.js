import { useDispatch } from 'react-redux';
import { HeroFigure } from '../../components/cards';
import {
  BottomBar,
  Button,
  EmptyState,
  Screen,
  TopBar,
} from '../../components/common';
import { QueryFallback, StaleNotice } from '../../components/sync/QueryStates';
import { useFormat } from '../../context/FormatContext';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import {
  shareProjectAccountingPdf,
  useGetProjectAccountingQuery,
} from '../../features/projects/projectsApi';
import { useRecord } from '../../features/records/recordsHooks';
import { useIsOnline } from '../../features/sync/syncHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { MarginBreakdown } from './components/MarginBreakdown';
import { ProjectFigures } from './components/ProjectFigures';
import { ProjectNotices } from './components/ProjectNotices';
import { ProjectRecords } from './components/ProjectRecords';

const hasFigures = ({ documentIds, billIds, minutes }) =>
  documentIds.length > 0 || billIds.length > 0 || minutes > 0;

const MarginHero = ({ report: { margin, marginPct } }) => {
  const { formatMoney, formatPercent } = useFormat();
  return (
    <HeroFigure
      label="Margin so far, excl. VAT"
      value={formatMoney(margin)}
      badge={
        marginPct && {
          label: formatPercent(marginPct),
          tone: Number(margin) < 0 ? 'danger' : 'success',
        }
      }
    />
  );
};

const ProjectReport = ({ report, site }) =>
  hasFigures(report) ? (
    <>
      <ProjectNotices report={report} siteId={site?.id} />
      <ProjectFigures report={report} />
      <MarginBreakdown report={report} />
      <ProjectRecords report={report} site={site} />
    </>
  ) : (
    <EmptyState
      illustration="ledger"
      title="No figures yet"
      message="Offers, invoices, hours and supplier bills for this site add up here."
    />
  );

/** The route's parameters are `{orderId}` or `{siteId}`. */
export const ProjectAccountingScreen = ({ route: { params: project } }) => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const order = useRecord('document', project.orderId);
  const site = useRecord('site', project.siteId ?? order?.siteId);
  const query = useGetProjectAccountingQuery(project, {
    refetchOnMountOrArgChange: true,
  });
  const report = query.currentData?.result;
  const hasReport = Boolean(report) && hasFigures(report);
  const title = order ? getDocumentTitle(order) : site?.name;

  const sharePdf = useAsyncAction(() =>
    dispatch(shareProjectAccountingPdf(project, order?.number ?? title)),
  );

  return (
    <Screen
      topBar={
        <TopBar title="Project accounting" subtitle={title}>
          {hasReport && <MarginHero report={report} />}
        </TopBar>
      }
      bottomBar={
        hasReport && (
          <BottomBar>
            <Button
              icon="ios-share"
              title={isOnline ? 'Share PDF' : 'The PDF needs a connection'}
              disabled={!isOnline}
              onPress={sharePdf}
            />
          </BottomBar>
        )
      }
      onRefresh={query.refetch}
    >
      <StaleNotice data={query.currentData} />
      {report ? (
        <ProjectReport report={report} site={site} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
};
