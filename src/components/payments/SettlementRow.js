import { useFormat } from '../../context/FormatContext';
import { isActive } from '../../features/payments/paymentRules';
import { useSyncState } from '../../features/records/recordsHooks';
import { useDisclosure } from '../../hooks/useDisclosure';
import { ListRow } from '../cards';
import { SettlementMenu } from './SettlementMenu';
import { getSettlementRowProps } from './settlementRowProps';

/** A payment or a write-off in the history of its document. */
export const SettlementRow = ({ settlement }) => {
  const format = useFormat();
  const syncState = useSyncState(settlement.id);
  const menu = useDisclosure();

  return (
    <>
      <ListRow
        {...getSettlementRowProps(settlement, format)}
        syncState={syncState}
        onPress={isActive(settlement) ? menu.open : undefined}
      />
      {menu.visible && (
        <SettlementMenu settlement={settlement} onClose={menu.close} />
      )}
    </>
  );
};
