import { useFormContext, useWatch } from 'react-hook-form';
import { ContactField } from '../../../components/contacts/ContactField';
import { FormField, FormSelectField } from '../../../components/forms';
import { SiteField } from '../../../components/sites/SiteField';
import { useCompany } from '../../../features/company/companyHooks';
import { getContactDefaults } from '../../../features/documents/documentBuilders';
import {
  CREATABLE_TYPES,
  DOCUMENT_TYPES,
} from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';

const isPurchaseType = type => DOCUMENT_TYPES[type].priceSide === 'buy';

// A purchase order has other prices, units and contacts, so no draft switches to or from it.
const SWITCHABLE_TYPES = CREATABLE_TYPES.filter(type => !isPurchaseType(type));
const TYPE_OPTIONS = SWITCHABLE_TYPES.map(type => ({
  value: type,
  label: DOCUMENT_TYPES[type].label,
  icon: DOCUMENT_TYPES[type].icon,
}));

export const TypeField = ({ document }) => {
  const { setValue } = useFormContext();
  const currentType = useWatch({ name: 'type' });

  const clearUnsuitableFields = type => {
    const { dueDateKind, hasServicePeriod } = DOCUMENT_TYPES[type];
    if (dueDateKind !== DOCUMENT_TYPES[currentType].dueDateKind) {
      setValue('dueDate', null);
    }
    if (!hasServicePeriod) {
      setValue('serviceStartDate', null);
      setValue('serviceEndDate', null);
    }
  };

  if (document.sourceDocId || !SWITCHABLE_TYPES.includes(document.type)) {
    return null;
  }
  return (
    <FormSelectField
      name="type"
      label="Type"
      options={TYPE_OPTIONS}
      onChange={clearUnsuitableFields}
    />
  );
};

export const PartyFields = ({ type, isContactLocked }) => {
  const { setValue } = useFormContext();
  const company = useCompany();
  const [contactId, siteId] = useWatch({ name: ['contactId', 'siteId'] });
  const contact = useRecord('contact', contactId);
  const site = useRecord('site', siteId);
  // A supplier delivers to the sites of any customer.
  const isSupplier =
    isPurchaseType(type) || contact?.roles.includes('supplier');

  const applyContactDefaults = (_id, selected) => {
    if (selected.id === contactId) {
      return;
    }
    const changes = {
      ...getContactDefaults(selected, company),
      ...(contactId && site?.contactId === contactId && { siteId: null }),
    };
    Object.entries(changes).forEach(([field, value]) =>
      setValue(field, value, { shouldDirty: true }),
    );
  };

  return (
    <>
      <FormField
        as={ContactField}
        name="contactId"
        label={isPurchaseType(type) ? 'Supplier' : 'Contact'}
        role={DOCUMENT_TYPES[type].contactRole ?? 'prospect'}
        disabled={isContactLocked}
        onChange={applyContactDefaults}
      />
      <FormField
        as={SiteField}
        name="siteId"
        contactId={isSupplier ? null : contactId}
      />
    </>
  );
};
