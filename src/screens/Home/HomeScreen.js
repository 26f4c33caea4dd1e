import { useDispatch } from 'react-redux';
import { Logo, Screen, TopBar } from '../../components/common';
import { NewDocumentSheet } from '../../components/documents/NewDocumentSheet';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { useCompany } from '../../features/company/companyHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { HomeActions } from './components/HomeActions';
import { HomeCounts } from './components/HomeCounts';
import { InitialSyncProgress } from './components/InitialSyncProgress';
import { ReceivablesHero } from './components/ReceivablesHero';
import { RecentDocuments } from './components/RecentDocuments';

export const HomeScreen = () => {
  const dispatch = useDispatch();
  const company = useCompany();
  const newDocumentSheet = useDisclosure();

  return (
    <Screen
      topBar={
        <TopBar
          title={company.name}
          leading={<Logo size={28} />}
          actions={<SyncStatusButton />}
        >
          <ReceivablesHero />
        </TopBar>
      }
      banner={<OfflineBanner />}
      onRefresh={() => dispatch(synchronize())}
    >
      <InitialSyncProgress />
      <HomeCounts />
      <HomeActions onNewDocument={newDocumentSheet.open} />
      <RecentDocuments onNewDocument={newDocumentSheet.open} />
      <NewDocumentSheet
        visible={newDocumentSheet.visible}
        onClose={newDocumentSheet.close}
      />
    </Screen>
  );
};
