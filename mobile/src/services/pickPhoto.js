import {ClientError} from '@portico/client/api';
import ImagePicker from 'react-native-image-crop-picker';

const PERMISSION_ERROR_CODES = ['E_NO_CAMERA_PERMISSION', 'E_NO_LIBRARY_PERMISSION'];
const JPEG_QUALITY = 0.8;

/** `source` is 'camera' or 'library'. Resolves to `{uri, name, type}`, or null if cancelled. */
export async function pickPhoto(source, {maxSidePixels}) {
  const options = {
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: maxSidePixels,
    compressImageMaxHeight: maxSidePixels,
    compressImageQuality: JPEG_QUALITY,
  };
  try {
    const {path, mime} = await (source === 'camera'
      ? ImagePicker.openCamera(options)
      : ImagePicker.openPicker(options));
    // Only Android's path has a scheme.
    return {
      uri: path.startsWith('file://') ? path : `file://${path}`,
      name: 'photo.jpg',
      type: mime,
    };
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') return null;
    const isDenied = PERMISSION_ERROR_CODES.includes(error.code);
    throw new ClientError(isDenied ? 'PHOTO_ACCESS_DENIED' : 'INVALID_IMAGE');
  }
}
