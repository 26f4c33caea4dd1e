import { StyleSheet } from 'react-native';
import {
  MAX_COUNT,
  getDimensionLimit,
} from '../../features/measurements/calculation';
import { Row } from '../common';
import { FormDecimalField, FormIntegerField } from '../forms';

/** Edits `dims.<dimension>`. Its default unit is metres. */
export const DimensionField = ({ dimension, label, ...props }) => (
  <FormDecimalField
    name={`dims.${dimension}`}
    label={label}
    suffix="m"
    minDecimals={2}
    positive
    max={getDimensionLimit(dimension)}
    required={`Enter the ${label.toLowerCase()}.`}
    style={styles.field}
    {...props}
  />
);

/** Lays out DimensionField `children` in rows, followed by the field for `count`. */
export const DimensionFields = ({ children }) => (
  <Row wrap align="flex-start">
    {children}
    <FormIntegerField
      name="count"
      label="Times"
      suffix="×"
      min={1}
      max={MAX_COUNT}
      required="Enter 1 or more."
      style={styles.field}
    />
  </Row>
);

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: '28%' },
});
