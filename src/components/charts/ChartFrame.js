import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/spacing';
import { Row, Text } from '../common';

export const CHART_HEIGHT = 168;

const Legend = ({ entries }) => (
  <View style={styles.legend}>
    {entries.map(({ label, color }, index) => (
      <Row key={index} gap="xs">
        <View style={[styles.marker, { backgroundColor: color }]} />
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Row>
    ))}
  </View>
);

/** Calls `renderChart({width, height})` with the parent's width, and adds a legend of several entries. */
export const ChartFrame = ({
  height = CHART_HEIGHT,
  legendEntries,
  renderChart,
}) => {
  const [width, setWidth] = useState(0);
  return (
    <View>
      <View
        style={{ height }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && renderChart({ width, height })}
      </View>
      {legendEntries.length > 1 && <Legend entries={legendEntries} />}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
