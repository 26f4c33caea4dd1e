import { BottomBar, Button } from '../../../components/common';
import { useFormat } from '../../../context/FormatContext';
import { getTaxTreatmentLabel } from '../../../features/company/taxTreatments';

export const EditorBottomBar = ({ document, onFinalize }) => {
  const { formatMoney } = useFormat();
  const { taxTreatment, netTotal, vatTotal, grossTotal } = document;
  return (
    <BottomBar
      caption={
        taxTreatment === 'standard'
          ? `Net ${formatMoney(netTotal)} + VAT ${formatMoney(vatTotal)}`
          : getTaxTreatmentLabel(taxTreatment)
      }
      figure={formatMoney(grossTotal)}
    >
      <Button title="Finalize" onPress={onFinalize} />
    </BottomBar>
  );
};
