import { useRecords } from '../records/recordsHooks';
import { indexContactNames } from './contactsSelectors';

export const useContactNames = () => indexContactNames(useRecords('contact'));
