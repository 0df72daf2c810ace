import type {PhotoFiles} from '../../src/types/photos';

export interface FakePhotoFiles extends PhotoFiles {
  /** Returns the URI of a new temporary file whose name starts with `prefix`. */
  createTemporaryFile(prefix: string): string;
  /** Lists the temporary files that were neither persisted nor deleted. */
  getTemporaryUris(): string[];
  setWriteFailing(isFailing: boolean): void;
}

/**
 * A file's content is the text of its temporary URI, so a test can tell which
 * file an upload holds.
 */
export function createFakePhotoFiles(): FakePhotoFiles {
  const temporaryUris = new Set<string>();
  const contentByFileName = new Map<string, string>();
  let createdFileCount = 0;
  let isWriteFailing = false;

  return {
    async persistPhoto(temporaryUri, fileName) {
      if (isWriteFailing) {
        throw new Error(`persistPhoto failed: fileName=${fileName}`);
      }
      temporaryUris.delete(temporaryUri);
      contentByFileName.set(fileName, temporaryUri);
    },
    getPhotoUri: fileName => `file:///photos/${fileName}`,
    listPhotos: async () => [...contentByFileName.keys()],
    async deletePhoto(fileName) {
      contentByFileName.delete(fileName);
    },
    async deleteTemporaryFile(temporaryUri) {
      temporaryUris.delete(temporaryUri);
    },
    async createUploadPart(fileName) {
      const content = contentByFileName.get(fileName);
      return content ? new Blob([content], {type: 'image/jpeg'}) : null;
    },
    createTemporaryFile(prefix) {
      createdFileCount += 1;
      const temporaryUri = `file:///cache/${prefix}-${createdFileCount}.jpg`;
      temporaryUris.add(temporaryUri);
      return temporaryUri;
    },
    getTemporaryUris: () => [...temporaryUris],
    setWriteFailing(isFailing) {
      isWriteFailing = isFailing;
    },
  };
}
