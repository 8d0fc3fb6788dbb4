// A browser has no photo library, so access to it is never limited.
import type { AllowedPhoto } from './pickedPhoto';

export const listAllowedPhotos = async (): Promise<AllowedPhoto[]> => [];
export const allowMorePhotos = async () => undefined;
export const onAllowedPhotosChange = () => () => undefined;
