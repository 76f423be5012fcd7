import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

/** Returns the command's first argument, resolved against the directory in which npm was called. */
export function getPhotoDirectoryArgument(): string {
  const argument = process.argv.at(2);
  const photoDirectory = resolve(process.env.INIT_CWD ?? '', argument ?? '');
  if (!existsSync(join(photoDirectory, 'labels.csv'))) {
    console.error(`Expected a photo directory with labels.csv as the first argument; received ${argument ?? 'none'}`);
    process.exit(2);
  }
  return photoDirectory;
}
