import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Camera, VisionCamera, usePhotoOutput} from 'react-native-vision-camera';
import type {Shutter} from '../camera';
import {camera} from './camera';
import {PdfView} from './PdfView';

// Its JavaScript cannot load without Nitro's C++.
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  VisionCamera: {},
  usePhotoOutput: jest.fn(),
}));

describe('camera', () => {
  it.each([
    ['authorized', 'authorized', 'granted'],
    ['not-determined', 'authorized', 'granted'],
    ['not-determined', 'not-determined', 'denied'],
    ['not-determined', 'denied', 'blocked'],
    ['restricted', 'restricted', 'blocked'],
  ])('reports a permission going from %s to %s as %s', async (before, after, expected) => {
    Object.assign(VisionCamera, {
      cameraPermissionStatus: before,
      async requestCameraPermission() {
        this.cameraPermissionStatus = after;
        return after === 'authorized';
      },
    });
    expect(await camera.requestPermission()).toBe(expected);
  });

  it('takes a JPEG, and says when the camera fails', async () => {
    const capturePhotoToFile = jest.fn(async () => ({filePath: '/tmp/photo 1.jpg'}));
    jest.mocked(usePhotoOutput).mockReturnValue({capturePhotoToFile} as any);
    const [shutter, onUnavailable] = [createRef<Shutter>(), jest.fn()];
    render(<camera.Viewfinder ref={shutter} isActive flash onUnavailable={onUnavailable} />);

    expect(await shutter.current!.capture()).toBe('file:///tmp/photo%201.jpg');
    expect(usePhotoOutput).toHaveBeenCalledWith({containerFormat: 'jpeg'});
    expect(capturePhotoToFile).toHaveBeenCalledWith({flashMode: 'on'}, {});

    fireEvent(screen.UNSAFE_getByType(Camera), 'error', new Error('No device'));
    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });
});

it('shows a local PDF, and reports its pages and failures', () => {
  const [onPage, onError] = [jest.fn(), jest.fn()];
  render(<PdfView uri="file:///media/my%20report.pdf" onPage={onPage} onError={onError} />);
  const [view] = screen.UNSAFE_getAllByProps({path: '/media/my report.pdf', trustAllCerts: false});

  for (const message of ['loadComplete|12|595|842|[]', 'pageChanged|3|12', 'error|Load failed']) {
    fireEvent(view, 'change', {nativeEvent: {message}});
  }

  expect(onPage.mock.calls).toEqual([
    [1, 12],
    [3, 12],
  ]);
  expect(onError).toHaveBeenCalledTimes(1);
});
