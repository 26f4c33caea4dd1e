import { useMemo, useState } from 'react';
import { usePricingContext } from '../../features/catalog/usePricingContext';
import { buildBillOfMaterials } from '../../features/documents/billOfMaterials';
import { useJobDocuments } from '../../features/documents/documentsHooks';
import { useRecord, useRecords } from '../../features/records/recordsHooks';

/**
 * The bill of materials of `source` with the user's choices: each row's supplier and `isSelected`.
 * Material is selected at first, unless its supplier already has a purchase order.
 */
export const useMaterialRows = source => {
  const { getProduct, isLoading } = usePricingContext();
  const contact = useRecord('contact', source.contactId);
  const contacts = useRecords('contact');
  const contactIds = useMemo(
    () => new Set(contacts.map(({ id }) => id)),
    [contacts],
  );
  const [choicesById, setChoicesById] = useState({});
  const materialRows = useMemo(
    () => (isLoading ? [] : buildBillOfMaterials(source.positions, getProduct)),
    [isLoading, source.positions, getProduct],
  );
  const purchaseOrders = useJobDocuments(source.id).filter(
    ({ type, sourceDocId }) =>
      type === 'purchaseOrder' && sourceDocId === source.id,
  );
  const isSupplierInquiry =
    source.type === 'inquiry' && Boolean(contact?.roles.includes('supplier'));

  const rows = materialRows.map(row => {
    // A product keeps the ID of a supplier that was deleted.
    const catalogSupplierId = contactIds.has(row.supplierId)
      ? row.supplierId
      : null;
    const supplierId = isSupplierInquiry ? source.contactId : catalogSupplierId;
    const mayBeOrdered = purchaseOrders.some(
      ({ contactId }) => !supplierId || contactId === supplierId,
    );
    const isSelected = (isSupplierInquiry || row.isMaterial) && !mayBeOrdered;
    return { ...row, supplierId, isSelected, ...choicesById[row.id] };
  });

  const updateRows = (changedRows, changes) =>
    setChoicesById(previous => ({
      ...previous,
      ...Object.fromEntries(
        changedRows.map(({ id }) => [id, { ...previous[id], ...changes }]),
      ),
    }));

  return { rows, purchaseOrders, isLoading, updateRows };
};
