import type { PhotoCategory } from '@moonwren/core';
import { CameraScreen } from '@screens/photos/CameraScreen';
import type { NewPhotoFields } from '@screens/photos/hooks/useAddPhoto';
import { PhotoComparisonScreen } from '@screens/photos/PhotoComparisonScreen';
import { PhotoViewerScreen } from '@screens/photos/PhotoViewerScreen';
import type { RouteTable } from '../routeTable';

export type PhotosParams = {
  Camera: NewPhotoFields;
  /** `category` restricts the photos that the viewer pages through. */
  PhotoViewer: { babyId: string; eventId: string; category?: PhotoCategory };
  PhotoComparison: { babyId: string; eventId: string };
};

export const photosRoutes: RouteTable<PhotosParams> = {
  Camera: { getComponent: () => CameraScreen, isModal: true },
  PhotoViewer: { getComponent: () => PhotoViewerScreen },
  PhotoComparison: { getComponent: () => PhotoComparisonScreen },
};
