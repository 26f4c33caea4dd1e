import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useIsCollectionLoading } from '../../features/records/recordsHooks';
import {
  searchSites,
  selectSelectableSites,
} from '../../features/sites/sitesSelectors';
import { EmptyState, ListSkeleton } from '../common';
import { FormSheet } from '../forms';
import { PickerSheet } from '../modals';
import { SiteBasicFields } from './SiteBasicFields';
import { getSiteRowProps } from './SiteRow';
import { useSiteForm } from './useSiteForm';

const NewSiteSheet = ({ name, contactId, onClose, onCreated }) => {
  const { form, saveSite } = useSiteForm(null, { name, contactId });
  return (
    <FormSheet
      form={form}
      title="New site"
      submitLabel="Save site"
      onSubmit={async values => onCreated(await saveSite(values))}
      onClose={onClose}
    >
      <SiteBasicFields showsContact={!contactId} />
    </FormSheet>
  );
};

const OpenSitePickerSheet = ({
  contactId = null,
  selectedId,
  title = 'Choose a site',
  isClearable = Boolean(selectedId),
  onSelect,
  onClose,
}) => {
  const sites = useSelector(state => selectSelectableSites(state, contactId));
  const isLoading = useIsCollectionLoading('site');
  const [newSiteName, setNewSiteName] = useState(null);

  const selectCreatedSite = site => {
    onClose();
    onSelect(site);
  };

  return (
    <>
      <PickerSheet
        title={title}
        options={sites}
        value={selectedId}
        onChange={(_id, site) => onSelect(site)}
        onClose={onClose}
        getValue={site => site.id}
        getLabel={site => site.name}
        getRowProps={getSiteRowProps}
        filterOptions={searchSites}
        searchPlaceholder="Search sites"
        createLabel="New site"
        onCreate={setNewSiteName}
        clearLabel={isClearable ? 'No site' : undefined}
        empty={
          isLoading ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              compact
              illustration="measure"
              title="No sites yet"
              message="Add the place where you work. A street is enough."
            />
          )
        }
      />
      {newSiteName !== null && (
        <NewSiteSheet
          name={newSiteName}
          contactId={contactId}
          onClose={() => setNewSiteName(null)}
          onCreated={selectCreatedSite}
        />
      )}
    </>
  );
};

/** Picks or creates a site, optionally for `contactId`. `onSelect` receives null for "No site". */
export const SitePickerSheet = ({ visible = true, ...props }) =>
  visible ? <OpenSitePickerSheet {...props} /> : null;
