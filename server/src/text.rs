//! Normalization and length rules for user-supplied text. The app mirrors them.

use std::{ops::RangeInclusive, sync::LazyLock};

use regex::Regex;
use unicode_normalization::UnicodeNormalization;
use unicode_segmentation::UnicodeSegmentation;

use crate::{error::FieldErrorCode, validation::InvalidValue};

const MAX_BYTES_PER_GRAPHEME: usize = 32;

/// U+2800, the blank Braille pattern, renders as a space but has none of the other properties.
static VISIBLE_CHARACTER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"[^\p{White_Space}\p{Default_Ignorable_Code_Point}\p{Cc}\x{2800}]")
        .expect("VISIBLE_CHARACTER is a valid pattern")
});

/// Trims and NFC-normalizes `input`, then checks its length in grapheme clusters.
/// A `length` that starts at 0 accepts empty text.
pub fn parse_text(input: &str, length: RangeInclusive<usize>) -> Result<String, InvalidValue> {
    let (min_length, max_length) = length.into_inner();
    let text: String = input.trim().nfc().collect();
    if text.contains('\0') {
        return Err(InvalidValue::new(
            FieldErrorCode::Invalid,
            "must not contain NUL",
        ));
    }
    if text.is_empty() && min_length == 0 {
        return Ok(text);
    }
    if !VISIBLE_CHARACTER.is_match(&text) {
        let code = if min_length == 0 {
            FieldErrorCode::Invalid
        } else {
            FieldErrorCode::Required
        };
        return Err(InvalidValue::new(code, "must contain a visible character"));
    }

    let grapheme_count = text.graphemes(true).count();
    if !(min_length..=max_length).contains(&grapheme_count) {
        let code = if grapheme_count < min_length {
            FieldErrorCode::TooShort
        } else {
            FieldErrorCode::TooLong
        };
        let reason =
            format!("length must be {min_length}..={max_length} graphemes, got {grapheme_count}");
        return Err(InvalidValue::new(code, reason));
    }
    let max_bytes = max_length * MAX_BYTES_PER_GRAPHEME;
    if text.len() > max_bytes {
        let reason = format!("size must be at most {max_bytes} bytes, got {}", text.len());
        return Err(InvalidValue::new(FieldErrorCode::TooLong, reason));
    }
    Ok(text)
}

/// Like [`parse_text`] for a nullable field: absent or empty text is `None`.
pub fn parse_optional_text(
    input: Option<&str>,
    max_length: usize,
) -> Result<Option<String>, InvalidValue> {
    let text = parse_text(input.unwrap_or_default(), 0..=max_length)?;
    Ok(Some(text).filter(|text| !text.is_empty()))
}

/// The form in which addresses, codes, venues and players are compared:
/// NFKC, case-folded, without whitespace.
pub fn build_lookup_key(input: &str) -> String {
    let compatible: String = input.nfkc().collect();
    caseless::default_case_fold_str(&compatible)
        .nfkc()
        .filter(|character| !character.is_whitespace())
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_error_code(input: &str) -> FieldErrorCode {
        parse_text(input, 2..=20).unwrap_err().code
    }

    #[test]
    fn parse_text_trims_and_composes() {
        assert_eq!(
            parse_text("\u{3000}カ\u{3099}チ \n", 2..=20).unwrap(),
            "ガチ"
        );
    }

    #[test]
    fn parse_text_rejects_invisible_only_text() {
        assert_eq!(
            get_error_code("\u{200B}\u{3164}\u{2800}"),
            FieldErrorCode::Required
        );
    }

    #[test]
    fn parse_text_rejects_nul() {
        assert_eq!(get_error_code("ab\0c"), FieldErrorCode::Invalid);
    }

    #[test]
    fn parse_text_rejects_graphemes_over_the_byte_cap() {
        let input = format!("ax{}", "\u{0301}".repeat(400));
        assert_eq!(get_error_code(&input), FieldErrorCode::TooLong);
    }

    #[test]
    fn build_lookup_key_folds_width_case_and_whitespace() {
        assert_eq!(build_lookup_key("ＺＯＺＯ\u{3000}ﾏﾘﾝ "), "zozoマリン");
    }
}
