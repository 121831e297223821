//! Everything the app needs about the signed-in user, in one response.

use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{FanLevel, Gender, ProfileFields, editing::GENDER_CHANGE_INTERVAL};
use crate::{
    auth::{Language, MessagePermission, UserStatus},
    chat,
    error::{ApiError, ApiResult, ErrorCode},
    likes,
    membership::{self, MembershipStatus},
    photos::Photo,
    state::AppState,
};

#[derive(Serialize, ToSchema)]
pub struct Me {
    user_id: Uuid,
    email: String,
    has_password: bool,
    status: UserStatus,
    #[schema(required)]
    suspension_reason: Option<String>,
    /// The operator's address.
    contact_email: String,
    language: Language,
    message_permission: MessagePermission,
    #[schema(required)]
    profile: Option<Profile>,
    /// When the gender can next be changed; null when it can be changed now.
    #[schema(required)]
    gender_changeable_at: Option<DateTime<Utc>>,
    like_balance: i32,
    #[schema(required)]
    last_daily_grant_date: Option<NaiveDate>,
    membership: MembershipStatus,
    unread_message_count: i64,
    pending_like_count: i64,
}

#[derive(Serialize, ToSchema)]
struct Profile {
    #[serde(flatten)]
    fields: ProfileFields,
    photos: Vec<Photo>,
}

pub(super) async fn load_me(state: &AppState, user_id: Uuid) -> ApiResult<Me> {
    let now = state.now();
    let mut connection = state.pool.acquire().await?;
    let user = sqlx::query!(
        r#"SELECT email AS "email!", password_hash IS NOT NULL AS "has_password!", status AS "status: UserStatus",
                  suspension_reason, language AS "language: Language",
                  message_permission AS "message_permission: MessagePermission",
                  like_balance, last_daily_grant_date,
                  (SELECT gender_changed_at FROM profiles WHERE user_id = $1)
           FROM users WHERE id = $1 AND status <> 'deleted'"#,
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::new(ErrorCode::Unauthenticated, "account was deleted"))?;

    Ok(Me {
        user_id,
        email: user.email,
        has_password: user.has_password,
        status: user.status,
        suspension_reason: user.suspension_reason,
        contact_email: state.settings.contact_email.clone(),
        language: user.language,
        message_permission: user.message_permission,
        profile: find_profile(&mut connection, user_id).await?,
        gender_changeable_at: user
            .gender_changed_at
            .map(|changed_at| changed_at + GENDER_CHANGE_INTERVAL)
            .filter(|changeable_at| *changeable_at > now),
        like_balance: user.like_balance,
        last_daily_grant_date: user.last_daily_grant_date,
        membership: membership::get_status(&mut connection, user_id, now).await?,
        unread_message_count: chat::count_unread_messages(&mut connection, user_id).await?,
        pending_like_count: likes::count_pending_likes(&mut connection, user_id).await?,
    })
}

async fn find_profile(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<Option<Profile>> {
    let fields = sqlx::query_as!(
        ProfileFields,
        r#"SELECT nickname, gender AS "gender: Gender", prefecture_code, birth_year, club_id, favourite_player,
                  fan_level AS "fan_level: FanLevel", bio, photo_ids
           FROM profiles WHERE user_id = $1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(fields.map(|fields| Profile {
        photos: fields.photo_ids.iter().copied().map(Photo::from).collect(),
        fields,
    }))
}
