import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { MissingRecordScreen } from '../../components/common/MissingRecordScreen';
import { FormScreen } from '../../components/forms';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import {
  buildNewBillValues,
  toBillFields,
  toBillFormValues,
  toNewBillFields,
} from '../../features/bills/billFormValues';
import { findUsualAccountId } from '../../features/bills/billRules';
import { saveBill } from '../../features/bills/billsThunks';
import { useCompany } from '../../features/company/companyHooks';
import { getDocumentTitle } from '../../features/documents/documentTypes';
import {
  useIsCollectionLoading,
  useRecord,
  useRecords,
} from '../../features/records/recordsHooks';
import { getToday } from '../../utils/dates';
import { sumDecimals, toDecimalOrZero } from '../../utils/decimal';
import { createId } from '../../utils/ids';
import { pickChangedFields } from '../../utils/recordFields';
import { BillFields } from './components/BillFields';

const BillForm = ({
  billId,
  purchaseOrderId,
  siteId,
  isOpeningBalance,
  date,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const company = useCompany();
  const bills = useRecords('bill');
  const bill = useRecord('bill', billId);
  const purchaseOrder = useRecord('document', purchaseOrderId);
  const [defaultValues] = useState(() =>
    bill
      ? toBillFormValues(bill)
      : buildNewBillValues({
          company,
          date: date ?? getToday(),
          accountId: findUsualAccountId(bills, purchaseOrder?.contactId),
          purchaseOrder,
          siteId,
          isOpeningBalance,
        }),
  );
  const form = useForm({ defaultValues });
  const [lines, isCredit] = useWatch({
    control: form.control,
    name: ['lines', 'isCredit'],
  });
  const newTitle = isOpeningBalance
    ? 'Unpaid bill from before'
    : 'New bill or expense';

  const submitBill = async values => {
    const changes = bill
      ? pickChangedFields(toBillFields(defaultValues), toBillFields(values))
      : toNewBillFields(values);
    await dispatch(saveBill(bill?.id ?? createId(), changes));
    showToast('Bill saved');
    navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      title={bill ? 'Correct bill' : newTitle}
      subtitle={purchaseOrder && getDocumentTitle(purchaseOrder)}
      caption={isCredit ? 'Credit' : 'Total'}
      figure={formatMoney(
        sumDecimals(lines.map(line => toDecimalOrZero(line.amount))),
      )}
      onSubmit={submitBill}
    >
      <BillFields bill={bill} />
    </FormScreen>
  );
};

export const BillEditScreen = ({ route }) =>
  useIsCollectionLoading('bill') ? (
    <MissingRecordScreen title="Bill" isLoading />
  ) : (
    <BillForm {...route.params} />
  );
