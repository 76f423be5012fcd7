/** Tracks files by name. `pickedText` is the content of the file that the user picks next. */
export function createFakeFileStorage() {
  const storage = {
    photoPaths: new Set<string>(),
    temporaryUris: new Set<string>(),
    sharedJson: '',
    pickedText: '',
    async storePhoto(_temporaryUri, mealId) {
      storage.photoPaths.add(`meals/${mealId}.jpg`);
      return `meals/${mealId}.jpg`;
    },
    resolvePhotoUri: (relativePath) => `file:///documents/${relativePath}`,
    deletePhoto: async (relativePath) => storage.photoPaths.delete(relativePath),
    deleteAllPhotos: async () => storage.photoPaths.clear(),
    deleteTemporaryFiles: async () => storage.temporaryUris.clear(),
    async shareJsonFile(fileName, json) {
      storage.temporaryUris.add(fileName);
      storage.sharedJson = json;
    },
    pickFile: async () => ({ sizeBytes: storage.pickedText.length, readText: async () => storage.pickedText }),
  };
  return storage;
}
