import { FormatProvider } from '../../context/FormatContext';
import { useCompany } from '../../features/company/companyHooks';

export const CompanyFormatProvider = ({ children }) => {
  const company = useCompany();
  return (
    <FormatProvider locale={company?.locale} currency={company?.currency}>
      {children}
    </FormatProvider>
  );
};
