import { run } from './run.mjs';

run('expo', process.argv.slice(2));
