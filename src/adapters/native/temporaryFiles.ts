import { Directory, File, Paths } from 'expo-file-system';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

/** Returns a path for an export or a picked photo, which `deleteTemporaryFiles` later removes. */
export function createTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Call at launch: a receiver can still read a shared file after the share sheet has closed. */
export async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}
