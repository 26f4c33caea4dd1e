import { buildGroup } from '../../features/positions/positionBuilders';
import { buildLine } from './documentFixtures';

/** Group A with a1 and a2, group B with b1, and the empty group C. Each ID equals its text. */
export const TREE = [
  buildGroup({ id: 'A', text: 'A', sort: 0 }),
  buildGroup({ id: 'B', text: 'B', sort: 1 }),
  buildGroup({ id: 'C', text: 'C', sort: 2 }),
  buildLine({ id: 'a1', text: 'a1', parentId: 'A', sort: 0 }),
  buildLine({ id: 'a2', text: 'a2', parentId: 'A', sort: 1 }),
  buildLine({ id: 'b1', text: 'b1', parentId: 'B', sort: 0 }),
];
