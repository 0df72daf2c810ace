import {promisify} from 'node:util';
import {MAX_PHOTO_BYTES} from '@gate-finder/common/api';
import type {Request, Response} from 'express';
import multer from 'multer';
import {ApiError} from '../http/ApiError';

// Uploads stream to the system's temporary directory, so that memory does not
// grow with the number of slow clients.
const parseMultipartBody = promisify(
  multer({
    storage: multer.diskStorage({}),
    limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0},
  }).single('photo'),
);

function rethrowUploadError(error: NodeJS.ErrnoException): never {
  if (error.code === 'LIMIT_FILE_SIZE') {
    throw new ApiError(
      'photoTooLarge',
      `photo: Exceeds ${MAX_PHOTO_BYTES} bytes`,
    );
  }
  // A failed system call, such as a write to a full disk, is the server's fault.
  if (error.syscall) {
    throw error;
  }
  throw new ApiError(
    'invalidRequest',
    `Malformed multipart body: ${error.message}`,
  );
}

/** Returns the path of a temporary file, which the caller deletes. */
export async function receiveUpload(
  request: Request,
  response: Response,
): Promise<string> {
  await parseMultipartBody(request, response).catch(rethrowUploadError);
  if (!request.file) {
    throw new ApiError('invalidRequest', 'photo: The file field is missing');
  }
  return request.file.path;
}
