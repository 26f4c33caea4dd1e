import { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../../constants/colors';

const { accent, brand, brandMid, card, onBrandMuted: muted } = colors;

/** Drawings for the states of a screen, in the 160 × 128 view box of Illustration. */
export const statusDrawings = {
  search: (
    <>
      <Path d="M24 112V64h28v16h42v32z" fill={muted} />
      <Path d="M24 80h28M24 96h70M38 80v16M66 80v16M52 96v16M80 96v16" />
      <Rect
        x={112}
        y={76}
        width={12}
        height={36}
        rx={6}
        fill={accent}
        transform="rotate(-42 118 94)"
      />
      <Circle cx={86} cy={58} r={31} fill={brandMid} />
      <Circle cx={86} cy={58} r={24} fill={card} />
      <Path d="M71 56a15 15 0 0 1 13-13" stroke={muted} strokeWidth={4} />
    </>
  ),
  offline: (
    <>
      <Path
        d="M50 76a19 19 0 0 1 1-38 28 28 0 0 1 53-3 21 21 0 0 1 8 41z"
        fill={card}
      />
      <Path d="M68 46l20 18M88 46L68 64" stroke={muted} strokeWidth={5} />
      <Path d="M20 106c12 0 14-8 28-8M70 93h8M70 103h8M112 98c14 0 16 8 28 8" />
      <Path d="M70 87v22H59a11 11 0 0 1 0-22z" fill={accent} />
      <Path d="M90 87v22h11a11 11 0 0 0 0-22z" fill={brandMid} />
    </>
  ),
  error: (
    <>
      <Path d="M73 24h14l23 79H50z" fill={accent} />
      <Path d="M66.6 46h26.8l4.1 14h-35zM58.4 74h43.2l4 14H54.4z" fill={card} />
      <Rect x={38} y={102} width={84} height={10} rx={4} fill={brandMid} />
      <Path d="M106 32l8-8M112 46l11-3M54 32l-8-8M48 46l-11-3" />
    </>
  ),
  permission: (
    <>
      <Path
        d="M54 60V44a26 26 0 0 1 52 0v16H95V44a15 15 0 0 0-30 0v16z"
        fill={card}
      />
      <Rect x={44} y={58} width={72} height={54} rx={10} fill={accent} />
      <Circle cx={80} cy={80} r={6} fill={brand} />
      <Path d="M80 84v12" strokeWidth={6} />
      <Path d="M54 70v12" stroke={card} strokeWidth={4} />
    </>
  ),
  done: (
    <>
      <Circle cx={80} cy={48} r={27} fill={brandMid} />
      <Path d="M68 49l9 9 16-18" stroke={card} strokeWidth={5} />
      <Rect x={20} y={86} width={120} height={26} rx={5} fill={accent} />
      <Rect x={58} y={92} width={44} height={14} rx={7} fill={card} />
      <Circle cx={80} cy={99} r={4} fill={muted} stroke="none" />
      <Path d="M72 92v14M88 92v14" />
      <Circle cx={35} cy={99} r={5} fill={card} />
      <Circle cx={125} cy={99} r={5} fill={card} />
    </>
  ),
};
