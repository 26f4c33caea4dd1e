import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/common';
import { ActionMenu } from '../../../components/modals';
import { colors } from '../../../constants/colors';
import { sizes } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { shareReport } from '../../../features/accounting/accountingThunks';
import { formatPeriod } from '../../../features/accounting/periods';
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

/** `report` is the argument of `shareReport`. */
export const ShareReportButton = ({ report }) => {
  const dispatch = useDispatch();
  const format = useFormat();
  const isOnline = useIsOnline();
  const menu = useDisclosure();
  const [isSharing, setIsSharing] = useState(false);

  const shareFile = useAsyncAction(fileFormat => {
    setIsSharing(true);
    return dispatch(shareReport(report, fileFormat)).finally(() =>
      setIsSharing(false),
    );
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
        actions={FILE_FORMATS.map(({ value, subtitle, ...action }) => ({
          ...action,
          subtitle: isOnline ? subtitle : 'Needs a connection',
          disabled: !isOnline,
          onPress: () => shareFile(value),
        }))}
        onClose={menu.close}
      />
    </>
  );
};

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
