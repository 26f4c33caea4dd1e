import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import { SHAPES } from '../../features/measurements/shapes';
import { ChipRow, Text, Touchable } from '../common';
import { ShapeIcon } from './ShapeIcon';

const TILE_WIDTH = 72;

export const ShapePicker = ({ value, onChange }) => {
  const scrollRef = useRef(null);

  const scrollToSelection = () => {
    const index = Object.keys(SHAPES).indexOf(value);
    scrollRef.current?.scrollTo({
      x: Math.max(index - 2, 0) * (TILE_WIDTH + spacing.sm),
      animated: false,
    });
  };

  return (
    <ChipRow
      ref={scrollRef}
      role="radiogroup"
      aria-label="Shape"
      onContentSizeChange={scrollToSelection}
    >
      {Object.entries(SHAPES).map(([shape, { label }]) => {
        const isSelected = shape === value;
        return (
          <Touchable
            key={shape}
            role="radio"
            label={label}
            aria-checked={isSelected}
            style={[styles.tile, isSelected && styles.selected]}
            onPress={() => onChange(shape)}
          >
            <ShapeIcon shape={shape} color={isSelected ? 'accent' : 'brand'} />
            <Text variant="small" color={isSelected ? 'onBrand' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: 2,
    minWidth: TILE_WIDTH,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
});
