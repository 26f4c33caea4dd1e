import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { colors, shadows } from '../../constants/colors';
import { PageElement } from './PageElement';
import { calculateBlockBounds } from './pageGeometry';
import { mergeRectangles } from './pageShapes';

const SELECTION_PADDING = 4;
// The server measures and prints text without kerning, ligatures or hinting.
const PRINT_TEXT_STYLE = {
  kerning: 0,
  fontVariantLigatures: 'none',
  textRendering: 'geometricPrecision',
};

const PageContent = memo(({ elements }) => (
  <G style={PRINT_TEXT_STYLE}>
    {mergeRectangles(elements).map((element, index) => (
      <PageElement key={index} element={element} />
    ))}
  </G>
));

const SelectionOutline = ({ bounds }) => (
  <Rect
    testID="selection-outline"
    x={bounds.x - SELECTION_PADDING}
    y={bounds.y - SELECTION_PADDING}
    width={bounds.width + 2 * SELECTION_PADDING}
    height={bounds.height + 2 * SELECTION_PADDING}
    rx={SELECTION_PADDING}
    fill={colors.accent}
    fillOpacity={0.14}
    stroke={colors.accent}
    strokeWidth={2}
  />
);

/** Draws one page of a preview. `scale` converts page points to screen points. */
export const PageView = memo(
  ({ page, scale, label, selectedBlockIds = [] }) => {
    const selectionBounds = calculateBlockBounds(page, selectedBlockIds);
    const pageText = useMemo(
      () => page.elements.flatMap(element => element.text ?? []).join(', '),
      [page],
    );

    return (
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityHint={pageText}
        style={styles.paper}
      >
        <Svg
          width={page.width * scale}
          height={page.height * scale}
          viewBox={`0 0 ${page.width} ${page.height}`}
        >
          <PageContent elements={page.elements} />
          {selectionBounds && <SelectionOutline bounds={selectionBounds} />}
        </Svg>
      </View>
    );
  },
);

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'flex-start',
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    pointerEvents: 'box-only',
  },
});
