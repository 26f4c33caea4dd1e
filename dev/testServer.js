// `npm run test:server`: runs `go test` with the variables of .env.
import { loadEnvironment } from './environment.js';
import { startProcess } from './services/childProcess.js';

loadEnvironment();

// Unlike GOFLAGS, GO_TEST_FLAGS does not affect the server build of the end-to-end tests.
const flags = process.env.GO_TEST_FLAGS?.match(/\S+/g) ?? [];
const args = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];

// The packages mostly wait for PostgreSQL, so four fit on two cores. `npm run lint` runs go vet.
const command = ['-C', 'server', 'test', '-p=4', '-vet=off'];

const goTest = startProcess('go', [...command, ...flags, ...args]);
process.exitCode = (await goTest.waitForExit()) ?? 1;
