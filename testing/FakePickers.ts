import { createElement } from 'react';

import type { DatePickerProps } from '@/services/DatePicker';
import type { DocumentPicker, PickedDocument } from '@/services/documentPicker';
import type { MediaPicker, PickedPhoto, PickedVideo, PickResult } from '@/services/mediaPicker';

/** Answers the results that a test assigns. `createDataFile` makes a file that can be uploaded. */
export class FakeMediaPicker implements MediaPicker {
  photoResult: PickResult<PickedPhoto> = { status: 'canceled' };
  videoResult: PickResult<PickedVideo> = { status: 'canceled' };

  async pickPhoto() {
    return this.photoResult;
  }

  async pickVideo() {
    return this.videoResult;
  }
}

/** A test picks a date with `fireEvent(screen.getByTestId('datePicker'), 'change', date)`. */
export function FakeDatePicker(props: DatePickerProps) {
  return createElement('View', { testID: 'datePicker', ...props });
}

export class FakeDocumentPicker implements DocumentPicker {
  document: PickedDocument | null = null;

  async pickDocument() {
    return this.document;
  }
}
