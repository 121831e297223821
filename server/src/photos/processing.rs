//! Turns an uploaded JPEG into an upright photo and a thumbnail, both without metadata.

use std::io::Cursor;

use bytes::Bytes;
use image::{
    DynamicImage, ImageDecoder, ImageResult, Limits,
    codecs::jpeg::{JpegDecoder, JpegEncoder},
    imageops::FilterType,
};

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_UPLOAD_SIDE: u32 = 6000;
const MAX_PHOTO_SIDE: u32 = 1600;
const MAX_THUMBNAIL_SIDE: u32 = 640;
const JPEG_QUALITY: u8 = 82;

pub struct ProcessedPhoto {
    pub jpeg: Bytes,
    pub thumbnail_jpeg: Bytes,
    pub width: u32,
    pub height: u32,
}

pub(super) fn process_photo(upload: &[u8]) -> ApiResult<ProcessedPhoto> {
    let image = decode_upright(upload).map_err(|error| {
        let message = format!(
            "body must be a JPEG of at most {MAX_UPLOAD_SIDE}x{MAX_UPLOAD_SIDE} pixels: {error}"
        );
        ApiError::new(ErrorCode::InvalidPhoto, message)
    })?;
    let photo = shrink_image(image, MAX_PHOTO_SIDE);
    Ok(ProcessedPhoto {
        jpeg: encode_jpeg(&photo)?,
        width: photo.width(),
        height: photo.height(),
        thumbnail_jpeg: encode_jpeg(&shrink_image(photo, MAX_THUMBNAIL_SIDE))?,
    })
}

fn decode_upright(upload: &[u8]) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_UPLOAD_SIDE);
    limits.max_image_height = Some(MAX_UPLOAD_SIDE);
    let mut decoder = JpegDecoder::new(Cursor::new(upload))?;
    decoder.set_limits(limits)?;
    let orientation = decoder.orientation()?;
    let mut image = DynamicImage::from_decoder(decoder)?;
    image.apply_orientation(orientation);
    Ok(image)
}

fn shrink_image(image: DynamicImage, max_side: u32) -> DynamicImage {
    if image.width().max(image.height()) <= max_side {
        return image;
    }
    image.resize(max_side, max_side, FilterType::CatmullRom)
}

fn encode_jpeg(image: &DynamicImage) -> ApiResult<Bytes> {
    let mut jpeg = Vec::new();
    image
        .write_with_encoder(JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY))
        .map_err(ApiError::internal)?;
    Ok(jpeg.into())
}
