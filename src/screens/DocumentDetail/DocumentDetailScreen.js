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
import { SendSheet } from '../../components/documents/SendSheet';
import { TotalsRows } from '../../components/documents/TotalsRows';
import { ActionMenu } from '../../components/modals';
import { PositionList } from '../../components/positions/PositionList';
import { useCollapsedGroups } from '../../components/positions/useCollapsedGroups';
import { RejectionNotice } from '../../components/sync/RejectionNotice';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import { buildOutline } from '../../features/positions/outline';
import {
  useDocumentPositions,
  useRecord,
} from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { RecordPaymentSheet } from '../Payments/components/RecordPaymentSheet';
import { ConvertSheet } from './components/ConvertSheet';
import { DetailsCard } from './components/DetailsCard';
import { DocumentBanner } from './components/DocumentBanner';
import { DocumentHero } from './components/DocumentHero';
import { HistorySection } from './components/HistorySection';
import { useDetailActions } from './useDetailActions';

/** Each sheet receives `document` and `onClose`. */
const DETAIL_SHEETS = {
  convert: ConvertSheet,
  payment: RecordPaymentSheet,
  send: SendSheet,
};

export const DocumentDetailScreen = ({ document }) => {
  const contact = useRecord('contact', document.contactId);
  const positions = useDocumentPositions(document.id);
  const rows = useMemo(() => buildOutline(positions ?? []), [positions]);
  const collapsedGroups = useCollapsedGroups();
  const menu = useDisclosure();
  const [sheetName, setSheetName] = useState(null);
  const { primaryAction, shareAction, quickActions, menuActions } =
    useDetailActions(document, setSheetName);
  const ActiveSheet = DETAIL_SHEETS[sheetName];
  const title = getDocumentTitle(document);

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title={title}
          subtitle={contact?.name}
          actions={
            <>
              <IconButton {...shareAction} />
              <IconButton
                icon="more-vert"
                label="More actions"
                onPress={menu.open}
              />
            </>
          }
        >
          <DocumentHero document={document} />
        </TopBar>
      }
      banner={
        <DocumentBanner
          document={document}
          onResend={() => setSheetName('send')}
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
        collapsedGroups={collapsedGroups}
        header={
          <Stack gap="md">
            <RejectionNotice recordId={document.id} />
            <QuickActions actions={quickActions} />
            <HistorySection document={document} />
            <Card>
              <TotalsRows document={document} />
            </Card>
            <SectionHeader title="Lines" />
          </Stack>
        }
        empty={positions ? null : <ListSkeleton />}
        footer={<DetailsCard document={document} contact={contact} />}
      />
      <ActionMenu
        visible={menu.visible}
        title={title}
        actions={menuActions}
        onClose={menu.close}
      />
      {ActiveSheet && (
        <ActiveSheet document={document} onClose={() => setSheetName(null)} />
      )}
    </Screen>
  );
};
