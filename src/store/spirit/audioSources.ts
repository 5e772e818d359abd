import { findDownload } from '@/database/spirit/audioDownloads';
import type { Track } from '@/rules/spirit/tracks';
import type { AudioSource } from '@/services/audioPlayer';

import type { AudioPlayback, AudioTimeline, Voice } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';

interface RemoteAudio {
  urls: Record<Voice, string>;
  timeline: AudioTimeline;
}

/** The URLs are signed and expire, so each load or download asks for new ones. */
export const fetchRemoteAudio =
  (audioSessionId: string): AppThunk<Promise<RemoteAudio>> =>
  async (dispatch, _getState, { services: { apiUrl } }) => {
    const { body } = await dispatch(
      sendRequest<AudioPlayback>({ url: `/audio-sessions/${audioSessionId}/playback` }),
    );
    return {
      urls: { coach: apiUrl + body.coachUrl, guide: apiUrl + body.guideUrl },
      timeline: body.timeline,
    };
  };

/** Prefers a downloaded file to streaming. */
export const resolveAudioSource =
  (
    track: Track,
    voice: Voice,
  ): AppThunk<Promise<{ source: AudioSource; timeline?: AudioTimeline }>> =>
  async (dispatch, _getState, { database, services }) => {
    if (track.kind === 'timer') {
      return { source: { timerMinutes: track.minutes } };
    }
    const download = await database.runQuery((sql) => findDownload(sql, track.id));
    const uri = download && (await services.files.findFileUri(download.paths[voice]));
    if (uri) {
      return { source: { uri }, timeline: download.timeline };
    }
    const { urls, timeline } = await dispatch(fetchRemoteAudio(track.id));
    return { source: { uri: urls[voice] }, timeline };
  };
