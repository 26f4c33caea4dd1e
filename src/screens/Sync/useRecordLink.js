import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useRecord } from '../../features/records/recordsHooks';

const { navigate } = CommonActions;

const NOTE_TARGET_ACTIONS = {
  contact: contactId => navigate('Contact', { contactId }),
  product: productId => navigate('ProductEdit', { productId }),
  site: siteId => navigate('Site', { siteId }),
};

/** The icon of each entity type that the outbox writes, and the navigation action to its editor. */
const LINKS = {
  account: {
    icon: 'list-alt',
    buildAction: ({ id }) => navigate('AccountLedger', { accountId: id }),
  },
  accountAssignment: {
    icon: 'alt-route',
    buildAction: () => navigate('AccountAssignments'),
  },
  bill: {
    icon: 'receipt',
    buildAction: ({ id }) => navigate('BillEdit', { billId: id }),
  },
  company: {
    icon: 'business',
    buildAction: () => StackActions.popTo('Tabs', { screen: 'Settings' }),
  },
  contact: {
    icon: 'person',
    buildAction: ({ id }) => navigate('ContactEdit', { contactId: id }),
  },
  document: {
    icon: 'description',
    buildAction: ({ id }) => navigate('Document', { documentId: id }),
  },
  manualEntry: {
    icon: 'menu-book',
    buildAction: ({ id, isOpeningBalance }) =>
      isOpeningBalance
        ? navigate('OpeningBalances')
        : navigate('ManualEntry', { manualEntryId: id }),
  },
  measurement: {
    icon: 'straighten',
    buildAction: ({ id }) => navigate('Measure', { measurementId: id }),
  },
  note: {
    icon: 'sticky-note-2',
    buildAction: ({ targetType, targetId }) =>
      NOTE_TARGET_ACTIONS[targetType](targetId),
  },
  numberRange: { icon: 'tag', buildAction: () => navigate('NumberRanges') },
  priceList: {
    icon: 'sell',
    buildAction: ({ id }) => navigate('PriceListEdit', { priceListId: id }),
  },
  product: {
    icon: 'inventory-2',
    buildAction: ({ id }) => navigate('ProductEdit', { productId: id }),
  },
  sampleProject: {
    icon: 'folder-copy',
    buildAction: ({ id }) => navigate('SampleProject', { sampleId: id }),
  },
  site: {
    icon: 'place',
    buildAction: ({ id }) => navigate('SiteEdit', { siteId: id }),
  },
  template: {
    icon: 'design-services',
    buildAction: () => navigate('Templates'),
  },
  timeEntry: { icon: 'schedule', buildAction: () => navigate('Time') },
};

/** Returns the mutation's `icon`, and `openRecord` if its record can be opened. */
export const useRecordLink = ({ kind, entityType, recordId }) => {
  const navigation = useNavigation();
  const link = LINKS[entityType];
  const record = useRecord(entityType, link && recordId);
  return {
    icon: kind === 'upload' ? 'photo' : link?.icon,
    openRecord: record && (() => navigation.dispatch(link.buildAction(record))),
  };
};
