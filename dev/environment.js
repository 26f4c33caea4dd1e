import { existsSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from './paths.js';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/corbel_dev';

/** Completes process.env. The environment overrides .env, which overrides the default. */
export const loadEnvironment = () => {
  const envFilePath = path.join(PROJECT_DIRECTORY, '.env');
  if (existsSync(envFilePath)) {
    process.loadEnvFile(envFilePath);
  }
  process.env.DATABASE_URL ||= DEFAULT_DATABASE_URL;
};
