import { useServices } from '@/hooks/useServices';
import type { FormVideo } from '@/store/api/generated';

import { Column } from '../../ui/Layout';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';
import { ClipPlayer } from './ClipPlayer';
import { getVideoTitle, VideoStatusLine } from './FormVideoRow';

interface FormVideoDetailsProps {
  video: FormVideo;
  overline: string;
  onReload: () => PromiseLike<unknown>;
}

/** What the member and their coach both see of a stored video. */
export function FormVideoDetails({ video, overline, onReload }: FormVideoDetailsProps) {
  const { apiUrl } = useServices();
  return (
    <>
      <Column gap={4}>
        <ScreenTitle overline={overline} title={getVideoTitle(video)} />
        <VideoStatusLine video={video} />
      </Column>
      {video.question ? <Text variant="quote">“{video.question}”</Text> : null}
      <ClipPlayer key={video.id} uri={apiUrl + video.url} onReload={onReload} />
    </>
  );
}
