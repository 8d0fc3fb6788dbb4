// The system picker ignores limited access, so the app lists the allowed photos itself.
import { File } from 'expo-file-system';
import {
  addListener,
  Asset,
  AssetField,
  MediaType,
  presentPermissionsPicker,
  Query,
} from 'expo-media-library';

import { opened } from './fileBytes';
import type { AllowedPhoto } from './pickedPhoto';

export async function listAllowedPhotos(): Promise<AllowedPhoto[]> {
  const assets = await new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
    .exeForMetadata();
  return assets.map(({ id, filename }) => ({
    uri: id,
    name: filename ?? 'Photo',
    open: async () => opened(new File(await new Asset(id).getUri())),
  }));
}

export const allowMorePhotos = () => presentPermissionsPicker(['photo']);

export function onAllowedPhotosChange(listener: () => void) {
  const subscription = addListener(listener);
  return () => subscription.remove();
}
