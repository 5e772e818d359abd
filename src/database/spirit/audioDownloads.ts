import type { SqlConnection } from '@/services/sqlite';
import type { AudioTimeline, Voice } from '@/store/api/generated';

import { queryRecord } from '../table';

export interface DownloadSummary {
  audioSessionId: string;
  sizeBytes: number;
}

interface AudioDownload extends DownloadSummary {
  /** Relative paths for the `files` service. */
  paths: Record<Voice, string>;
  timeline: AudioTimeline;
}

export function listDownloads(sql: SqlConnection): Promise<DownloadSummary[]> {
  return sql.getAllAsync(
    'SELECT id AS audioSessionId, size_bytes AS sizeBytes FROM audio_downloads',
    [],
  );
}

export function findDownload(
  sql: SqlConnection,
  audioSessionId: string,
): Promise<AudioDownload | null> {
  return queryRecord(sql, 'SELECT data FROM audio_downloads WHERE id = ?', [audioSessionId]);
}

export async function insertDownload(sql: SqlConnection, download: AudioDownload): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO audio_downloads VALUES (?, ?, ?)', [
    download.audioSessionId,
    download.sizeBytes,
    JSON.stringify(download),
  ]);
}

export async function deleteDownload(sql: SqlConnection, audioSessionId: string): Promise<void> {
  await sql.runAsync('DELETE FROM audio_downloads WHERE id = ?', [audioSessionId]);
}

export function deleteAllDownloads(sql: SqlConnection): Promise<void> {
  return sql.execAsync('DELETE FROM audio_downloads');
}
