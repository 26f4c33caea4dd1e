import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useCompany } from '../../features/company/companyHooks';
import { saveRecord } from '../../features/records/recordsThunks';
import { buildSite } from '../../features/sites/siteRules';
import { createId } from '../../utils/ids';
import { pickChangedFields, trimFields } from '../../utils/recordFields';

/** A site without a name is named after its street. */
const toSiteFields = ({ name, contactId, address }) => ({
  name: name.trim() || address.street.trim(),
  contactId,
  address: trimFields(address),
});

/** Edits `site`, or a new site with `initialFields`. `saveSite(values)` resolves to the saved site. */
export const useSiteForm = (site, initialFields) => {
  const dispatch = useDispatch();
  const { country } = useCompany().address;
  const [isNew] = useState(!site);
  const [initialSite] = useState(
    () =>
      site ??
      buildSite({ id: createId(), address: { country }, ...initialFields }),
  );
  const { id, name, contactId, address } = initialSite;
  const form = useForm({ defaultValues: { name, contactId, address } });

  const saveSite = async values => {
    const savedSite = { ...initialSite, ...toSiteFields(values) };
    const changes = isNew
      ? savedSite
      : pickChangedFields(initialSite, savedSite);
    await dispatch(saveRecord({ entityType: 'site', id, changes }));
    return savedSite;
  };

  return { form, saveSite };
};
