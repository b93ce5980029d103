import type {ComponentType, Ref} from 'react';
import type {PermissionAnswer} from './permission';

export interface Shutter {
  /** Resolves to the picture's temporary URI. */
  capture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isActive: boolean;
  flash: boolean;
  /** There is no camera, or it failed. */
  onUnavailable(): void;
}

export interface Camera {
  requestPermission(): Promise<PermissionAnswer>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
