export { createFakeDevice } from './fakeDevice';
export { buildProblem, createFakeServer } from './fakeServer';
export { renderWithApp } from './renderWithApp';
export {
  createTestStore,
  seedRecords,
  startStore,
  TEST_COMPANY,
  TEST_CONFIG,
  TEST_EMAIL,
} from './testStore';
