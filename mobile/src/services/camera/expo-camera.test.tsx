import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { expoCamera } from './expo-camera';

jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: class CameraView extends Component {
      takePictureAsync = async () => ({ uri: 'file:///cache/capture.jpg' });
      render = () => createElement('NativeCameraView', this.props);
    },
  };
});

async function renderPreview(props) {
  await render(
    <expoCamera.Preview accessibilityLabel="Front" isTorchOn={false} onError={jest.fn()} {...props} />,
  );
  return screen.getByLabelText('Front');
}

describe('permission', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(response);

    await expect(expoCamera.getPermission()).resolves.toBe(expectedStatus);
  });

  it("resolves a request with the user's answer", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    await expect(expoCamera.requestPermission()).resolves.toBe('denied');
  });
});

describe('Preview', () => {
  it('resolves a capture with its URI', async () => {
    const ref = createRef();
    await renderPreview({ ref });

    await expect(ref.current.takePicture()).resolves.toBe('file:///cache/capture.jpg');
  });

  it('passes on the text of a scanned barcode', async () => {
    const onBarcodeScanned = jest.fn();
    const cameraView = await renderPreview({ onBarcodeScanned });

    await fireEvent(cameraView, 'barcodeScanned', { type: 'code39', data: 'IJM1GL1VM6K1503214' });

    expect(onBarcodeScanned).toHaveBeenCalledWith('IJM1GL1VM6K1503214');
  });

  it('leaves the scanner off while taking photos', async () => {
    const cameraView = await renderPreview();

    expect(cameraView.props.onBarcodeScanned).toBeUndefined();
  });

  it('reports a camera that fails to start', async () => {
    const onError = jest.fn();
    const cameraView = await renderPreview({ onError });

    await fireEvent(cameraView, 'mountError', { message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
  });
});
