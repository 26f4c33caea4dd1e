import { useMemo, useState } from 'react';
import { Card, QuickActions } from '../../components/cards';
import {
  BottomBar,
  Button,
  IconButton,
  ListSkeleton,
  Screen,
  SectionHeader,
  Stack,
  TopBar,
} from '../../components/common';
import { BillOfQuantitiesMenu } from '../../components/documents/BillOfQuantitiesMenu';
import { SendSheet } from '../../components/documents/SendSheet';
import { TotalsRows } from '../../components/documents/TotalsRows';
import { ActionMenu } from '../../components/modals';
import { useReceivableActions } from '../../components/payments/useReceivableActions';
import { PositionList } from '../../components/positions/PositionList';
import { useCollapsedGroups } from '../../components/positions/useCollapsedGroups';
import { useCopyRows } from '../../components/positions/useCopyRows';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { BidSheet } from '../../components/tenders/BidSheet';
import { useJobDocuments } from '../../features/documents/documentsHooks';
import {
  DOCUMENT_TYPES,
  getDocumentTitle,
} from '../../features/documents/documentTypes';
import { isAwaitingDecision } from '../../features/documents/nextStep';
import { buildOutline } from '../../features/positions/outline';
import {
  useDocumentPositions,
  useRecord,
} from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { joinDetails } from '../../utils/text';
import { ConvertMenu } from './components/ConvertMenu';
import { ConvertSheet } from './components/ConvertSheet';
import { DetailsCard } from './components/DetailsCard';
import { DocumentBanner } from './components/DocumentBanner';
import { DocumentHero } from './components/DocumentHero';
import { HistorySection } from './components/HistorySection';
import { OfferDecisionCard } from './components/OfferDecisionCard';
import { RepairCard } from './components/RepairCard';
import { TimeEntriesSection } from './components/TimeEntriesSection';
import { useDetailActions } from './useDetailActions';

/** Each sheet receives `document`, `openSheet`, `onClose` and the props it was opened with. */
const DETAIL_SHEETS = {
  bid: BidSheet,
  billOfQuantities: BillOfQuantitiesMenu,
  conversionQuestions: ConvertSheet,
  convert: ConvertMenu,
  send: SendSheet,
};

// A longer title wraps beside the actions of the top bar, often inside the number.
const MAX_TITLE_LENGTH = 18;

const buildHeading = (document, contact) => {
  const title = getDocumentTitle(document);
  return title.length <= MAX_TITLE_LENGTH
    ? { title, subtitle: contact?.name }
    : {
        title: DOCUMENT_TYPES[document.type].label,
        subtitle: joinDetails([document.number, contact?.name]),
      };
};

export const DocumentDetailScreen = ({ document }) => {
  const contact = useRecord('contact', document.contactId);
  const positions = useDocumentPositions(document.id);
  const rows = useMemo(() => buildOutline(positions ?? []), [positions]);
  const collapsedGroups = useCollapsedGroups();
  const menu = useDisclosure();
  const documents = useJobDocuments(document.id);
  const [sheet, setSheet] = useState(null);
  const openSheet = (name, props) => setSheet({ name, props });
  const receivable = useReceivableActions(document);
  const { primaryAction, shareAction, quickActions, menuActions } =
    useDetailActions(document, { documents, receivable, openSheet });
  const ActiveSheet = DETAIL_SHEETS[sheet?.name];
  const { priceSide, hasRepairDetails } = DOCUMENT_TYPES[document.type];
  const copyRows = useCopyRows(document, positions);
  const hasLines = document.itemCount > 0 || rows.length > 0;
  const title = getDocumentTitle(document);

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          {...buildHeading(document, contact)}
          actions={
            <>
              {shareAction && <IconButton {...shareAction} />}
              <IconButton
                icon="more-vert"
                label="More actions"
                onPress={menu.open}
              />
            </>
          }
        >
          <DocumentHero document={document} documents={documents} />
        </TopBar>
      }
      banner={
        <DocumentBanner
          document={document}
          onResend={() => openSheet('send')}
        />
      }
      bottomBar={
        primaryAction && (
          <BottomBar>
            <Button
              icon={primaryAction.icon}
              title={primaryAction.label}
              onPress={primaryAction.onPress}
            />
          </BottomBar>
        )
      }
    >
      <PositionList
        rows={rows}
        onCopy={copyRows}
        showsPrices={Boolean(priceSide)}
        collapsedGroups={collapsedGroups}
        header={
          <Stack gap="md">
            <RejectionNotice recordId={document.id} />
            {quickActions.length > 0 && <QuickActions actions={quickActions} />}
            {isAwaitingDecision(document, documents) && (
              <OfferDecisionCard offer={document} />
            )}
            {hasRepairDetails && <RepairCard document={document} />}
            {document.type === 'hourlyReport' && (
              <TimeEntriesSection document={document} />
            )}
            <HistorySection document={document} documents={documents} />
            {hasLines && Boolean(priceSide) && (
              <Card>
                <TotalsRows document={document} positions={positions} />
              </Card>
            )}
            {hasLines && <SectionHeader title="Lines" />}
          </Stack>
        }
        empty={hasLines ? <ListSkeleton /> : null}
        footer={<DetailsCard document={document} contact={contact} />}
      />
      <ActionMenu
        visible={menu.visible}
        title={title}
        actions={menuActions}
        onClose={menu.close}
      />
      {receivable.sheets}
      {ActiveSheet && (
        <ActiveSheet
          {...sheet.props}
          document={document}
          openSheet={openSheet}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};
