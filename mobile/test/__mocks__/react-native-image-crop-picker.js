import {deviceState} from '../deviceState.js';

/** Resolves to deviceState.pickedFile, which is `{path, mime}`. Without one, the user cancels. */
async function pickImage() {
  if (deviceState.pickedFile) return deviceState.pickedFile;
  throw Object.assign(new Error('User cancelled image selection'), {code: 'E_PICKER_CANCELLED'});
}

async function openCamera() {
  if (!deviceState.deniedPermissions.has('camera')) return pickImage();
  throw Object.assign(new Error('User did not grant camera permission.'), {
    code: 'E_NO_CAMERA_PERMISSION',
  });
}

export default {openCamera, openPicker: pickImage};
