import { useDispatch } from 'react-redux';
import { IconButton, Logo, Screen, TopBar } from '../../components/common';
import { NewDocumentSheet } from '../../components/documents/NewDocumentSheet';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { SyncStatusButton } from '../../components/sync/SyncStatusButton';
import { useCompany } from '../../features/company/companyHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ActiveTimerCard } from './components/ActiveTimerCard';
import { BusinessGrid } from './components/BusinessGrid';
import { HomeActions } from './components/HomeActions';
import { HomeCounts } from './components/HomeCounts';
import { NeedsAttention } from './components/NeedsAttention';
import { ReceivablesHero } from './components/ReceivablesHero';

export const HomeScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const company = useCompany();
  const newDocumentSheet = useDisclosure();

  return (
    <Screen
      topBar={
        <TopBar
          title={company.name}
          leading={<Logo size={28} />}
          actions={
            <>
              <IconButton
                icon="search"
                label="Search everything"
                onPress={() => navigation.navigate('Search')}
              />
              <SyncStatusButton />
            </>
          }
        >
          <ReceivablesHero />
        </TopBar>
      }
      banner={<OfflineBanner />}
      onRefresh={() => dispatch(synchronize())}
    >
      <ActiveTimerCard />
      <HomeCounts />
      <HomeActions onNewDocument={newDocumentSheet.open} />
      <NeedsAttention onNewDocument={newDocumentSheet.open} />
      <BusinessGrid />
      <NewDocumentSheet
        visible={newDocumentSheet.visible}
        onClose={newDocumentSheet.close}
      />
    </Screen>
  );
};
