const COORDINATE_DECIMALS = 6;

// Decimals are required, since "52,52" could otherwise be one number or two.
const DEGREES = String.raw`([-−+]?\d{1,3}[.,]\d+)\s*°?`;
const PIN_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}\s*([NS])?\s*[,;\s]\s*${DEGREES}\s*([EOW])?\)?$`,
);

const parseDegrees = (text, hemisphere) => {
  const degrees = Number(text.replace(',', '.').replace('−', '-'));
  return ['S', 'W'].includes(hemisphere) ? -Math.abs(degrees) : degrees;
};

/** Reads a latitude and a longitude as maps apps copy them. Returns `{lat, lng}`, or null. */
export const parsePin = text => {
  const match = PIN_PATTERN.exec(
    text.trim().replace(/\s+/g, ' ').toUpperCase(),
  );
  if (!match) {
    return null;
  }
  const lat = parseDegrees(match[1], match[2]);
  const lng = parseDegrees(match[3], match[4]);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
};

/** Uses decimal points in every locale, as maps apps do. Empty without a pin. */
export const formatPin = ({ lat, lng }) =>
  lat === null
    ? ''
    : [lat, lng]
        .map(degrees => degrees.toFixed(COORDINATE_DECIMALS))
        .join(', ');
