export const GROUP_KIND_LABELS = { trade: 'Trade', lot: 'Lot', title: 'Title' };

export const isGroup = position =>
  position.kind !== 'item' && position.kind !== 'text';

/** Whether the position counts towards group and document totals. */
export const isBillable = position =>
  position.kind === 'item' && !position.isOptional;

export const isOptionalItem = position =>
  position.kind === 'item' && Boolean(position.isOptional);

export const countItems = positions =>
  positions.filter(({ kind }) => kind === 'item').length;
