import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CardList } from '../../components/cards';
import {
  BottomBar,
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
  Text,
  TopBar,
} from '../../components/common';
import { ContactPickerSheet } from '../../components/contacts/ContactPickerSheet';
import { DocumentLoader } from '../../components/documents/DocumentLoader';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { useContactNames } from '../../features/contacts/useContactNames';
import { groupBySupplier } from '../../features/documents/billOfMaterials';
import { createPurchaseOrders } from '../../features/documents/conversionThunks';
import { shareBillOfMaterials } from '../../features/documents/documentFileThunks';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import { calculateTotals } from '../../features/documents/totals';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatCount } from '../../utils/text';
import { MaterialRow } from './components/MaterialRow';
import { useMaterialRows } from './useMaterialRows';

const isListed = row => row.isMaterial || row.isSelected;

const buildSections = (rows, getSupplierName) =>
  [
    ...groupBySupplier(
      rows.filter(row => row.isMaterial || row.supplierId),
    ).map(group => ({
      key: group.supplierId ?? 'unassigned',
      title: getSupplierName(group.supplierId) ?? 'No supplier yet',
      items: group.rows,
    })),
    {
      key: 'other',
      title: 'Services and free text',
      items: rows.filter(row => !row.isMaterial && !row.supplierId),
    },
  ].filter(section => section.items.length > 0);

const Introduction = ({ purchaseOrderCount }) =>
  purchaseOrderCount > 0 ? (
    <Notice
      tone="info"
      message={`You already made ${formatCount(purchaseOrderCount, 'purchase order')} from this list. Tick only what is still missing.`}
    />
  ) : (
    <Text variant="caption" color="textSecondary">
      Untick what you have in stock. Tap a line to choose its supplier.
    </Text>
  );

const BillOfMaterials = ({ source }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const contactNames = useContactNames();
  const { rows, purchaseOrders, isLoading, updateRows } =
    useMaterialRows(source);
  const [pickerRows, setPickerRows] = useState(null);
  const selectedRows = rows.filter(row => row.isSelected);
  const unassignedRows = selectedRows.filter(row => !row.supplierId);
  const { netTotal } = calculateTotals({
    positions: selectedRows.map(row => row.purchaseItem),
  });
  const getSupplierName = supplierId => contactNames.get(supplierId);

  const createOrders = useAsyncAction(async () => {
    const ids = await dispatch(
      createPurchaseOrders({ source, rows: selectedRows }),
    );
    if (ids.length === 1) {
      navigation.replace('Document', { documentId: ids[0] });
    } else {
      navigation.goBack();
      showToast(`${ids.length} purchase orders drafted`);
    }
  });

  const sharePdf = useAsyncAction(() =>
    dispatch(
      shareBillOfMaterials(
        source,
        rows.filter(isListed).map(row => ({
          productNumber: row.purchaseItem.productNumber,
          name: row.purchaseItem.text,
          supplierName: getSupplierName(row.supplierId),
          neededQty: row.neededQty,
          neededUnit: row.neededUnit,
          purchaseQty: row.purchaseItem.qty,
          purchaseUnit: row.purchaseItem.unit,
        })),
      ),
    ),
  );

  return (
    <Screen
      scroll={false}
      topBar={
        <TopBar
          title="Bill of materials"
          subtitle={getDocumentTitle(source)}
          actions={
            <IconButton
              icon="ios-share"
              label="Share PDF"
              disabled={!source.finalizedAt || !rows.some(isListed)}
              onPress={sharePdf}
            />
          }
        />
      }
      bottomBar={
        rows.length > 0 && (
          <BottomBar
            caption={`${formatCount(selectedRows.length, 'line')}, excl. VAT`}
            figure={formatMoney(netTotal)}
          >
            {unassignedRows.length > 0 ? (
              <Button
                title="Choose supplier"
                onPress={() => setPickerRows(unassignedRows)}
              />
            ) : (
              <Button
                title="Order material"
                disabled={selectedRows.length === 0}
                onPress={createOrders}
              />
            )}
          </BottomBar>
        )
      }
    >
      <CardList
        sections={buildSections(rows, getSupplierName)}
        isLoading={isLoading}
        header={
          rows.length > 0 && (
            <Introduction purchaseOrderCount={purchaseOrders.length} />
          )
        }
        renderItem={row => (
          <MaterialRow
            row={row}
            onPress={() => setPickerRows([row])}
            onToggle={isSelected => updateRows([row], { isSelected })}
          />
        )}
        empty={
          <EmptyState
            illustration="catalog"
            title="Nothing to buy"
            message="These lines hold only labor. Material from the catalog and from bundles is summed up here."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        }
      />
      {pickerRows && (
        <ContactPickerSheet
          title="Choose a supplier"
          role="supplier"
          selectedId={pickerRows[0].supplierId}
          onSelect={({ id }) =>
            updateRows(pickerRows, { supplierId: id, isSelected: true })
          }
          onClose={() => setPickerRows(null)}
        />
      )}
    </Screen>
  );
};

/** Sums up what an order or an inquiry needs, and drafts one purchase order for each supplier. */
export const BillOfMaterialsScreen = ({ route }) => (
  <DocumentLoader documentId={route.params.documentId} withPositions>
    {source => <BillOfMaterials source={source} />}
  </DocumentLoader>
);
