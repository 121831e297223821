use std::{io::ErrorKind, path::PathBuf};

use async_trait::async_trait;
use bytes::Bytes;
use tokio::fs;
use tonaseki::infrastructure::photo_storage::PhotoStorage;

/// Stores each object as a file named by its key.
pub struct DirectoryStorage {
    directory: PathBuf,
}

impl DirectoryStorage {
    pub fn create(directory: PathBuf) -> std::io::Result<Self> {
        std::fs::create_dir_all(&directory)?;
        Ok(Self { directory })
    }
}

#[async_trait]
impl PhotoStorage for DirectoryStorage {
    async fn put_object(&self, key: &str, jpeg: Bytes) -> anyhow::Result<()> {
        Ok(fs::write(self.directory.join(key), jpeg).await?)
    }

    async fn get_object(&self, key: &str) -> anyhow::Result<Option<Bytes>> {
        match fs::read(self.directory.join(key)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(None),
            result => Ok(Some(result?.into())),
        }
    }

    async fn delete_object(&self, key: &str) -> anyhow::Result<()> {
        match fs::remove_file(self.directory.join(key)).await {
            Err(error) if error.kind() == ErrorKind::NotFound => Ok(()),
            result => Ok(result?),
        }
    }
}
