import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/cards';
import { SectionHeader, Text } from '../../../components/common';
import { useCompany } from '../../../features/company/companyHooks';
import { useRecords } from '../../../features/records/recordsHooks';

export const FirstSteps = ({ onNewDocument }) => {
  const navigation = useNavigation();
  const company = useCompany();
  const contacts = useRecords('contact');
  const products = useRecords('product');

  const steps = [
    {
      icon: 'place',
      title: 'Add your address',
      subtitle: 'It heads every document',
      isDone: Boolean(company.address.street && company.address.city),
      onPress: () =>
        navigation.navigate('CompanySettings', { section: 'address' }),
    },
    {
      icon: 'account-balance',
      title: 'Add your bank details',
      subtitle: 'So customers know where to pay',
      isDone: Boolean(company.iban || company.bankAccountNumber),
      onPress: () =>
        navigation.navigate('CompanySettings', { section: 'bank' }),
    },
    {
      icon: 'person-add',
      title: 'Add a customer',
      subtitle: 'A name is enough to start',
      isDone: contacts.length > 0,
      onPress: () => navigation.navigate('ContactEdit'),
    },
    {
      icon: 'format-paint',
      title: 'Add something you sell',
      subtitle: 'Price it once, use it on every job',
      isDone: products.length > 0,
      onPress: () => navigation.navigate('ProductEdit', { kind: 'service' }),
    },
    {
      icon: 'request-quote',
      title: 'Write your first offer',
      subtitle: 'Send it as a PDF from the site',
      isDone: false,
      onPress: onNewDocument,
    },
  ];
  const remainingSteps = steps.filter(step => !step.isDone);
  const completedSteps = steps.filter(step => step.isDone);

  return (
    <>
      <SectionHeader title="First steps">
        <Text variant="label" color="textSecondary">
          {completedSteps.length} of {steps.length} done
        </Text>
      </SectionHeader>
      <ListCard>
        {remainingSteps.map(({ isDone, ...step }) => (
          <ListRow key={step.title} {...step} chevron />
        ))}
        {completedSteps.map(({ title }) => (
          <ListRow
            key={title}
            icon="check"
            tone="success"
            title={title}
            subtitle="Done"
          />
        ))}
      </ListCard>
    </>
  );
};
