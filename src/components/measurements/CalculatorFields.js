import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCompany } from '../../features/company/companyHooks';
import { isSideTooLong } from '../../features/measurements/calculation';
import { calculateDeduction } from '../../features/measurements/deductions';
import {
  SHAPES,
  chooseResultType,
  getResultType,
} from '../../features/measurements/shapes';
import { toDecimal } from '../../utils/decimal';
import { Card } from '../cards';
import { ChoiceChips, Notice, Stack, Text } from '../common';
import { FormTextField } from '../forms';
import { DeductionList } from './DeductionList';
import { DimensionField, DimensionFields } from './DimensionFields';
import { ShapeDrawing } from './ShapeDrawing';
import { ShapePicker } from './ShapePicker';

// In a shorter window the drawing would push the fields off the screen.
const MIN_TALL_WINDOW_HEIGHT = 720;
const PITCH_PROPS = { suffix: '°', minDecimals: 0 };

const buildSideRules = name => ({
  validate: (_value, input) =>
    isSideTooLong(input, name) ? 'Too long for the other sides.' : undefined,
});

const listResultOptions = shape =>
  Object.entries(SHAPES[shape].resultTypes).map(([value, { label }]) => ({
    value,
    label,
  }));

/** The fields of the form from `useCalculator`, which also provides `calculated`. */
export const CalculatorFields = ({ calculated }) => {
  const { setValue, clearErrors } = useFormContext();
  const { ignoredOpeningArea } = useCompany();
  const { height: windowHeight } = useWindowDimensions();
  const input = useWatch();
  const { shape, resultType } = input;
  const isRoof = resultType === 'roof';
  const { fields, unit } = getResultType(input);
  const calculatedRows = input.deductionRows.map(row =>
    calculateDeduction(row, unit, ignoredOpeningArea),
  );

  const selectResultType = value => {
    setValue('resultType', value);
    clearErrors('dims');
  };

  const selectShape = value => {
    setValue('shape', value);
    selectResultType(chooseResultType({ shape: value, resultType, unit }));
  };

  return (
    <>
      <ShapePicker value={shape} onChange={selectShape} />
      <Card>
        <Stack>
          <ChoiceChips
            wrap
            label="Result"
            options={listResultOptions(shape)}
            value={resultType}
            onChange={selectResultType}
          />
          <Stack
            style={windowHeight < MIN_TALL_WINDOW_HEIGHT && styles.fieldsFirst}
          >
            <ShapeDrawing
              input={input}
              deductionRows={calculatedRows.filter(Boolean)}
            />
            <DimensionFields key={`${shape}/${resultType}`}>
              {Object.entries(fields).map(([name, label]) => (
                <DimensionField
                  key={name}
                  dimension={name}
                  label={label}
                  rules={buildSideRules(name)}
                  {...(name === 'pitch' && PITCH_PROPS)}
                />
              ))}
            </DimensionFields>
          </Stack>
          {resultType === 'roof' && (
            <Text variant="caption" color="textSecondary">
              Measure on the plan, as seen from above. The pitch adds the slope.
            </Text>
          )}
        </Stack>
      </Card>
      <DeductionList
        rows={input.deductionRows}
        calculatedRows={calculatedRows}
        unit={unit}
        isRoof={isRoof}
        onChange={rows =>
          setValue('deductionRows', rows, { shouldDirty: true })
        }
      />
      {calculated &&
        toDecimal(calculated.deductions).gt(calculated.grossResult) && (
          <Notice
            tone="warning"
            message="The deductions are larger than the shape, so the result is 0."
          />
        )}
      <FormTextField
        name="label"
        label="Name"
        placeholder={isRoof ? 'Main roof' : 'Living room, north wall'}
      />
    </>
  );
};

const styles = StyleSheet.create({
  fieldsFirst: { flexDirection: 'column-reverse' },
});
