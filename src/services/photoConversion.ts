import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';

export type PhotoShape = 'square' | 'original';

export interface JpegPhoto {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
}

// At this size and quality even random noise encodes to less than the 5 MB limit.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.85;

/** Decodes any image that the platform can, crops it to `shape` around its centre and encodes a JPEG. */
export async function convertToJpeg(
  uri: string,
  shape: PhotoShape,
): Promise<JpegPhoto> {
  // The decoded image has its EXIF orientation applied; the picker's dimensions may not.
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  const shortEdge = Math.min(source.width, source.height);
  const width = shape === 'square' ? shortEdge : source.width;
  const height = shape === 'square' ? shortEdge : source.height;
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));

  const output = await context
    .crop({
      originX: Math.floor((source.width - width) / 2),
      originY: Math.floor((source.height - height) / 2),
      width,
      height,
    })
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
