// `npm run test:server`: runs `go test` with the variables of .env.
import { loadEnvironment } from './environment.js';
import { startProcess } from './services/childProcess.js';

loadEnvironment();

// Unlike GOFLAGS, GO_TEST_FLAGS does not affect the server build of the end-to-end tests.
const flags = process.env.GO_TEST_FLAGS?.match(/\S+/g) ?? [];
const args = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];

const goTest = startProcess('go', ['-C', 'server', 'test', ...flags, ...args]);
process.exitCode = (await goTest.waitForExit()) ?? 1;
