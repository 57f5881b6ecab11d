import { runScript } from './run-script';
import { runWithEmulators } from './run-with-emulators';

runScript(() => runWithEmulators(process.argv.slice(2)));
