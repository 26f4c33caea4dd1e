import { useNavigation } from '@react-navigation/native';
import { Card, DetailRow } from '../../../components/cards';
import { SectionHeader, Stack } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { getDueDateWording } from '../../../features/documents/documentTypes';
import { useRecord } from '../../../features/records/recordsHooks';

export const DetailsCard = ({ document, contact }) => {
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const site = useRecord('site', document.siteId);
  const { dueDate, serviceStartDate, serviceEndDate } = document;
  const serviceDates = [...new Set([serviceStartDate, serviceEndDate])].filter(
    Boolean,
  );

  const details = [
    {
      label: 'Contact',
      value: contact?.name,
      onPress: () => navigation.push('Contact', { contactId: contact.id }),
    },
    {
      label: 'Site',
      value: site?.name,
      onPress: () => navigation.push('Site', { siteId: site.id }),
    },
    { label: 'Subject', value: document.subject },
    { label: 'Date', value: formatDate(document.date) },
    {
      label: getDueDateWording(document.type)?.label,
      value: dueDate && formatDate(dueDate),
    },
    {
      label: 'Work period',
      value: serviceDates.map(date => formatDate(date)).join(' – '),
    },
    { label: 'Customer’s reference', value: document.buyerReference },
  ].filter(({ label, value }) => label && value);

  return (
    <Stack gap="md">
      <SectionHeader title="Details" />
      <Card>
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
    </Stack>
  );
};
