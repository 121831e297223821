//! Detailed search, for members with the paid entitlement.

use std::{collections::BTreeSet, ops::RangeInclusive};

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use super::results::{Criteria, DiscoveredUser, Scope, load_result_page};
use crate::{
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    http::{Page, Pager},
    membership,
    profiles::{FanLevel, Gender},
    validation::{CLUB_IDS, InvalidValue, PREFECTURE_CODES, Validator, check_range},
};

/// The bounds of the last-seen bands. Any other value would reveal more than the band.
const LAST_LOGIN_HOURS: [i64; 4] = [1, 24, 72, 168];

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub(super) struct SearchFilters {
    /// 1, 24, 72 or 168.
    last_login_within_hours: Option<i64>,
    #[param(value_type = Option<Vec<i16>>, style = Form, explode = false)]
    prefecture_codes: Option<String>,
    #[param(value_type = Option<Vec<i16>>, style = Form, explode = false)]
    club_ids: Option<String>,
    #[param(inline)]
    gender: Option<Gender>,
    #[param(inline)]
    fan_level: Option<FanLevel>,
}

impl SearchFilters {
    fn parse_criteria(&self, now: DateTime<Utc>) -> ApiResult<Criteria> {
        let mut validator = Validator::default();
        let criteria = Criteria {
            earliest_login: validator.check_field(
                "last_login_within_hours",
                parse_earliest_login(self.last_login_within_hours, now),
            ),
            scope: validator
                .check_field(
                    "prefecture_codes",
                    parse_id_list(self.prefecture_codes.as_deref(), PREFECTURE_CODES),
                )
                .map_or(Scope::Everyone, Scope::Prefectures),
            club_ids: validator.check_field(
                "club_ids",
                parse_id_list(self.club_ids.as_deref(), CLUB_IDS),
            ),
            gender: self.gender,
            fan_level: self.fan_level,
        };
        validator.finish()?;
        Ok(criteria)
    }
}

pub(super) async fn load_search_page(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    filters: &SearchFilters,
    pager: &Pager,
    now: DateTime<Utc>,
) -> ApiResult<Page<DiscoveredUser>> {
    let criteria = filters.parse_criteria(now)?;
    if !membership::get_status(connection, viewer_id, now)
        .await?
        .has_paid_entitlement
    {
        return Err(ApiError::new(
            ErrorCode::MembershipRequired,
            "detailed search requires the paid entitlement",
        ));
    }
    load_result_page(connection, viewer_id, criteria, pager, now).await
}

fn parse_earliest_login(
    hours: Option<i64>,
    now: DateTime<Utc>,
) -> Result<Option<DateTime<Utc>>, InvalidValue> {
    match hours {
        None => Ok(None),
        Some(hours) if LAST_LOGIN_HOURS.contains(&hours) => Ok(Some(now - TimeDelta::hours(hours))),
        Some(hours) => Err(InvalidValue::new(
            FieldErrorCode::Invalid,
            format!("must be one of {LAST_LOGIN_HOURS:?}, got {hours}"),
        )),
    }
}

/// Parses comma-separated ids into ascending order. An absent or empty list gives `None`.
fn parse_id_list(
    input: Option<&str>,
    range: RangeInclusive<i16>,
) -> Result<Option<Vec<i16>>, InvalidValue> {
    let Some(input) = input.filter(|input| !input.is_empty()) else {
        return Ok(None);
    };
    let mut ids = BTreeSet::new();
    for item in input.split(',') {
        let id = item.trim().parse().map_err(|_| {
            InvalidValue::new(FieldErrorCode::Invalid, "must be comma-separated integers")
        })?;
        ids.insert(check_range(id, range.clone())?);
    }
    Ok(Some(ids.into_iter().collect()))
}
