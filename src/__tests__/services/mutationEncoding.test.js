import {
  decodeMutation,
  encodeMutation,
  stringifyMutation,
} from '../../services/storage/mutationEncoding';

const walls = { id: 'walls', qty: '40' };
const doors = { id: 'doors', qty: '2' };
const moreDoors = { ...doors, qty: '3' };
const save = {
  kind: 'save',
  base: { positions: [walls, doors] },
  changes: { positions: [moreDoors, walls] },
};

it('stores an unchanged position as its index in the base', () => {
  expect(encodeMutation(save).changes.positions).toEqual([moreDoors, 0]);
});

it.each([
  ['an unsent save', save],
  ['a sent save', { ...save, request: { method: 'put', data: save.changes } }],
  ['a save of other fields', { ...save, changes: { subject: 'Loft' } }],
  ['a save of a new document', { ...save, base: { version: 0 } }],
  ['a delete', { kind: 'delete', base: save.base }],
])('restores %s from its stored text', (_name, mutation) => {
  const storedText = stringifyMutation(mutation);

  expect(decodeMutation(JSON.parse(storedText))).toStrictEqual(mutation);
});
