import { memoizeByObject } from '../../utils/memoize';

// A save of a document holds its positions up to three times: in `base`, in `changes` and
// in its request. In the last two, a position that `base` has too is stored as its index there.

const mapPositions = (fields, convert) =>
  fields?.positions
    ? { ...fields, positions: fields.positions.map(convert) }
    : fields;

const mapWrittenPositions = ({ changes, request, ...mutation }, convert) => ({
  ...mutation,
  changes: mapPositions(changes, convert),
  ...(request && {
    request: { ...request, data: mapPositions(request.data, convert) },
  }),
});

const getBasePositions = ({ kind, base }) => kind === 'save' && base.positions;

export const encodeMutation = mutation => {
  const basePositions = getBasePositions(mutation);
  if (!basePositions) {
    return mutation;
  }
  const indexByPosition = new Map();
  basePositions.forEach((position, index) =>
    indexByPosition.set(position, index),
  );
  return mapWrittenPositions(
    mutation,
    position => indexByPosition.get(position) ?? position,
  );
};

const stringifyPosition = memoizeByObject(JSON.stringify);

/** Returns the JSON of `object`, with the text `valueJson` as the value of `field`. */
const stringifyWithField = (object, field, valueJson) => {
  const members = Object.entries(object)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) =>
        `${JSON.stringify(name)}:${name === field ? valueJson : JSON.stringify(value)}`,
    );
  // Unlike `join`, concatenation does not copy the long text.
  return `{${members.reduce((text, member) => `${text},${member}`)}}`;
};

/** Returns the JSON of `encodeMutation`. Each edit stores `base` again, so the JSON of its positions is cached. */
export const stringifyMutation = mutation => {
  const basePositions = getBasePositions(mutation);
  if (!basePositions) {
    return JSON.stringify(mutation);
  }
  const positionsJson = `[${basePositions.map(stringifyPosition).join(',')}]`;
  return stringifyWithField(
    encodeMutation(mutation),
    'base',
    stringifyWithField(mutation.base, 'positions', positionsJson),
  );
};

export const decodeMutation = mutation => {
  const basePositions = getBasePositions(mutation);
  return basePositions
    ? mapWrittenPositions(mutation, position =>
        typeof position === 'number' ? basePositions[position] : position,
      )
    : mutation;
};
