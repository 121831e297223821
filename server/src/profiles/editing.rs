//! Validation and writes of a profile.

use chrono::{DateTime, Datelike, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{FanLevel, Gender};
use crate::{
    auth,
    error::{ApiError, ApiResult, FieldErrorCode},
    infrastructure::{
        clock::to_jst_date,
        events::{Event, Resource, publish_event},
    },
    photos,
    state::AppState,
    text::{build_lookup_key, parse_text},
    validation::{CLUB_IDS, InvalidValue, PREFECTURE_CODES, Validator, check_range},
};

const MIN_AGE: i16 = 18;
const MAX_AGE: i16 = 120;
pub(super) const MAX_PHOTO_COUNT: usize = 4;
pub(super) const GENDER_CHANGE_INTERVAL: TimeDelta = TimeDelta::days(30);

#[derive(Serialize, Deserialize, ToSchema)]
pub struct ProfileFields {
    /// 2 to 20 graphemes.
    pub nickname: String,
    pub gender: Gender,
    /// JIS X 0401, 1 to 47.
    pub prefecture_code: i16,
    pub birth_year: i16,
    pub club_id: i16,
    /// At most 40 graphemes.
    #[serde(default)]
    #[schema(required)]
    pub favourite_player: String,
    pub fan_level: FanLevel,
    /// At most 300 graphemes.
    #[serde(default)]
    #[schema(required)]
    pub bio: String,
    /// At most 4, in display order.
    #[serde(default)]
    #[schema(required)]
    pub photo_ids: Vec<Uuid>,
}

impl ProfileFields {
    fn validate(self, now: DateTime<Utc>) -> ApiResult<Self> {
        let mut validator = Validator::default();
        let fields = Self {
            nickname: validator.check_field("nickname", parse_text(&self.nickname, 2..=20)),
            prefecture_code: validator.check_field(
                "prefecture_code",
                check_range(self.prefecture_code, PREFECTURE_CODES),
            ),
            birth_year: validator.check_field("birth_year", check_birth_year(self.birth_year, now)),
            club_id: validator.check_field("club_id", check_range(self.club_id, CLUB_IDS)),
            favourite_player: validator.check_field(
                "favourite_player",
                parse_text(&self.favourite_player, 0..=40),
            ),
            bio: validator.check_field("bio", parse_text(&self.bio, 0..=300)),
            photo_ids: validator.check_field("photo_ids", check_photo_ids(self.photo_ids)),
            gender: self.gender,
            fan_level: self.fan_level,
        };
        validator.finish()?;
        Ok(fields)
    }
}

fn check_birth_year(birth_year: i16, now: DateTime<Utc>) -> Result<i16, InvalidValue> {
    let current_year = to_jst_date(now).year() as i16;
    let latest_year = current_year - MIN_AGE;
    if birth_year > latest_year {
        return Err(InvalidValue::new(
            FieldErrorCode::Underage,
            format!("must be {latest_year} or earlier, got {birth_year}"),
        ));
    }
    check_range(birth_year, current_year - MAX_AGE..=latest_year)
}

fn check_photo_ids(photo_ids: Vec<Uuid>) -> Result<Vec<Uuid>, InvalidValue> {
    if photo_ids.len() > MAX_PHOTO_COUNT {
        let reason = format!(
            "must have at most {MAX_PHOTO_COUNT} items, got {}",
            photo_ids.len()
        );
        return Err(InvalidValue::new(FieldErrorCode::TooMany, reason));
    }
    if photo_ids
        .iter()
        .enumerate()
        .any(|(index, id)| photo_ids[..index].contains(id))
    {
        return Err(InvalidValue::new(
            FieldErrorCode::Invalid,
            "must not contain duplicates",
        ));
    }
    Ok(photo_ids)
}

/// Creates or replaces the profile. Photos that it no longer lists are deleted.
pub async fn save_profile(state: &AppState, user_id: Uuid, fields: ProfileFields) -> ApiResult<()> {
    let now = state.now();
    let fields = fields.validate(now)?;

    let mut transaction = state.pool.begin().await?;
    auth::lock_active_user(&mut transaction, user_id).await?;
    let previous = sqlx::query!(
        r#"SELECT gender AS "gender: Gender", gender_changed_at, photo_ids FROM profiles WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;

    if let Some(previous) = &previous
        && previous.gender != fields.gender
        && previous
            .gender_changed_at
            .is_some_and(|changed_at| now < changed_at + GENDER_CHANGE_INTERVAL)
    {
        let message = format!(
            "gender can change once per {} days",
            GENDER_CHANGE_INTERVAL.num_days()
        );
        return Err(ApiError::invalid_field(
            "gender",
            FieldErrorCode::GenderChangeTooSoon,
            message,
        ));
    }
    let previous_photo_ids = previous
        .map(|previous| previous.photo_ids)
        .unwrap_or_default();
    let added_photo_ids = subtract_ids(&fields.photo_ids, &previous_photo_ids);
    photos::attach_photos(&mut transaction, user_id, &added_photo_ids, "photo_ids").await?;
    photos::delete_photos(
        &mut transaction,
        &subtract_ids(&previous_photo_ids, &fields.photo_ids),
    )
    .await?;
    upsert_profile(&mut transaction, user_id, &fields, now).await?;
    publish_event(
        &mut transaction,
        &[user_id],
        &Event::StateChanged(vec![Resource::Me]),
    )
    .await?;
    Ok(transaction.commit().await?)
}

fn subtract_ids(ids: &[Uuid], excluded_ids: &[Uuid]) -> Vec<Uuid> {
    ids.iter()
        .copied()
        .filter(|id| !excluded_ids.contains(id))
        .collect()
}

async fn upsert_profile(
    connection: &mut PgConnection,
    user_id: Uuid,
    fields: &ProfileFields,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO profiles (user_id, nickname, gender, prefecture_code, birth_year, club_id, favourite_player,
                               favourite_player_key, fan_level, bio, photo_ids, last_login_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, NULLIF($8, ''), $9, $10, $11, $12)
         ON CONFLICT (user_id) DO UPDATE SET
             nickname = $2, gender = $3, prefecture_code = $4, birth_year = $5, club_id = $6,
             favourite_player = $7, favourite_player_key = NULLIF($8, ''), fan_level = $9, bio = $10, photo_ids = $11,
             gender_changed_at = CASE WHEN profiles.gender = $3 THEN profiles.gender_changed_at ELSE $12 END",
        user_id,
        fields.nickname,
        fields.gender as Gender,
        fields.prefecture_code,
        fields.birth_year,
        fields.club_id,
        fields.favourite_player,
        build_lookup_key(&fields.favourite_player),
        fields.fan_level as FanLevel,
        fields.bio,
        &fields.photo_ids,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn record_login(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE profiles SET last_login_at = $2 WHERE user_id = $1",
        user_id,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM profiles WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
