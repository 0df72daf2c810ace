import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type {PhotoFiles} from '../../types/photos';

const FILE_SCHEME = 'file://';

function getDirectoryPath(): string {
  return `${DocumentDirectoryPath}/photos`;
}

function getPhotoPath(fileName: string): string {
  return `${getDirectoryPath()}/${fileName}`;
}

function getPhotoUri(fileName: string): string {
  return FILE_SCHEME + encodeURI(getPhotoPath(fileName));
}

/** The library strips the scheme from a URI but does not decode it. */
function parseFileUri(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}: uri=${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export async function assertFileExists(uri: string): Promise<void> {
  if (!(await exists(parseFileUri(uri)))) {
    throw new Error(`file does not exist: uri=${uri}`);
  }
}

async function deletePhoto(fileName: string): Promise<void> {
  const path = getPhotoPath(fileName);
  try {
    await unlink(path);
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

export const photoFiles: PhotoFiles = {
  getPhotoUri,
  deletePhoto,

  async persistPhoto(temporaryUri, fileName) {
    await assertFileExists(temporaryUri);
    await mkdir(getDirectoryPath(), {NSURLIsExcludedFromBackupKey: true});
    // iOS refuses to move onto an existing file.
    await deletePhoto(fileName);
    await moveFile(parseFileUri(temporaryUri), getPhotoPath(fileName));
  },

  async listPhotos() {
    const directoryPath = getDirectoryPath();
    return (await exists(directoryPath)) ? readdir(directoryPath) : [];
  },

  async deleteTemporaryFile(temporaryUri) {
    try {
      await unlink(parseFileUri(temporaryUri));
    } catch {
      // The system purges the cache directory.
    }
  },

  async createUploadPart(fileName) {
    return (await exists(getPhotoPath(fileName)))
      ? {uri: getPhotoUri(fileName), name: fileName, type: 'image/jpeg'}
      : null;
  },
};
