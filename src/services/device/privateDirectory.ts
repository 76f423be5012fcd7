import { Directory, Paths } from 'expo-file-system';

import { backupExclusionModule } from '../../../modules/backup-exclusion';

/** Returns a directory under the documents directory that cloud backups skip. Android has backups off altogether. */
export function ensurePrivateDirectory(directoryName: string): Directory {
  const directory = new Directory(Paths.document, directoryName);
  directory.create({ idempotent: true });
  backupExclusionModule?.excludeFromBackup(directory.uri);
  return directory;
}
