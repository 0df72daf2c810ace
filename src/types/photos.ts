export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to the URI of a temporary file, or null when the user cancels.
   * The caller obtains the camera permission first.
   */
  pickPhoto(source: PhotoSource): Promise<string | null>;
}

export interface PhotoResizer {
  /** Resolves to the URI of a new, upright JPEG file with no metadata. */
  resizePhoto(imageUri: string, maxEdgePx: number): Promise<string>;
}

export interface FaceDetector {
  countFaces(imageUri: string): Promise<number>;
}

/** A value that the platform's `FormData` sends as a file. */
export type UploadPart = Blob | {uri: string; name: string; type: string};

/**
 * Photos in a private directory that the system neither purges nor backs up.
 * Callers store file names, because the directory's path changes on iOS.
 */
export interface PhotoFiles {
  /** Moves a temporary file into the directory. */
  persistPhoto(temporaryUri: string, fileName: string): Promise<void>;
  getPhotoUri(fileName: string): string;
  listPhotos(): Promise<string[]>;
  /** Resolves when the file is already absent, too. */
  deletePhoto(fileName: string): Promise<void>;
  /** Never rejects: the system purges what is left. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Resolves to null when the file is absent. */
  createUploadPart(fileName: string): Promise<UploadPart | null>;
}
