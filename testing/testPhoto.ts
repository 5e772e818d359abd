import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDataFile } from './FakeFiles';

/** A file that the server accepts as a photo. */
export const TEST_PHOTO = createDataFile(
  readFileSync(path.resolve(__dirname, '../assets/notification-icon.png')),
  'image/png',
);

/** A file that the server rejects as `unsupportedMediaType`. */
export const INVALID_PHOTO = createDataFile('plain text, and no image', 'image/png');
