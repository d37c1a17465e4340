import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';
import { Camera, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

let pickerResponse;
NativeModules.ImagePicker = { launchImageLibrary: (_options, respond) => respond(pickerResponse) };
const { camera } = jest.requireActual('../camera');

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'undetermined'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports permission %s as %s', async (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;
  expect(await camera.getPermission()).toBe(expected);
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('reports a request result of %s as %s', async (isGranted, expected) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isGranted);
  expect(await camera.requestPermission()).toBe(expected);
});

test('captures a JPEG with no flash or sound, and resolves with a file URI', async () => {
  const photoOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/a.jpg' })) };
  usePhotoOutput.mockReturnValue(photoOutput);
  const ref = createRef();
  const onError = jest.fn();
  render(<camera.Viewfinder ref={ref} isActive onError={onError} />);

  expect(await ref.current.capturePhoto()).toBe('file:///tmp/a.jpg');
  expect(usePhotoOutput.mock.lastCall[0].containerFormat).toBe('jpeg');
  expect(Camera.mock.lastCall[0]).toMatchObject({
    isActive: true,
    outputs: [photoOutput],
    onError,
  });
  expect(photoOutput.capturePhotoToFile.mock.lastCall[0]).toEqual({
    flashMode: 'off',
    enableShutterSound: false,
  });
});

test.each([
  [{ assets: [{ uri: 'file:///tmp/b.jpg' }] }, 'file:///tmp/b.jpg'],
  [{ didCancel: true }, undefined],
])('the library response %j resolves with %s', async (response, expected) => {
  pickerResponse = response;
  expect(await camera.pickPhoto()).toBe(expected);
});

test('a library error rejects', async () => {
  pickerResponse = { errorCode: 'others', errorMessage: 'No activity' };
  await expect(camera.pickPhoto()).rejects.toThrow('No activity');
});
