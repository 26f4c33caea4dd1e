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

export const decodeMutation = mutation => {
  const basePositions = getBasePositions(mutation);
  return basePositions
    ? mapWrittenPositions(mutation, position =>
        typeof position === 'number' ? basePositions[position] : position,
      )
    : mutation;
};
