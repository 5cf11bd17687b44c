import {randomUUID} from 'node:crypto';
import {createElement, useEffect, useMemo} from 'react';
import {cameraState} from '../cameraState.js';
import {deviceState} from '../deviceState.js';

export const CommonResolutions = {
  VGA_4_3: {width: 480, height: 640},
  HD_4_3: {width: 768, height: 1024},
};

/** An Image of react-native-nitro-image. */
function createImage(width, height) {
  return {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) => createImage(newWidth, newHeight),
    async saveToTemporaryFileAsync(format, quality) {
      const path = `/cache/${randomUUID()}.${format}`;
      deviceState.files.set(path, '');
      cameraState.savedPhotos.push({path, width, height, quality});
      return path;
    },
    dispose() {},
  };
}

function findCameraDevice(position) {
  return cameraState.devices.find(device => device.position === position);
}

export async function getDefaultCameraDevice(position) {
  return findCameraDevice(position);
}

export function usePhotoOutput({targetResolution: {width, height}}) {
  return useMemo(() => {
    const photo = {toImageAsync: async () => createImage(width, height), dispose() {}};
    return {capturePhoto: async () => photo};
  }, [width, height]);
}

export function useFrameOutput({onFrame}) {
  return {onFrame};
}

export function Camera(props) {
  useEffect(() => {
    if (!props.isActive) return undefined;
    cameraState.activeCamera = props;
    return () => {
      cameraState.activeCamera = null;
    };
  }, [props]);

  return createElement('Camera', {style: props.style, isActive: props.isActive});
}
