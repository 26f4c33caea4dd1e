import { useDeferredValue, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { BillRow } from '../../components/bills/BillRow';
import { CardList, HeroFigure } from '../../components/cards';
import {
  EmptyState,
  Fab,
  NoMatchesState,
  Screen,
  TopBar,
} from '../../components/common';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { useFormat } from '../../context/FormatContext';
import {
  isBillOpen,
  sortBills,
  sumBillBalances,
} from '../../features/bills/billRules';
import { useContactNames } from '../../features/contacts/useContactNames';
import {
  useIsCollectionLoading,
  useRecord,
  useRecords,
} from '../../features/records/recordsHooks';
import { synchronize } from '../../features/sync/syncThunks';
import { createSearchFilter } from '../../utils/search';
import { formatCount } from '../../utils/text';

const searchBills = createSearchFilter(bill => [
  bill.description,
  bill.reference,
  bill.supplierName,
]);

const renderBill = bill => <BillRow bill={bill} />;

/** Returns the bills of a site, or all of them, newest first and each with its `supplierName`. */
const useSortedBills = siteId => {
  const bills = useRecords('bill');
  const contactNames = useContactNames();
  return useMemo(
    () =>
      sortBills(bills.filter(bill => !siteId || bill.siteId === siteId)).map(
        bill => ({
          ...bill,
          supplierName: contactNames.get(bill.contactId),
        }),
      ),
    [bills, contactNames, siteId],
  );
};

export const BillsScreen = ({ navigation, route }) => {
  const siteId = route.params?.siteId;
  const dispatch = useDispatch();
  const { formatMoney } = useFormat();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const site = useRecord('site', siteId);
  const bills = useSortedBills(siteId);
  const isLoading = useIsCollectionLoading('bill');
  const openBills = bills.filter(isBillOpen);
  const sections = useMemo(() => {
    const matches = searchBills(bills, deferredQuery);
    return [
      { title: 'Open', items: matches.filter(isBillOpen) },
      { title: 'Paid', items: matches.filter(bill => !isBillOpen(bill)) },
    ];
  }, [bills, deferredQuery]);

  const addBill = () => navigation.push('BillEdit', { siteId });

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title="Bills and expenses"
          subtitle={site?.name}
          search={{
            value: query,
            onChange: setQuery,
            placeholder: 'Search supplier, text or number',
          }}
        >
          {openBills.length > 0 && (
            <HeroFigure
              label="You owe suppliers"
              value={formatMoney(sumBillBalances(openBills))}
              caption={formatCount(openBills.length, 'open bill')}
            />
          )}
        </TopBar>
      }
      banner={<OfflineBanner />}
      fab={
        bills.length > 0 && (
          <Fab label="Add bill or expense" onPress={addBill} />
        )
      }
    >
      <CardList
        sections={sections}
        renderItem={renderBill}
        isLoading={isLoading}
        onRefresh={() => dispatch(synchronize())}
        empty={
          bills.length > 0 ? (
            <NoMatchesState
              query={deferredQuery}
              onClear={() => setQuery('')}
            />
          ) : (
            <EmptyState
              illustration="payments"
              title="No bills yet"
              message="Photograph a receipt or enter a supplier’s invoice, and it counts in your profit and VAT."
              actionLabel="Add bill or expense"
              actionIcon="add"
              onAction={addBill}
            />
          )
        }
      />
    </Screen>
  );
};
