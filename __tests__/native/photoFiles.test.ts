import * as fileSystem from '@dr.pogodin/react-native-fs';
import {photoFiles} from '../../src/services/native/photoFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  fileSystem.exists.mockResolvedValue(true);
});

describe('persistPhoto', () => {
  it('moves the decoded path into the photo directory', async () => {
    await photoFiles.persistPhoto('file:///cache/my%20photo.jpg', 'a.jpg');

    expect(fileSystem.moveFile).toHaveBeenCalledWith(
      '/cache/my photo.jpg',
      '/documents/photos/a.jpg',
    );
  });

  it('excludes the directory from backups', async () => {
    await photoFiles.persistPhoto('file:///cache/photo.jpg', 'a.jpg');

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('replaces a photo of the same name', async () => {
    await photoFiles.persistPhoto('file:///cache/photo.jpg', 'a.jpg');

    expect(fileSystem.unlink).toHaveBeenCalledWith('/documents/photos/a.jpg');
  });

  it('keeps a photo of the same name when the source is missing', async () => {
    fileSystem.exists.mockResolvedValue(false);

    await expect(
      photoFiles.persistPhoto('file:///cache/photo.jpg', 'a.jpg'),
    ).rejects.toThrow('file does not exist');
    expect(fileSystem.unlink).not.toHaveBeenCalled();
  });
});

describe('listPhotos', () => {
  it('returns the file names', async () => {
    fileSystem.readdir.mockResolvedValue(['a.jpg']);

    expect(await photoFiles.listPhotos()).toEqual(['a.jpg']);
  });

  it('returns an empty list before the directory exists', async () => {
    fileSystem.exists.mockResolvedValue(false);

    expect(await photoFiles.listPhotos()).toEqual([]);
  });
});

describe('deletePhoto', () => {
  it('resolves when the file is absent', async () => {
    fileSystem.unlink.mockRejectedValue(new Error('ENOENT'));
    fileSystem.exists.mockResolvedValue(false);

    await expect(photoFiles.deletePhoto('a.jpg')).resolves.toBeUndefined();
  });

  it('rejects when the file remains', async () => {
    fileSystem.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(photoFiles.deletePhoto('a.jpg')).rejects.toThrow('EACCES');
  });
});

describe('deleteTemporaryFile', () => {
  it('deletes the path of the URI', async () => {
    await photoFiles.deleteTemporaryFile('file:///cache/photo.jpg');

    expect(fileSystem.unlink).toHaveBeenCalledWith('/cache/photo.jpg');
  });

  it('resolves when the deletion fails', async () => {
    fileSystem.unlink.mockRejectedValue(new Error('EACCES'));

    await expect(
      photoFiles.deleteTemporaryFile('file:///cache/photo.jpg'),
    ).resolves.toBeUndefined();
  });
});

describe('createUploadPart', () => {
  it('describes the file for FormData', async () => {
    expect(await photoFiles.createUploadPart('a.jpg')).toEqual({
      uri: 'file:///documents/photos/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  it('returns null when the file is absent', async () => {
    fileSystem.exists.mockResolvedValue(false);

    expect(await photoFiles.createUploadPart('a.jpg')).toBeNull();
  });
});
