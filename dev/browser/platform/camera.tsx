import { useImperativeHandle, useState, type CSSProperties } from 'react';
import type { Camera, ViewfinderProps } from '@platform/camera';
import type { DeviceStore } from '../../standIns/deviceState';
import { createPermission } from '../../standIns/permissions';
import { drawSamplePictureUri } from '../../standIns/samplePicture';
import { chooseFiles } from './files';

const PICTURE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

async function encodeJpeg(imageUrl: string): Promise<string> {
  const image = Object.assign(new Image(), { src: imageUrl });
  await image.decode();
  const { width, height } = image;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg');
}

export function createBrowserCamera(store: DeviceStore): Camera {
  let captureCount = 0;

  function Viewfinder({ ref, isActive }: ViewfinderProps) {
    const [variant, setVariant] = useState(captureCount);
    const pictureUrl = drawSamplePictureUri(variant);
    useImperativeHandle(ref, () => ({
      capturePhoto() {
        captureCount += 1;
        setVariant(captureCount);
        return encodeJpeg(pictureUrl);
      },
    }));
    return isActive ? <img src={pictureUrl} alt="" style={PICTURE_STYLE} /> : null;
  }

  return {
    ...createPermission(store, 'camera'),
    Viewfinder,
    async pickPhoto() {
      const [file] = await chooseFiles({ accept: 'image/*' });
      return file && URL.createObjectURL(file);
    },
  };
}
