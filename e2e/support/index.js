export { expect } from '@playwright/test';
export * from '../../dev/api/builders';
export * from '../../dev/api/signIn';
export * from './controls';
export * from './fixtures';
