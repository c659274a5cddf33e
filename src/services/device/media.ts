export type MediaKind = 'image' | 'video';

/** An upright JPEG or PNG within `MAX_IMAGE_EDGE_PIXELS` and without metadata, or a video. */
export interface PickedMedia {
  readonly kind: MediaKind;
  /** Under `TEMP_DIRECTORY`, with the extension of `mimeType`. The caller moves or removes it. */
  readonly path: string;
  /** A video's JPEG poster, also under `TEMP_DIRECTORY`. Null for an image. */
  readonly posterPath: string | null;
  readonly mimeType: string;
  readonly width: number;
  readonly height: number;
}

export type MediaPickResult =
  | { readonly status: 'picked'; readonly media: PickedMedia }
  | { readonly status: 'cancelled' | 'denied' };

export interface MediaPicker {
  /** Opens the photo library for one item. Rejects if the item cannot be read or converted. */
  pickMedia(allowedKinds: readonly MediaKind[]): Promise<MediaPickResult>;
}

/** The player fills its parent, shows the platform's controls and starts when it is mounted. */
export interface VideoPlayerProps {
  readonly uri: string;
  readonly label: string;
  readonly testID: string;
}
