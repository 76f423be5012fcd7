import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStorage } from '../interfaces/fileStorage';

import { ensurePrivateDirectory } from './privateDirectory';

const PHOTO_DIRECTORY_NAME = 'meals';
const SHARE_DIRECTORY_NAME = 'SharedFiles';
// Apart from the first, these are the cache directories of the Expo libraries with the same names.
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStorage: FileStorage = {
  async storePhoto(temporaryUri, mealId) {
    const fileName = `${mealId}.jpg`;
    await new File(temporaryUri).copy(new File(ensurePrivateDirectory(PHOTO_DIRECTORY_NAME), fileName), {
      overwrite: true,
    });
    return `${PHOTO_DIRECTORY_NAME}/${fileName}`;
  },
  resolvePhotoUri: (relativePath) => new File(Paths.document, relativePath).uri,
  deletePhoto: async (relativePath) => deleteIfPresent(new File(Paths.document, relativePath)),
  deleteAllPhotos: async () => deleteIfPresent(new Directory(Paths.document, PHOTO_DIRECTORY_NAME)),
  async deleteTemporaryFiles() {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, directoryName));
  },
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, SHARE_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // No type filter: mail and cloud apps often hand a JSON file over as text or as binary data.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },
};
