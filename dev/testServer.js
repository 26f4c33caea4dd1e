// `npm run test:server`: runs `go test` with the variables of .env.
import { loadEnvironment } from './environment.js';
import { startProcess } from './services/childProcess.js';

loadEnvironment();
const testArgs = process.argv.length > 2 ? process.argv.slice(2) : ['./...'];
const goTest = startProcess('go', ['-C', 'server', 'test', ...testArgs]);
process.exitCode = (await goTest.waitForExit()) ?? 1;
