import path from 'node:path';

const {DATABASE_URL, PHOTO_DIRECTORY, PORT} = process.env;

/** The development server's settings: the environment, or local defaults. */
export const devConfig = {
  databaseUrl:
    DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/gate_finder_dev',
  photoDirectory: PHOTO_DIRECTORY || path.join(__dirname, '../../.data/photos'),
  port: Number(PORT || 3000),
};
