import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDispatch } from 'react-redux';
import { ListRow } from '../../../components/cards';
import { Icon } from '../../../components/common';
import { ActionMenu } from '../../../components/modals';
import { colors } from '../../../constants/colors';
import { shareExport } from '../../../features/exchange/exchangeThunks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useToday } from '../../../hooks/useToday';

const useExport = kind => {
  const dispatch = useDispatch();
  const [isExporting, setIsExporting] = useState(false);

  const startExport = useAsyncAction(queryString => {
    setIsExporting(true);
    return dispatch(shareExport(kind, { queryString })).finally(() =>
      setIsExporting(false),
    );
  });
  const accessory = isExporting ? (
    <ActivityIndicator color={colors.brand} aria-label="Preparing the file" />
  ) : (
    <Icon name="ios-share" size={20} color="textSecondary" />
  );

  return { startExport, accessory };
};

export const ExportRow = ({ kind, ...rowProps }) => {
  const { startExport, accessory } = useExport(kind);
  return (
    <ListRow
      accessory={accessory}
      onPress={() => startExport()}
      {...rowProps}
    />
  );
};

export const DocumentExportRow = () => {
  const { startExport, accessory } = useExport('documents');
  const menu = useDisclosure();
  const currentYear = Number(useToday().slice(0, 4));

  return (
    <>
      <ListRow
        icon="description"
        title="Export documents"
        subtitle="JSON with every line and contact"
        accessory={accessory}
        onPress={menu.open}
      />
      <ActionMenu
        visible={menu.visible}
        title="Export documents"
        onClose={menu.close}
        actions={[
          {
            icon: 'description',
            label: 'All documents',
            onPress: () => startExport(),
          },
          ...[currentYear, currentYear - 1].map(year => ({
            icon: 'event',
            label: `Documents of ${year}`,
            onPress: () =>
              startExport(`?startDate=${year}-01-01&endDate=${year}-12-31`),
          })),
        ]}
      />
    </>
  );
};
