import { ensureChromium } from './chromium.mjs';
import { run } from './run.mjs';

const headless = { EXPO_UNSTABLE_HEADLESS: '1' };

const stages = {
  lint() {
    run('eslint', ['.', '--max-warnings', '0']);
    run('prettier', ['--check', '.']);
  },
  types() {
    // Writes the typed routes.
    run('expo', ['customize', 'tsconfig.json'], headless);
    run('tsc', ['--noEmit']);
  },
  unit() {
    run('jest', [], headless);
  },
  native() {
    // Hermes ships no compiler for Linux on Arm.
    const hasCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
    const flags = ['-p', 'ios', '-p', 'android', ...(hasCompiler ? [] : ['--no-bytecode'])];
    run('expo', ['export', '--output-dir', 'build/native', ...flags], headless);
  },
  web() {
    run('node', ['scripts/build-web.mjs'], headless);
    run('node', ['scripts/build-web.mjs', 'build/stand-ins'], { ...headless, NOTEBOOK_STAND_INS: '1' });
    run('node', ['scripts/build-web.mjs', 'build/development', '--dev'], headless);
  },
  async browser() {
    run('playwright', ['test'], { CHROMIUM_PATH: await ensureChromium() });
  },
};

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(stages)) {
  if (!(name in stages)) throw new Error(`No stage "${name}". Use: ${Object.keys(stages).join(', ')}.`);
  console.log(`\n== ${name}`);
  await stages[name]();
}
