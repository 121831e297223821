//! Object keys and URLs. The random photo id is what makes them unguessable.

use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// The URLs are paths relative to the API's address.
#[derive(Serialize, ToSchema)]
pub struct Photo {
    pub id: Uuid,
    pub url: String,
    pub thumbnail_url: String,
}

impl From<Uuid> for Photo {
    fn from(id: Uuid) -> Self {
        Self {
            id,
            url: format!("/photos/{}", build_photo_key(id)),
            thumbnail_url: format!("/photos/{}", build_thumbnail_key(id)),
        }
    }
}

pub fn build_photo_key(photo_id: Uuid) -> String {
    format!("{photo_id}.jpg")
}

/// The SQL function `build_thumbnail_url` produces the same key.
pub fn build_thumbnail_key(photo_id: Uuid) -> String {
    format!("{photo_id}-thumbnail.jpg")
}

pub(super) fn parse_photo_id(key: &str) -> Option<Uuid> {
    let id = key
        .strip_suffix("-thumbnail.jpg")
        .or_else(|| key.strip_suffix(".jpg"))?;
    id.parse().ok()
}
