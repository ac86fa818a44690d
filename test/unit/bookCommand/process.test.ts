import { spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';

import { withInputFiles } from '../../support/books/bookCommand';

/** Runs the npm script from a directory that holds only input.json. */
function runScript(inputContent: string | Uint8Array, ...commandArguments: string[]) {
  return withInputFiles({ 'input.json': inputContent }, async (directory) => {
    const npmArguments = [
      '--prefix',
      process.cwd(),
      'run',
      '-s',
      'book',
      '--',
      ...commandArguments,
    ];
    const result = spawnSync('npm', npmArguments, { cwd: directory, encoding: 'utf8' });
    return { ...result, fileNames: await readdir(directory) };
  });
}

test("reads a file with a byte order mark from the caller's directory", async () => {
  const result = await runScript('\ufeff{"title":"A","bodyRaw":"Hi! Bye!"}', 'split', 'input.json');

  expect(result).toMatchObject({ status: 0, stdout: '["Hi!","Bye!"]\n', stderr: '' });
});

test.each([
  ['invalid JSON', '{\n"title":\n}'],
  ['text that is not UTF-8', Buffer.from('{"title":"é","bodyRaw":"Hi"}', 'latin1')],
  ['missing clips', '{"title":"A","bodyRaw":"Hi","clipPaths":["a.m4a","a.m4a"]}'],
])('%s gives one line, status 1 and no output file', async (_name, inputContent) => {
  expect(await runScript(inputContent, 'build', 'input.json', 'output.epub')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(/^[^\n]+\n$/),
    fileNames: ['input.json'],
  });
});
