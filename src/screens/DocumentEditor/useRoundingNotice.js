import { useFormat } from '../../context/FormatContext';
import { explainQuantityRounding } from '../../features/catalog/quantities';
import { isDecimal } from '../../utils/decimal';

/** Returns a function that tells why `enteredQty` is raised, or undefined if it is kept. */
export const useRoundingNotice = () => {
  const format = useFormat();
  return (product, enteredQty) =>
    product && isDecimal(enteredQty)
      ? explainQuantityRounding(product, enteredQty, format)
      : undefined;
};
