//! Keys derived from `SECRET_KEY`, and random tokens.

use aws_lc_rs::{
    aead::{AES_256_GCM_SIV, Aad, LessSafeKey, NONCE_LEN, Nonce, UnboundKey},
    digest, hmac,
};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};

pub struct Keys {
    cursor_key: LessSafeKey,
    identifier_key: hmac::Key,
}

impl Keys {
    pub fn derive(secret_key: &str) -> Self {
        let root_key = hmac::Key::new(hmac::HMAC_SHA256, secret_key.as_bytes());
        let cursor_key =
            UnboundKey::new(&AES_256_GCM_SIV, hmac::sign(&root_key, b"cursor").as_ref())
                .expect("HMAC-SHA256 yields the 32 bytes that AES-256 takes");
        Self {
            cursor_key: LessSafeKey::new(cursor_key),
            identifier_key: hmac::Key::new(
                hmac::HMAC_SHA256,
                hmac::sign(&root_key, b"identifier").as_ref(),
            ),
        }
    }

    /// A keyed hash of an e-mail or IP address, for tables that must not hold the address itself.
    pub fn hash_identifier(&self, identifier: &str) -> Vec<u8> {
        hmac::sign(&self.identifier_key, identifier.as_bytes())
            .as_ref()
            .to_vec()
    }

    pub fn encrypt_cursor(&self, route: &str, mut buffer: Vec<u8>) -> String {
        let nonce: [u8; NONCE_LEN] = rand::random();
        self.cursor_key
            .seal_in_place_append_tag(
                Nonce::assume_unique_for_key(nonce),
                Aad::from(route),
                &mut buffer,
            )
            .expect("a cursor is within the AES-GCM-SIV size limit");
        buffer.extend(nonce);
        BASE64_URL_SAFE_NO_PAD.encode(buffer)
    }

    pub fn decrypt_cursor(&self, route: &str, cursor: &str) -> Option<Vec<u8>> {
        let mut buffer = BASE64_URL_SAFE_NO_PAD.decode(cursor).ok()?;
        let (ciphertext, nonce) = buffer.split_last_chunk_mut::<NONCE_LEN>()?;
        let nonce = Nonce::assume_unique_for_key(*nonce);
        let plaintext = self
            .cursor_key
            .open_in_place(nonce, Aad::from(route), ciphertext)
            .ok()?;
        Some(plaintext.to_vec())
    }
}

/// 256 random bits, in characters that are valid in a header, a cookie and a WebSocket subprotocol.
pub fn generate_token() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

pub fn hash_token(token: &str) -> Vec<u8> {
    digest::digest(&digest::SHA256, token.as_bytes())
        .as_ref()
        .to_vec()
}
