import { useNavigation } from '@react-navigation/native';
import { AmountRow, Card, DetailRow } from '../../../components/cards';
import { useFormat } from '../../../context/FormatContext';
import { useRecord } from '../../../features/records/recordsHooks';

const LineRows = ({ bill, line }) => {
  const { formatMoney, formatPercent } = useFormat();
  const account = useRecord('account', line.accountId);
  const vatLabel = `VAT ${formatPercent(line.vatRate)}`;
  return (
    <>
      <AmountRow
        label={
          bill.isOpeningBalance ? 'Opening balance' : (account?.name ?? 'Net')
        }
        amount={formatMoney(line.net)}
      />
      {Number(line.vat) !== 0 && (
        <AmountRow
          label={
            bill.isReverseCharge
              ? `${vatLabel}, not paid to the supplier`
              : vatLabel
          }
          amount={formatMoney(line.vat)}
          color={bill.isReverseCharge ? 'textSecondary' : undefined}
        />
      )}
    </>
  );
};

export const BillDetails = ({ bill }) => {
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormat();
  const supplier = useRecord('contact', bill.contactId);
  const site = useRecord('site', bill.siteId);
  const order = useRecord('document', bill.purchaseOrderId);
  const details = [
    {
      label: 'Supplier',
      value: supplier?.name,
      route: ['Contact', { contactId: bill.contactId }],
    },
    { label: 'Bill number', value: bill.reference },
    { label: 'Date', value: formatDate(bill.date) },
    { label: 'Due on', value: formatDate(bill.dueDate) },
    {
      label: 'Site',
      value: site?.name,
      route: ['Site', { siteId: bill.siteId }],
    },
    {
      label: 'Purchase order',
      value: order?.number,
      route: ['Document', { documentId: bill.purchaseOrderId }],
    },
  ];

  return (
    <>
      <Card>
        {bill.lines.map((line, index) => (
          <LineRows key={index} bill={bill} line={line} />
        ))}
        <AmountRow strong label="Total" amount={formatMoney(bill.grossTotal)} />
      </Card>
      <Card>
        {details
          .filter(({ value }) => value)
          .map(({ label, value, route }) => (
            <DetailRow
              key={label}
              label={label}
              value={value}
              onPress={route && (() => navigation.push(...route))}
            />
          ))}
      </Card>
    </>
  );
};
