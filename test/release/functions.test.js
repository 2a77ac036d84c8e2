import { CALLABLES } from '../../functions/callables.js';
import { createTemporaryCopy, runCommand } from '../support/release/commands.js';

const cwd = createTemporaryCopy('functions', ['node_modules']);

test('functions/ installs and loads on its own, as in a deployment', () => {
  runCommand('npm', ['install', '--no-audit', '--no-fund', '--prefer-offline'], { cwd });

  const script = "console.log(JSON.stringify(Object.keys(await import('./index.js'))))";
  const output = runCommand(process.execPath, ['--input-type=module', '--eval', script], { cwd });

  expect(JSON.parse(output)).toEqual(expect.arrayContaining(['web', ...Object.keys(CALLABLES)]));
});
