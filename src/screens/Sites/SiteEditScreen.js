import { FormScreen } from '../../components/forms';
import { SiteBasicFields } from '../../components/sites/SiteBasicFields';
import { useSiteForm } from '../../components/sites/useSiteForm';
import { useToast } from '../../context/ToastContext';
import { useRecord } from '../../features/records/recordsHooks';

export const SiteEditScreen = ({ navigation, route }) => {
  const { siteId, contactId = null } = route.params ?? {};
  const { showToast } = useToast();
  const { form, saveSite } = useSiteForm(useRecord('site', siteId), {
    contactId,
  });

  const submitSite = async values => {
    const site = await saveSite(values);
    showToast('Site saved');
    if (siteId) {
      navigation.goBack();
    } else {
      navigation.replace('Site', { siteId: site.id });
    }
  };

  return (
    <FormScreen
      form={form}
      title={siteId ? 'Edit site' : 'New site'}
      onSubmit={submitSite}
    >
      <SiteBasicFields />
    </FormScreen>
  );
};
