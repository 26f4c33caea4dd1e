import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { formatAddress } from '../../features/contacts/contactRules';
import { useRecord, useSyncState } from '../../features/records/recordsHooks';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../cards';

const ARCHIVED_BADGE = { label: 'Archived', tone: 'neutral' };

export const getSiteRowProps = ({ name, address }) => ({
  icon: 'home-work',
  title: name,
  subtitle: formatAddress(
    address.street === name ? { ...address, street: '' } : address,
  ),
});

export const SiteRow = memo(({ site, showsContact = true }) => {
  const navigation = useNavigation();
  const syncState = useSyncState(site.id);
  const contact = useRecord('contact', site.contactId);
  const rowProps = getSiteRowProps(site);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinDetails([
        showsContact && contact?.name !== site.name && contact?.name,
        rowProps.subtitle,
      ])}
      badge={Boolean(site.archivedAt) && ARCHIVED_BADGE}
      syncState={syncState}
      chevron
      onPress={() => navigation.navigate('Site', { siteId: site.id })}
    />
  );
});
