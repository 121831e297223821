//! Carries a payload of any size over NOTIFY, whose limit is 8,000 bytes.
//!
//! PostgreSQL delivers one transaction's notifications consecutively and in order, so a
//! listener only has to concatenate chunks. It also drops a notification that equals an earlier
//! one of the same transaction, so each chunk starts with a unique id.

use anyhow::Context;
use uuid::Uuid;

const MAX_CHUNK_TEXT_BYTES: usize = 7900;

/// Returns chunks of the form `<id> <more|last> <text>`.
pub(super) fn split_payload(payload: &str) -> Vec<String> {
    let mut chunks = Vec::new();
    let mut remainder = payload;
    while !remainder.is_empty() {
        let text;
        (text, remainder) = remainder.split_at(remainder.floor_char_boundary(MAX_CHUNK_TEXT_BYTES));
        let marker = if remainder.is_empty() { "last" } else { "more" };
        chunks.push(format!("{} {marker} {text}", Uuid::now_v7()));
    }
    chunks
}

#[derive(Default)]
pub(super) struct PayloadAssembler {
    buffer: String,
}

impl PayloadAssembler {
    /// Returns the payload when `chunk` is its last one.
    pub(super) fn append_chunk(&mut self, chunk: &str) -> anyhow::Result<Option<String>> {
        let (marker, text) = chunk
            .split_once(' ')
            .and_then(|(_id, rest)| rest.split_once(' '))
            .context("chunk must have the form <id> <more|last> <text>")?;
        self.buffer.push_str(text);
        Ok((marker == "last").then(|| std::mem::take(&mut self.buffer)))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn chunks_of_multibyte_text_fit_the_notify_limit() {
        let chunks = split_payload(&"虎 ⚾🐯".repeat(3000));

        assert_eq!(chunks.len(), 5);
        assert!(chunks.iter().all(|chunk| chunk.len() < 8000));
    }

    #[test]
    fn assembler_restores_consecutive_payloads() {
        let payloads = [
            "虎 ⚾🐯".repeat(3000),
            "x".repeat(MAX_CHUNK_TEXT_BYTES),
            "[]".to_owned(),
        ];
        let mut assembler = PayloadAssembler::default();

        let restored: Vec<_> = payloads
            .iter()
            .flat_map(|payload| split_payload(payload))
            .filter_map(|chunk| assembler.append_chunk(&chunk).unwrap())
            .collect();

        assert_eq!(restored, payloads);
    }
}
