export { createFakeDevice } from './fakeDevice';
export { buildProblem } from './fakeServer';
export { renderWithApp } from './renderWithApp';
export {
  createTestStore,
  startStore,
  TEST_COMPANY,
  TEST_CONFIG,
  TEST_EMAIL,
} from './testStore';
