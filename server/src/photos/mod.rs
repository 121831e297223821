//! Uploaded photos: processing, storage and access.

mod keys;
mod lifecycle;
mod processing;
mod routes;

pub use keys::{Photo, build_photo_key};
pub use lifecycle::{
    attach_photos, delete_photos, delete_user_data, purge_photos, set_photos_hidden, store_photo,
};
pub use processing::ProcessedPhoto;
pub use routes::build_router;
