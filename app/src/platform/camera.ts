import type { ComponentType, Ref } from 'react';
import type { PermissionStatus } from './types';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary JPEG file. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  onError(error: Error): void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Opens the photo library. Resolves with a temporary file's URI, or `undefined` if cancelled. */
  pickPhoto(): Promise<string | undefined>;
  /** The live preview; it fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
