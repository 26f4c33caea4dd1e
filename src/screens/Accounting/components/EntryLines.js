import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { formatAccount } from '../../../features/accounting/accountRules';
import { useRecord } from '../../../features/records/recordsHooks';
import { sumDecimals } from '../../../utils/decimal';

const AMOUNT_CHARACTER_WIDTH = 8;

const TableRow = ({
  label,
  debit,
  credit,
  columnWidth,
  style,
  ...textProps
}) => (
  <Row gap="xs" align="flex-start" justify="flex-end" wrap style={style}>
    <Text variant="caption" style={styles.label} {...textProps}>
      {label}
    </Text>
    <Row gap="xs">
      {[debit, credit].map((text, index) => (
        <Text
          key={index}
          variant="caption"
          align="right"
          style={{ minWidth: columnWidth }}
          {...textProps}
        >
          {text}
        </Text>
      ))}
    </Row>
  </Row>
);

const LineRow = ({ line, columnWidth }) => {
  const { formatMoney } = useFormat();
  const account = useRecord('account', line.accountId);
  const formatSide = amount =>
    Number(amount) === 0 ? '' : formatMoney(amount);
  return (
    <TableRow
      label={formatAccount(account)}
      debit={formatSide(line.debit)}
      credit={formatSide(line.credit)}
      columnWidth={columnWidth}
    />
  );
};

/** The lines of a journal entry in debit and credit columns, with their sums if there are more than two. */
export const EntryLines = ({ lines }) => {
  const { formatMoney } = useFormat();
  const { fontScale } = useWindowDimensions();
  const debit = formatMoney(sumDecimals(lines.map(line => line.debit)));
  const credit = formatMoney(sumDecimals(lines.map(line => line.credit)));
  const columnWidth = debit.length * AMOUNT_CHARACTER_WIDTH * fontScale;

  return (
    <View style={styles.table}>
      <TableRow
        label="Account"
        debit="Debit"
        credit="Credit"
        variant="small"
        color="textSecondary"
        columnWidth={columnWidth}
      />
      {lines.map((line, index) => (
        <LineRow key={index} line={line} columnWidth={columnWidth} />
      ))}
      {lines.length > 2 && (
        <TableRow
          label="Total"
          debit={debit}
          credit={credit}
          variant="captionStrong"
          columnWidth={columnWidth}
          style={styles.total}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  total: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
