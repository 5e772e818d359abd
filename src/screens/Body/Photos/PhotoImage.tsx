import type { ComponentProps } from 'react';

import { SignedImage } from '@/components/domain/media/SignedImage';
import { useAppDispatch } from '@/hooks/useStore';
import { renewPhotoUrls } from '@/store/body/photos';

/** A `SignedImage` of the timeline, which renews its own URLs. */
export function PhotoImage(props: Omit<ComponentProps<typeof SignedImage>, 'onExpired'>) {
  const dispatch = useAppDispatch();
  return <SignedImage {...props} onExpired={() => dispatch(renewPhotoUrls())} />;
}
