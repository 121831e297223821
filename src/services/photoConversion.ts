import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

/** In pixels, with the EXIF orientation applied. */
export interface PhotoSize {
  width: number;
  height: number;
}

export interface CropArea extends PhotoSize {
  originX: number;
  originY: number;
}

export interface JpegPhoto {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
}

// At this size and quality even random noise encodes to less than the 5 MB limit.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Decodes the image, because the picker's dimensions may ignore its EXIF orientation. */
export async function readPhotoSize(uri: string): Promise<PhotoSize> {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  const size = {width: source.width, height: source.height};
  context.release();
  source.release();
  return size;
}

/** Rounds `area` to whole pixels and moves it inside `size`. The native crop rejects an area that overflows. */
export function clampCropArea(area: CropArea, size: PhotoSize): CropArea {
  const clampPixels = (value: number, min: number, max: number): number =>
    Math.min(Math.max(Math.round(value), min), max);
  const width = clampPixels(area.width, 1, size.width);
  const height = clampPixels(area.height, 1, size.height);
  return {
    originX: clampPixels(area.originX, 0, size.width - width),
    originY: clampPixels(area.originY, 0, size.height - height),
    width,
    height,
  };
}

/** Decodes any image that the platform can and encodes `cropArea`, or the entire image, as a JPEG. */
export async function convertToJpeg(
  uri: string,
  cropArea?: CropArea,
): Promise<JpegPhoto> {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  const area = cropArea
    ? clampCropArea(cropArea, source)
    : {originX: 0, originY: 0, width: source.width, height: source.height};
  const {width, height} = area;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));

  const output = await context
    .crop(area)
    .resize({
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    })
    .renderAsync();
  const file = await output.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  for (const nativeObject of [context, source, output]) {
    nativeObject.release();
  }

  return {
    uri: file.uri,
    bytes: Uint8Array.from(atob(file.base64 ?? ''), character =>
      character.charCodeAt(0),
    ),
  };
}
