import { getDocumentAsync } from 'expo-document-picker';

import type { FileStorage } from '@/services/interfaces/fileStorage';

const PHOTO_KEY_PREFIX = 'meals/';

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps photos in localStorage, and downloads a file in place of sharing it. */
export const browserFileStorage: FileStorage = {
  async storePhoto(temporaryUri, mealId) {
    localStorage.setItem(PHOTO_KEY_PREFIX + mealId, await readDataUrl(await fetchBlob(temporaryUri)));
    return PHOTO_KEY_PREFIX + mealId;
  },
  resolvePhotoUri: (relativePath) => localStorage.getItem(relativePath) ?? '',
  deletePhoto: async (relativePath) => localStorage.removeItem(relativePath),
  async deleteAllPhotos() {
    for (const key of Object.keys(localStorage)) if (key.startsWith(PHOTO_KEY_PREFIX)) localStorage.removeItem(key);
  },
  // A browser holds temporary photos in memory only.
  deleteTemporaryFiles: () => Promise.resolve(),
  async shareJsonFile(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
};
