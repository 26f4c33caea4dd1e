import { AmountRow, Card } from '../../components/cards';
import {
  BottomBar,
  Button,
  Notice,
  Screen,
  SegmentedControl,
  TopBar,
} from '../../components/common';
import { DocumentLoader } from '../../components/documents/DocumentLoader';
import { TotalsRows } from '../../components/documents/TotalsRows';
import { Form } from '../../components/forms';
import { useFormat } from '../../context/FormatContext';
import {
  DOCUMENT_TYPES,
  getDocumentTitle,
} from '../../features/documents/documentTypes';
import { toDecimal } from '../../utils/decimal';
import { PortionFields } from './components/PortionFields';
import { QuantityList } from './components/QuantityList';
import { usePartialConversion } from './usePartialConversion';

const RemainderCard = ({ grossTotal, remainingTotal, wording }) => {
  const { formatMoney } = useFormat();
  return (
    <Card>
      <AmountRow label={wording.totalLabel} amount={formatMoney(grossTotal)} />
      <AmountRow
        label={wording.usedLabel}
        amount={formatMoney(toDecimal(grossTotal).minus(remainingTotal))}
      />
      <AmountRow
        strong
        label={wording.remainingLabel}
        amount={formatMoney(remainingTotal)}
      />
    </Card>
  );
};

const PartialConversion = ({ source }) => {
  const { formatMoney } = useFormat();
  const {
    form,
    values,
    wording,
    draft,
    remainingTotal,
    submit,
    submitError,
    isSubmitting,
  } = usePartialConversion(source);
  const isByQuantity = values.mode === 'quantities';

  const header = (
    <>
      <RemainderCard
        grossTotal={source.grossTotal}
        remainingTotal={remainingTotal}
        wording={wording}
      />
      <SegmentedControl
        options={wording.modeOptions}
        value={values.mode}
        onChange={mode => form.setValue('mode', mode)}
      />
    </>
  );

  return (
    <Form form={form} onSubmit={submit}>
      <Screen
        scroll={!isByQuantity}
        topBar={
          <TopBar
            title={DOCUMENT_TYPES[draft.type].label}
            subtitle={getDocumentTitle(source)}
          />
        }
        bottomBar={
          <BottomBar
            caption={`Net ${formatMoney(draft.netTotal)}`}
            figure={formatMoney(draft.grossTotal)}
            header={
              submitError && <Notice tone="danger" message={submitError} />
            }
          >
            <Button
              title="Create draft"
              loading={isSubmitting}
              onPress={submit}
            />
          </BottomBar>
        }
      >
        {isByQuantity ? (
          <QuantityList
            source={source}
            quantities={values.quantities}
            wording={wording}
            header={header}
            onChange={quantities => form.setValue('quantities', quantities)}
          />
        ) : (
          <>
            {header}
            <PortionFields values={values} wording={wording} />
            {values.mode === 'all' && (
              <Card>
                <TotalsRows document={draft} positions={draft.positions} />
              </Card>
            )}
          </>
        )}
      </Screen>
    </Form>
  );
};

/** Creates a partial invoice for an order, or a credit note for an invoice. */
export const PartialConversionScreen = ({ route }) => (
  <DocumentLoader documentId={route.params.documentId} withPositions>
    {source => <PartialConversion source={source} />}
  </DocumentLoader>
);
