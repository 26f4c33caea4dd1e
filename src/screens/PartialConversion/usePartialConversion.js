import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useFormSubmit } from '../../components/forms';
import { useFormat } from '../../context/FormatContext';
import { useCompany } from '../../features/company/companyHooks';
import { findBillingError } from '../../features/documents/billingChecks';
import {
  calculateDeductionFields,
  calculateInvoicedTotal,
  calculateUncreditedTotal,
} from '../../features/documents/deductions';
import { calculateSummaryFields } from '../../features/documents/documentBuilders';
import { useJobDocuments } from '../../features/documents/documentsHooks';
import { insertDraft } from '../../features/documents/documentsThunks';
import {
  buildPartialConversion,
  getDefaultLineText,
} from '../../features/documents/partialConversion';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { toDecimal, toDecimalOrZero } from '../../utils/decimal';
import { PORTION_WORDING } from './portionWording';

const buildPortion = (values, { formatPercent }) => {
  const percent = toDecimalOrZero(values.percent).toFixed();
  return {
    ...values,
    percent,
    amount: toDecimalOrZero(values.amount).toFixed(2),
    text:
      values.mode === 'percentage'
        ? `${values.text} (${formatPercent(percent)})`
        : values.text,
  };
};

/** `source` is an order or an invoice, with its positions. */
export const usePartialConversion = source => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const format = useFormat();
  const company = useCompany();
  const date = useToday();
  const documents = useJobDocuments(source.id);
  const type = source.type === 'order' ? 'partialInvoice' : 'creditNote';
  const wording = PORTION_WORDING[type];
  const form = useForm({
    defaultValues: {
      mode: wording.modeOptions[0].value,
      percent: '',
      amount: '',
      priceMode: 'gross',
      text: getDefaultLineText(type, format.locale),
      quantities: {},
    },
  });
  const values = useWatch({ control: form.control });

  const portion = buildPortion(values, format);
  const content = buildPartialConversion(source, {
    type,
    date,
    portion,
    documents,
  });
  const totaled = { ...content, ...calculateSummaryFields(content, company) };
  const draft = { ...totaled, ...calculateDeductionFields(totaled, documents) };

  const submission = useFormSubmit(form, async () => {
    const errorMessage =
      values.mode !== 'all' && Number(draft.grossTotal) <= 0
        ? 'Choose something that adds up to more than zero.'
        : findBillingError(draft, documents, format);
    if (errorMessage) {
      throw new Error(errorMessage);
    }
    const documentId = await dispatch(insertDraft(draft));
    navigation.replace('Document', { documentId });
  });
  useUnsavedChangesGuard(
    Object.keys(values.quantities).length > 0 && !submission.isSubmitting,
  );

  const remainingTotal =
    type === 'creditNote'
      ? toDecimal(calculateUncreditedTotal(source, documents))
      : toDecimal(source.grossTotal).minus(
          calculateInvoicedTotal(source.id, documents),
        );

  return { form, values, wording, draft, remainingTotal, ...submission };
};
