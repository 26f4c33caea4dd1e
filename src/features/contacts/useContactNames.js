import { memoizeByObject } from '../../utils/memoize';
import { useRecords } from '../records/recordsHooks';

const indexNames = memoizeByObject(
  contacts => new Map(contacts.map(({ id, name }) => [id, name])),
);

/** @returns {Map<string, string>} The name of each contact by its ID. */
export const useContactNames = () => indexNames(useRecords('contact'));
