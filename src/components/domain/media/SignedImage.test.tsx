import { renderNavigator } from '@testing/renderScreen';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { SignedImage } from './SignedImage';

const createImage = (signature) => ({
  url: `/objects/${signature}-full/photo.jpg`,
  thumbnailUrl: `/objects/${signature}-thumbnail/photo.jpg`,
  expiresAt: '2999-01-01T00:00:00Z',
});
const listCacheKeys = () =>
  screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.cacheKey);
const failLoading = () => fireEvent(screen.UNSAFE_getByType(Image), 'error');

test('the cache key depends on the size and not on the signature', async () => {
  await renderNavigator(
    <>
      <SignedImage image={createImage('first')} size="full" />
      <SignedImage image={createImage('second')} size="full" />
      <SignedImage image={createImage('second')} size="thumbnail" />
    </>,
  );

  expect(listCacheKeys()).toEqual(['full/photo.jpg', 'full/photo.jpg', 'thumbnail/photo.jpg']);
});

test('the thumbnail replaces a full size that fails to load', async () => {
  await renderNavigator(<SignedImage image={createImage('first')} size="full" />);

  failLoading();

  expect(listCacheKeys()).toEqual(['thumbnail/photo.jpg']);
});

test('a change of connection loads a failed image again', async () => {
  const services = await renderNavigator(
    <SignedImage image={createImage('first')} size="thumbnail" />,
  );
  failLoading();
  expect(screen.getByLabelText('Photo not loaded')).toBeOnTheScreen();

  act(() => services.connectivity.setOffline(true));

  expect(listCacheKeys()).toEqual(['thumbnail/photo.jpg']);
});
