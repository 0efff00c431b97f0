import { createTemporaryFile, deleteTemporaryFiles } from '../temporaryFiles';

it('deletes a temporary file of an earlier run', async () => {
  const file = createTemporaryFile('Keys.gpx');
  file.write('<gpx/>');

  await deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
