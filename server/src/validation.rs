//! Collects the errors of several request fields into one response.

use std::{collections::BTreeMap, fmt::Display, ops::RangeInclusive};

use crate::error::{ApiError, ApiResult, ErrorCode, FieldErrorCode};

pub const CLUB_IDS: RangeInclusive<i16> = 1..=12;
pub const PREFECTURE_CODES: RangeInclusive<i16> = 1..=47;

/// A rejected value. `reason` reads as a sentence after the field's name.
#[derive(Debug, PartialEq, Eq)]
pub struct InvalidValue {
    pub code: FieldErrorCode,
    pub reason: String,
}

impl InvalidValue {
    pub fn new(code: FieldErrorCode, reason: impl Into<String>) -> Self {
        Self {
            code,
            reason: reason.into(),
        }
    }
}

#[derive(Default)]
pub struct Validator {
    field_errors: BTreeMap<String, FieldErrorCode>,
    messages: Vec<String>,
}

impl Validator {
    /// Returns the parsed value, or records the error and returns a default that `finish` rejects.
    pub fn check_field<T: Default>(&mut self, field: &str, result: Result<T, InvalidValue>) -> T {
        result.unwrap_or_else(|invalid| {
            self.field_errors.insert(field.to_owned(), invalid.code);
            self.messages.push(format!("{field} {}", invalid.reason));
            T::default()
        })
    }

    pub fn finish(self) -> ApiResult<()> {
        if self.field_errors.is_empty() {
            return Ok(());
        }
        Err(ApiError {
            field_errors: self.field_errors,
            ..ApiError::new(ErrorCode::ValidationFailed, self.messages.join("; "))
        })
    }
}

/// Validates a request that has a single field to check.
pub fn validate_field<T>(field: &str, result: Result<T, InvalidValue>) -> ApiResult<T> {
    result.map_err(|invalid| {
        ApiError::invalid_field(field, invalid.code, format!("{field} {}", invalid.reason))
    })
}

pub fn check_range<T: PartialOrd + Display>(
    value: T,
    range: RangeInclusive<T>,
) -> Result<T, InvalidValue> {
    if range.contains(&value) {
        return Ok(value);
    }
    let reason = format!("must be {}..={}, got {value}", range.start(), range.end());
    Err(InvalidValue::new(FieldErrorCode::OutOfRange, reason))
}
