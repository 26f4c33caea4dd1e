import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Card, DetailRow } from '../../../components/cards';
import { SectionHeader } from '../../../components/common';
import { selectContactPriceLists } from '../../../features/catalog/pricingSelectors';
import { getTaxTreatmentLabel } from '../../../features/company/taxTreatments';
import { useIsCollectionLoading } from '../../../features/records/recordsHooks';
import { formatCount } from '../../../utils/text';

// The top bar can truncate a longer name.
const MAX_TITLE_LENGTH = 28;

const formatPaymentTerms = days =>
  days === 0 ? 'Due on receipt' : formatCount(days, 'day');

/** Invoicing settings, attributes and price lists. */
export const ContactDetails = ({ contact }) => {
  const navigation = useNavigation();
  const isLoading = useIsCollectionLoading('priceList');
  const priceLists = useSelector(state =>
    selectContactPriceLists(state, contact.id),
  );
  const fieldRows = [
    ['Full name', contact.name.length > MAX_TITLE_LENGTH && contact.name],
    ['VAT ID', contact.vatId],
    [
      'Payment terms',
      contact.paymentTermDays !== null &&
        formatPaymentTerms(contact.paymentTermDays),
    ],
    ['Tax', getTaxTreatmentLabel(contact.taxTreatment)],
    ['Buyer reference', contact.buyerReference],
  ].filter(([, value]) => value);
  const rows = [...fieldRows, ...Object.entries(contact.attributes)];

  return (
    !isLoading &&
    rows.length + priceLists.length > 0 && (
      <>
        <SectionHeader title="Details" />
        <Card>
          {rows.map(([label, value], index) => (
            <DetailRow key={index} label={label} value={value} />
          ))}
          {priceLists.map(({ id, name }) => (
            <DetailRow
              key={id}
              label="Price list"
              value={name}
              onPress={() =>
                navigation.navigate('PriceListEdit', { priceListId: id })
              }
            />
          ))}
        </Card>
      </>
    )
  );
};
