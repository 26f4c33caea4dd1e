import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../constants/colors';

const { accent, brand, brandMid, card, onBrandMuted: muted } = colors;

/** Drawings for empty collections, in the 160 × 128 view box of Illustration. */
export const recordDrawings = {
  contacts: (
    <>
      <Rect
        x={30}
        y={38}
        width={100}
        height={68}
        rx={8}
        fill={muted}
        transform="rotate(-7 80 72)"
      />
      <Rect x={30} y={42} width={100} height={68} rx={8} fill={card} />
      <Path d="M42 99c1-9 8-13 18-13s17 4 18 13z" fill={brandMid} />
      <Path d="M50 70v3a10 10 0 0 0 20 0v-3" fill={card} />
      <Path d="M48 69a12 13 0 0 1 24 0z" fill={accent} />
      <Path d="M44 69h32M60 54v7M90 64h28" />
      <Path d="M90 77h22M90 88h26" stroke={muted} strokeWidth={4} />
    </>
  ),
  catalog: (
    <>
      <Path d="M32 62h52v44a6 6 0 0 1-6 6H38a6 6 0 0 1-6-6z" fill={card} />
      <Path
        d="M32 62h52v12h-9v5a4.5 4.5 0 0 1-9 0v-3a4 4 0 0 0-8 0v13a5 5 0 0 1-10 0V78a4 4 0 0 0-4-4H32z"
        fill={accent}
      />
      <Rect x={28} y={55} width={60} height={8} rx={4} fill={muted} />
      <Path d="M36 55c0-24 44-24 44 0M130 35h7v18l-26 7v18" />
      <Rect x={88} y={25} width={42} height={20} rx={6} fill={accent} />
      <Rect x={105} y={78} width={12} height={34} rx={5} fill={brandMid} />
    </>
  ),
  documents: (
    <>
      <Rect
        x={38}
        y={26}
        width={62}
        height={82}
        rx={6}
        fill={muted}
        transform="rotate(-9 69 67)"
      />
      <Path
        d="M54 20h40l18 18v68a6 6 0 0 1-6 6H54a6 6 0 0 1-6-6V26a6 6 0 0 1 6-6z"
        fill={card}
      />
      <Path d="M94 20v18h18M84 98h16" />
      <Path d="M60 34h18M60 41h11M60 48h4" stroke={accent} strokeWidth={4} />
      <Path d="M60 63h40M60 74h40M60 85h24" stroke={muted} strokeWidth={4} />
      <G transform="rotate(24 122 82)">
        <Path d="M116 52h12v46h-12z" fill={accent} />
        <Path d="M116 98h12l-6 13z" fill={card} />
      </G>
    </>
  ),
  time: (
    <>
      <Path d="M84 26v10M111 45l7-7M22 62h14M16 75h18M24 88h13" />
      <Rect x={73} y={17} width={22} height={10} rx={4} fill={brandMid} />
      <Circle cx={84} cy={74} r={38} fill={muted} />
      <Circle cx={84} cy={74} r={30} fill={card} />
      <Path d="M84 74V44a30 30 0 0 1 26 45z" fill={accent} />
      <Path d="M60 74h4M84 94v4M67 57l3 3M67 91l3-3" />
      <Circle cx={84} cy={74} r={3} fill={brand} />
    </>
  ),
  measure: (
    <>
      <Path d="M80 96h58v16H80z" fill={accent} />
      <Path d="M98 96v8M108 96v5M118 96v8M128 96v5M138 90v22" />
      <Path
        d="M24 78a32 32 0 0 1 64 0v34H36a12 12 0 0 1-12-12z"
        fill={brandMid}
      />
      <Circle cx={56} cy={79} r={19} fill={card} />
      <Circle cx={56} cy={79} r={6} fill={accent} />
      <Path d="M86 20h48v52z" fill={card} />
      <Path d="M109 30h15v16z" fill={muted} />
    </>
  ),
  payments: (
    <>
      <Rect
        x={28}
        y={34}
        width={92}
        height={52}
        rx={6}
        fill={muted}
        transform="rotate(-10 74 60)"
      />
      <Rect x={26} y={46} width={96} height={54} rx={6} fill={card} />
      <Circle cx={74} cy={73} r={14} fill={muted} />
      <Path d="M38 58h8M38 88h8M102 58h8" />
      <Rect x={98} y={102} width={38} height={10} rx={5} fill={accent} />
      <Rect x={102} y={92} width={38} height={10} rx={5} fill={accent} />
      <Rect x={97} y={82} width={38} height={10} rx={5} fill={accent} />
    </>
  ),
  ledger: (
    <>
      <Rect x={22} y={42} width={116} height={68} rx={6} fill={brandMid} />
      <Path
        d="M80 40c-14-9-32-9-50-6v64c18-3 36-3 50 6 14-9 32-9 50-6V34c-18-3-36-3-50 6z"
        fill={card}
      />
      <Path d="M80 40v64" />
      <Path d="M41 51h28M41 63h28M41 75h18" stroke={muted} strokeWidth={4} />
      <Path d="M90 72h10v13H90zM100 62h10v23h-10z" fill={muted} />
      <Path d="M110 48h10v37h-10z" fill={accent} />
    </>
  ),
  photos: (
    <>
      <Rect
        x={36}
        y={28}
        width={84}
        height={74}
        rx={6}
        fill={muted}
        transform="rotate(-10 78 65)"
      />
      <Rect x={38} y={34} width={88} height={78} rx={6} fill={card} />
      <Path d="M58 76v22h36V76L76 62z" fill={muted} />
      <Path d="M51 77l25-22 25 22z" fill={brandMid} />
      <Path d="M71 98V86h10v12" fill={card} />
      <Path d="M48 98h68" />
      <Circle cx={108} cy={53} r={7} fill={accent} />
    </>
  ),
};
