import { saveBuiltBook } from '../../support/books/builtBooks';
import { createAppProcess } from '../../support/faults/appProcess';
import { copyDisk, createDisk } from '../../support/faults/disk';

async function restartInNewContainer() {
  const disk = createDisk();
  const document = await saveBuiltBook(disk.fileSystem, { id: 'book' });
  await createAppProcess(disk).runStartup();
  return { document, app: createAppProcess(await copyDisk(disk)) };
}

test('finds the last EPUB after the container path changes', async () => {
  const { app, document } = await restartInNewContainer();

  expect(await app.build.prepareEpub('book')).toEqual({ outcome: 'built', build: document.build });
});

test('builds from the same clips after the container path changes', async () => {
  const { app } = await restartInNewContainer();

  expect(await app.build.buildBook('book')).toMatchObject({ outcome: 'built' });
});
