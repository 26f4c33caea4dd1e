import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from '../../constants/colors';
import { fonts } from '../../constants/fonts';
import { useFormat } from '../../context/FormatContext';
import { DOOR } from '../../features/measurements/deductions';
import { SHAPES, getResultType } from '../../features/measurements/shapes';
import { toDecimalOrZero } from '../../utils/decimal';
import { SvgText } from '../common';
import { VIEW_BOX, buildFigure, placeOpenings } from './shapeGeometry';

const MAX_OPENING_COUNT = 4;
const OPENING_CHARACTER_WIDTH = 6.4;

const PATH_PROPS = {
  surface: { fill: colors.brandTint, stroke: colors.brand, strokeWidth: 2 },
  outline: { fill: 'none', stroke: colors.brand, strokeWidth: 2 },
  edge: { fill: 'none', stroke: colors.accent, strokeWidth: 5 },
  guide: { fill: 'none', stroke: colors.onBrandTrack, strokeDasharray: '3 3' },
};

const Label = ({
  anchor = 'middle',
  size = 13,
  color = 'brandMid',
  ...props
}) => (
  <SvgText
    textAnchor={anchor}
    fontFamily={fonts.bold}
    fontSize={size}
    fill={colors[color]}
    {...props}
  />
);

const PitchMark = ({ degrees = 35, text }) => {
  const radians = (Math.min(degrees, 90) * Math.PI) / 180;
  const run = 36 * Math.cos(radians);
  const rise = 36 * Math.sin(radians);
  return (
    <>
      <Path d={`M4 42h${run}v${-rise}Z`} fill={colors.accent} />
      <Label x={4} y={58} anchor="start">
        {text}
      </Label>
    </>
  );
};

const toOpening = ({ label, dims }) => ({
  width: Number(dims.width ?? Math.sqrt(dims.area)),
  height: Number(dims.height ?? Math.sqrt(dims.area)),
  isOnFloor: label === DOOR.label,
});

const Openings = ({ figure, rows }) => {
  const { formatQuantity } = useFormat();
  return placeOpenings(figure, rows.map(toOpening)).map((box, index) => {
    const { amount, isIgnored } = rows[index];
    const text = `−${formatQuantity(amount, 'm²')}`;
    return (
      <G key={index}>
        <Rect
          {...box}
          fill={isIgnored ? 'none' : colors.card}
          stroke={isIgnored ? colors.onBrandTrack : colors.warning}
          strokeWidth={1.5}
          strokeDasharray="5 3"
        />
        {!isIgnored && text.length * OPENING_CHARACTER_WIDTH < box.width && (
          <Label
            x={box.x + box.width / 2}
            y={box.y + box.height / 2 + 4}
            size={11}
            color="warning"
          >
            {text}
          </Label>
        )}
      </G>
    );
  });
};

/** Draws the calculator's `input` to scale. A dimension without a value shows its name. */
export const ShapeDrawing = ({ input, deductionRows }) => {
  const { formatDecimalInput } = useFormat();
  const { label, fields, unit } = getResultType(input);
  const names = Object.keys(fields);
  const dims = Object.fromEntries(
    names
      .map(name => [name, toDecimalOrZero(input.dims[name]).toNumber()])
      .filter(([, value]) => value > 0),
  );
  const figure = buildFigure(input.shape, input.resultType, dims);

  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing: ${SHAPES[input.shape].label}, ${label}`}
    >
      <Svg
        width="100%"
        height={VIEW_BOX.height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        {figure.paths.map(({ d, style }, index) => (
          <Path
            key={index}
            d={d}
            strokeLinejoin="round"
            {...PATH_PROPS[style]}
          />
        ))}
        {unit === 'm2' && input.resultType !== 'ceiling' && (
          <Openings
            figure={figure}
            rows={deductionRows.slice(0, MAX_OPENING_COUNT)}
          />
        )}
        {names
          .filter(name => name !== 'pitch')
          .map(name => (
            <Label
              key={name}
              color={dims[name] ? 'brandMid' : 'placeholder'}
              {...figure.labels[name]}
            >
              {dims[name]
                ? `${formatDecimalInput(dims[name], 2)} m`
                : fields[name]}
            </Label>
          ))}
        {Boolean(fields.pitch) && (
          <PitchMark
            degrees={dims.pitch}
            text={
              dims.pitch ? `${formatDecimalInput(dims.pitch)}°` : fields.pitch
            }
          />
        )}
      </Svg>
    </View>
  );
};
