import type { SqlConnection } from '@/services/sqlite';
import type { Problem } from '@/store/api/generated';
import type { QueuedPurpose, UploadDetails } from '@/store/media/definitions';

import { queryRecords } from '../table';

/** A file that waits on the phone, with the fields of the record that it will become. */
export interface StoredUpload<Purpose extends QueuedPurpose = QueuedPurpose> {
  /** Also the id of that record, and the upload's idempotency key. */
  id: string;
  purpose: Purpose;
  details: UploadDetails[Purpose];
  /** A relative path for the `files` service. */
  path: string;
  mimeType: string;
  rejection: Problem | null;
}

/** Returns the uploads in the order in which they were queued. */
export function listUploads(sql: SqlConnection): Promise<StoredUpload[]> {
  return queryRecords(sql, 'SELECT data FROM uploads ORDER BY rowid');
}

export async function insertUpload(sql: SqlConnection, upload: StoredUpload): Promise<void> {
  await sql.runAsync('INSERT INTO uploads VALUES (?, ?)', [upload.id, JSON.stringify(upload)]);
}

export async function setUploadRejection(
  sql: SqlConnection,
  uploadId: string,
  rejection: Problem | null,
): Promise<void> {
  await sql.runAsync(
    `UPDATE uploads SET data = json_set(data, '$.rejection', json(?)) WHERE id = ?`,
    [JSON.stringify(rejection), uploadId],
  );
}

export async function deleteUpload(sql: SqlConnection, uploadId: string): Promise<void> {
  await sql.runAsync('DELETE FROM uploads WHERE id = ?', [uploadId]);
}
