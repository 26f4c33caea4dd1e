import { useSelector } from 'react-redux';
import { selectCompany } from './companySelectors';

export const useCompany = () => useSelector(selectCompany);
