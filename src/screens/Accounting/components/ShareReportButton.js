import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/common';
import { ActionMenu } from '../../../components/modals';
import { colors } from '../../../constants/colors';
import { sizes } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { shareReport } from '../../../features/accounting/accountingThunks';
import { supportsDatev } from '../../../features/accounting/datevRules';
import { formatPeriod } from '../../../features/accounting/periods';
import { useCompany } from '../../../features/company/companyHooks';
import { useIsOnline } from '../../../features/sync/syncHooks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDisclosure } from '../../../hooks/useDisclosure';

const FILE_FORMATS = [
  {
    value: 'pdf',
    icon: 'picture-as-pdf',
    label: 'Share as PDF',
    subtitle: 'To read or print',
  },
  {
    value: 'csv',
    icon: 'table-chart',
    label: 'Share as CSV',
    subtitle: 'For a spreadsheet',
  },
];
const ACCOUNTANT_ACTION = {
  icon: 'account-balance',
  label: 'For your accountant',
};

/** `report` is the argument of `shareReport`. With a `journalReport`, the menu also offers the accountant's export. */
export const ShareReportButton = ({ report, journalReport }) => {
  const navigation = useNavigation();
  const company = useCompany();
  const dispatch = useDispatch();
  const format = useFormat();
  const isOnline = useIsOnline();
  const menu = useDisclosure();
  const [isSharing, setIsSharing] = useState(false);

  const shareFile = useAsyncAction((sharedReport, fileFormat) => {
    setIsSharing(true);
    return dispatch(shareReport(sharedReport, fileFormat)).finally(() =>
      setIsSharing(false),
    );
  });

  const buildShareAction = (sharedReport, { value, subtitle, ...action }) => ({
    ...action,
    subtitle: isOnline ? subtitle : 'Needs a connection',
    disabled: !isOnline,
    onPress: () => shareFile(sharedReport, value),
  });

  const buildAccountantAction = () =>
    supportsDatev(company)
      ? {
          ...ACCOUNTANT_ACTION,
          subtitle: 'All entries as a DATEV file',
          onPress: () => navigation.push('DatevExport'),
        }
      : buildShareAction(journalReport, {
          ...ACCOUNTANT_ACTION,
          value: 'csv',
          subtitle: `All entries of ${formatPeriod(journalReport, format)} as CSV`,
        });

  return (
    <>
      {isSharing ? (
        <ActivityIndicator
          aria-label="Preparing the file"
          color={colors.onBrand}
          style={styles.spinner}
        />
      ) : (
        <IconButton icon="ios-share" label="Share report" onPress={menu.open} />
      )}
      <ActionMenu
        visible={menu.visible}
        title={report.title}
        subtitle={
          report.startDate
            ? formatPeriod(report, format)
            : format.formatDate(report.endDate)
        }
        actions={[
          ...FILE_FORMATS.map(fileFormat =>
            buildShareAction(report, fileFormat),
          ),
          journalReport && buildAccountantAction(),
        ]}
        onClose={menu.close}
      />
    </>
  );
};

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
