interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileStorage {
  /** Copies a temporary photo into private storage. Returns its path relative to the documents directory. */
  storePhoto(temporaryUri: string, mealId: string): Promise<string>;
  resolvePhotoUri(relativePath: string): string;
  deletePhoto(relativePath: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
  /** Deletes the cached copies that the camera, the pickers, resizing and sharing leave. */
  deleteTemporaryFiles(): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
