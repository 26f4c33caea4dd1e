import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  MAX_COUNT,
  getDimensionLimit,
} from '../../features/measurements/calculation';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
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
    {...props}
  />
);

/** Lays out DimensionField `children` and the field for `count` in even rows. */
export const DimensionFields = ({ children }) => {
  const isTextLarge = useIsTextLarge();
  const cellStyle =
    isTextLarge || Children.count(children) === 3 ? styles.half : styles.third;
  return (
    <Row wrap align="flex-start">
      {Children.map(children, child => (
        <View style={cellStyle}>{child}</View>
      ))}
      <FormIntegerField
        name="count"
        label="Times"
        suffix="×"
        min={1}
        max={MAX_COUNT}
        required="Enter 1 or more."
        style={cellStyle}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  third: { flexGrow: 1, flexBasis: '28%' },
});
