import type { MediaPicker, MediaSource } from '@/services/mediaPicker';

const PERMISSION_DENIED = { status: 'permissionDenied' } as const;

/** The library's own file chooser, with a camera permission that the console can withdraw. */
export class BrowserMediaPicker implements MediaPicker {
  isCameraAllowed = true;

  constructor(private readonly picker: MediaPicker) {}

  async pickPhoto(source: MediaSource) {
    return this.isAllowed(source) ? this.picker.pickPhoto(source) : PERMISSION_DENIED;
  }

  async pickVideo(source: MediaSource, maxRecordingSec: number) {
    if (!this.isAllowed(source)) {
      return PERMISSION_DENIED;
    }
    const result = await this.picker.pickVideo(source, maxRecordingSec);
    if (result.status === 'picked') {
      // The library reports seconds in a browser, and milliseconds on a phone.
      result.media.durationSec *= 1000;
    }
    return result;
  }

  private isAllowed(source: MediaSource) {
    return source === 'library' || this.isCameraAllowed;
  }
}
