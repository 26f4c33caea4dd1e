import { ListCard, ListRow } from '../../../components/cards';
import { useCompany } from '../../../features/company/companyHooks';
import { formatAddress } from '../../../features/contacts/contactRules';
import { useExternalLinks } from '../../../hooks/useExternalLinks';

const ADDRESS_LABELS = {
  billing: 'Billing address',
  delivery: 'Delivery address',
};

/** Phone number, e-mail address and postal addresses, each opening the matching app. */
export const ContactChannels = ({ contact, onEdit }) => {
  const { phone, email, addresses } = contact;
  const homeCountry = useCompany().address.country;
  const { dialPhone, composeEmail, openMaps } = useExternalLinks();

  return (
    <ListCard>
      {Boolean(phone) && (
        <ListRow
          icon="call"
          title={phone}
          subtitle="Call"
          onPress={() => dialPhone(phone)}
        />
      )}
      {Boolean(email) && (
        <ListRow
          icon="mail"
          title={email}
          subtitle="Write an e-mail"
          onPress={() => composeEmail(email)}
        />
      )}
      {addresses.map((address, index) => {
        const text = formatAddress(address, homeCountry);
        return (
          <ListRow
            key={index}
            icon="place"
            title={text}
            subtitle={ADDRESS_LABELS[address.type] ?? 'Address'}
            onPress={() => openMaps(text)}
          />
        );
      })}
      {addresses.length === 0 && (
        <ListRow
          icon="add-location-alt"
          tone="neutral"
          title="Add an address"
          subtitle="It is printed on offers and invoices"
          chevron
          onPress={onEdit}
        />
      )}
    </ListCard>
  );
};
