import {useImperativeHandle, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Camera as CameraView, VisionCamera, usePhotoOutput} from 'react-native-vision-camera';
import type {Camera, ViewfinderProps} from '../camera';
import {toFileUri} from './fileUri';

function Viewfinder({ref, isActive, flash, onUnavailable}: ViewfinderProps) {
  // iOS would save HEIC by default.
  const photos = usePhotoOutput({containerFormat: 'jpeg'});
  const outputs = useMemo(() => [photos], [photos]);

  useImperativeHandle(ref, () => ({
    async capture() {
      const {filePath} = await photos.capturePhotoToFile({flashMode: flash ? 'on' : 'off'}, {});
      return toFileUri(filePath);
    },
  }));

  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={outputs}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={onUnavailable}
    />
  );
}

export const camera: Camera = {
  async requestPermission() {
    if (VisionCamera.cameraPermissionStatus === 'authorized') {
      return 'granted';
    }
    if (await VisionCamera.requestCameraPermission()) {
      return 'granted';
    }
    return VisionCamera.cameraPermissionStatus === 'not-determined' ? 'denied' : 'blocked';
  },
  Viewfinder,
};
