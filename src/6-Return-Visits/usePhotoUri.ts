import { skipToken } from '@reduxjs/toolkit/query';
import { useFindPhotoQuery } from '../state/contactEndpoints';

/** A data URI, because a file would leave the image on disk unencrypted. */
export function toPhotoUri(base64: string): string {
  return `data:image/jpeg;base64,${base64}`;
}

/** Returns null if this phone doesn't hold the photo, and undefined while loading or without an id. */
export function usePhotoUri(photoId: string | null): string | null | undefined {
  const { currentData: base64 } = useFindPhotoQuery(photoId ?? skipToken);
  return base64 && toPhotoUri(base64);
}
