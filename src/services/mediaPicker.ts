import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { LocalFile } from './files';

export type MediaSource = 'camera' | 'library';

export interface PickedPhoto extends LocalFile {
  width: number;
  height: number;
}

export interface PickedVideo extends LocalFile {
  durationSec: number;
  sizeBytes: number;
}

export type PickResult<Media> =
  { status: 'picked'; media: Media } | { status: 'canceled' } | { status: 'permissionDenied' };

/** Only the camera needs a permission: the system's library picker hands over one chosen file. */
export interface MediaPicker {
  /** The photo is an upright JPEG of at most `MAX_PHOTO_EDGE_PX` on its longer edge. */
  pickPhoto(source: MediaSource): Promise<PickResult<PickedPhoto>>;
  /** `maxRecordingSec` ends a recording. A video from the library can be longer. */
  pickVideo(source: MediaSource, maxRecordingSec: number): Promise<PickResult<PickedVideo>>;
}

const MAX_PHOTO_EDGE_PX = 2048;
const JPEG_QUALITY = 0.85;

export const deviceMediaPicker: MediaPicker = {
  pickPhoto: (source) => pickMedia(source, { mediaTypes: 'images' }, encodePhoto),
  pickVideo: (source, maxRecordingSec) =>
    pickMedia(
      source,
      {
        mediaTypes: 'videos',
        videoMaxDuration: maxRecordingSec,
        // An iPhone's original is HEVC, and a minute of it can exceed the upload limit.
        videoExportPreset: VideoExportPreset.H264_1280x720,
      },
      describeVideo,
    ),
};

async function pickMedia<Media>(
  source: MediaSource,
  options: ImagePickerOptions,
  convertAsset: (asset: ImagePickerAsset) => Media | Promise<Media>,
): Promise<PickResult<Media>> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'permissionDenied' };
  }
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  try {
    const asset = (await launchPicker({ ...options, shouldDownloadFromNetwork: true })).assets?.[0];
    return asset ? { status: 'picked', media: await convertAsset(asset) } : { status: 'canceled' };
  } catch (error) {
    // Before Android 10, launching the camera also requests the storage permission.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return { status: 'permissionDenied' };
    }
    throw error;
  }
}

async function encodePhoto(asset: ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(asset.uri);
  const longerEdge = asset.width > asset.height ? 'width' : 'height';
  if (asset[longerEdge] > MAX_PHOTO_EDGE_PX) {
    context.resize({ [longerEdge]: MAX_PHOTO_EDGE_PX });
  }
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  context.release();
  image.release();
  return { uri, mimeType: 'image/jpeg', width, height };
}

function describeVideo({ uri, mimeType, duration, fileSize }: ImagePickerAsset): PickedVideo {
  return {
    uri,
    mimeType: mimeType ?? 'video/mp4',
    durationSec: (duration ?? 0) / 1000,
    sizeBytes: fileSize ?? new File(uri).size,
  };
}
