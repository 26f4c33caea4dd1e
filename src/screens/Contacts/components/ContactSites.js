import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListCard, ListRow } from '../../../components/cards';
import {
  Button,
  ListSkeleton,
  SectionHeader,
} from '../../../components/common';
import { SiteRow } from '../../../components/sites/SiteRow';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { selectContactSites } from '../../../features/sites/sitesSelectors';
import { useExpandableList } from '../../../hooks/useExpandableList';

const COLLAPSED_SITE_COUNT = 5;

export const ContactSites = ({ contactId }) => {
  const navigation = useNavigation();
  const isLoading = useIsCollectionLoading('site');
  const sites = useSelector(state => selectContactSites(state, contactId));
  const { visibleItems, moreButtonProps } = useExpandableList(
    sites,
    COLLAPSED_SITE_COUNT,
  );
  const addSite = () => navigation.navigate('SiteEdit', { contactId });

  return (
    <>
      <SectionHeader
        title="Sites"
        actionLabel={sites.length > 0 && 'Add site'}
        onAction={addSite}
      />
      {isLoading ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListCard>
          {visibleItems.map(site => (
            <SiteRow key={site.id} site={site} showsContact={false} />
          ))}
          {moreButtonProps && <Button {...moreButtonProps} />}
          {sites.length === 0 && (
            <ListRow
              icon="add-home-work"
              tone="neutral"
              title="Add site"
              subtitle="For measurements, photos and hours"
              chevron
              onPress={addSite}
            />
          )}
        </ListCard>
      )}
    </>
  );
};
