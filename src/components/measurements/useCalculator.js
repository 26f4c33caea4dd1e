import { useForm, useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { useCompany } from '../../features/company/companyHooks';
import { calculateMeasurement } from '../../features/measurements/calculation';
import { getResultType } from '../../features/measurements/shapes';
import { UNITS } from '../../features/measurements/units';
import { saveRecord } from '../../features/records/recordsThunks';
import { createId } from '../../utils/ids';
import { useMeasurementFormat } from './useMeasurementFormat';

/** The form of `CalculatorFields`, with its live result as `summary`. */
export const useCalculator = defaultValues => {
  const dispatch = useDispatch();
  const { ignoredOpeningArea } = useCompany();
  const { formatCalculation, formatResult } = useMeasurementFormat();
  const form = useForm({ defaultValues, mode: 'onTouched' });
  const input = useWatch({ control: form.control });
  const calculated = calculateMeasurement(input, ignoredOpeningArea);

  const buildMeasurement = values => ({
    ...calculateMeasurement(values, ignoredOpeningArea),
    siteId: values.siteId,
    label: values.label.trim(),
  });

  const saveMeasurement = (values, id = createId()) =>
    dispatch(
      saveRecord({
        entityType: 'measurement',
        id,
        changes: buildMeasurement(values),
      }),
    );

  return {
    form,
    buildMeasurement,
    saveMeasurement,
    calculated,
    summary: calculated
      ? {
          caption: formatCalculation(calculated),
          figure: formatResult(calculated),
        }
      : {
          caption: 'Enter the dimensions',
          figure: `– ${UNITS[getResultType(input).unit].symbol}`,
        },
  };
};
