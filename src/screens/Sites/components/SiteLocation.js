import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/cards';
import { IconButton } from '../../../components/common';
import { getContactRowProps } from '../../../components/contacts/ContactRow';
import { useCompany } from '../../../features/company/companyHooks';
import { formatPin } from '../../../features/sites/pin';
import { formatSiteAddress } from '../../../features/sites/siteRules';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { PinSheet } from './PinSheet';

export const SiteLocation = ({ site, contact, onEdit }) => {
  const navigation = useNavigation();
  const { dialPhone, openMaps } = useExternalLinks();
  const pinSheet = useDisclosure();
  const address = formatSiteAddress(site, useCompany().address.country);
  const pin = formatPin(site);

  return (
    <>
      <ListCard>
        {address ? (
          <ListRow
            icon="directions"
            title={address}
            subtitle="Open in maps"
            onPress={() => openMaps(address)}
          />
        ) : (
          <ListRow
            icon="directions"
            tone="neutral"
            title="Add an address"
            chevron
            onPress={onEdit}
          />
        )}
        {pin ? (
          <ListRow
            icon="place"
            title={pin}
            subtitle="Open the pin in maps"
            trailing={
              <IconButton
                icon="edit-location-alt"
                label="Change pin"
                color="brand"
                onPress={pinSheet.open}
              />
            }
            onPress={() => openMaps(pin)}
          />
        ) : (
          <ListRow
            icon="add-location-alt"
            tone="neutral"
            title="Set a pin"
            subtitle="So your team finds the entrance"
            chevron
            onPress={pinSheet.open}
          />
        )}
        {contact && (
          <ListRow
            {...getContactRowProps(contact)}
            trailing={
              contact.phone && (
                <IconButton
                  icon="call"
                  label={`Call ${contact.name}`}
                  color="brand"
                  onPress={() => dialPhone(contact.phone)}
                />
              )
            }
            onPress={() =>
              navigation.navigate('Contact', { contactId: contact.id })
            }
          />
        )}
      </ListCard>
      {pinSheet.visible && <PinSheet site={site} onClose={pinSheet.close} />}
    </>
  );
};
