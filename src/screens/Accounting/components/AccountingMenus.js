import { useNavigation } from '@react-navigation/native';
import { AccountSheet } from '../../../components/accounting/AccountSheet';
import { Fab, IconButton } from '../../../components/common';
import { ActionMenu } from '../../../components/modals';
import { isDatevCurrency } from '../../../features/accounting/datevRules';
import { useCompany } from '../../../features/company/companyHooks';
import { useDisclosure } from '../../../hooks/useDisclosure';

const ADD_LINKS = [
  {
    icon: 'receipt-long',
    label: 'Bill or expense',
    subtitle: 'From a supplier’s invoice or a receipt',
    route: ['BillEdit'],
  },
  {
    icon: 'edit-note',
    label: 'Journal entry',
    subtitle: 'Wages, drawings, VAT payments, depreciation',
    route: ['ManualEntry'],
  },
];

const listMoreLinks = ({ currency }) =>
  [
    { icon: 'receipt-long', label: 'Bills and expenses', route: ['Bills'] },
    isDatevCurrency(currency) && {
      icon: 'upload-file',
      label: 'DATEV export',
      route: ['DatevExport'],
    },
    {
      icon: 'lock',
      label: 'Lock date',
      route: ['CompanySettings', { section: 'lockDate' }],
    },
    {
      icon: 'alt-route',
      label: 'Account assignment',
      route: ['AccountAssignments'],
    },
    { icon: 'start', label: 'Opening balances', route: ['OpeningBalances'] },
  ].filter(Boolean);

const LinkMenu = ({ as: Trigger, icon, label, links }) => {
  const navigation = useNavigation();
  const menu = useDisclosure();
  return (
    <>
      <Trigger icon={icon} label={label} onPress={menu.open} />
      <ActionMenu
        visible={menu.visible}
        title={label}
        actions={links.map(({ route, ...action }) => ({
          ...action,
          onPress: () => navigation.push(...route),
        }))}
        onClose={menu.close}
      />
    </>
  );
};

export const AddEntryButton = ({ as = IconButton }) => (
  <LinkMenu as={as} icon="add" label="Add to the books" links={ADD_LINKS} />
);

export const AddAccountFab = () => {
  const sheet = useDisclosure();
  return (
    <>
      <Fab label="Add account" onPress={sheet.open} />
      {sheet.visible && <AccountSheet onClose={sheet.close} />}
    </>
  );
};

export const MoreButton = () => {
  const company = useCompany();
  return (
    <LinkMenu
      as={IconButton}
      icon="more-vert"
      label="More actions"
      links={listMoreLinks(company)}
    />
  );
};
