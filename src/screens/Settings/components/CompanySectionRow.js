import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import { useCompany } from '../../../features/company/companyHooks';
import { COMPANY_SECTIONS } from '../sections';

export const CompanySectionRow = ({ section }) => {
  const navigation = useNavigation();
  const company = useCompany();
  const format = useFormat();
  const { icon, title, summarize } = COMPANY_SECTIONS[section];
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={summarize(company, format)}
      chevron
      onPress={() => navigation.navigate('CompanySettings', { section })}
    />
  );
};
