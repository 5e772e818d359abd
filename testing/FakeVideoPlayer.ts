import { createElement } from 'react';

import type { VideoPlayerProps } from '@/services/VideoPlayer';

/** A test fails the playback with `fireEvent(screen.getByTestId('videoPlayer'), 'error')`. */
export function FakeVideoPlayer(props: VideoPlayerProps) {
  return createElement('View', { testID: 'videoPlayer', ...props });
}
