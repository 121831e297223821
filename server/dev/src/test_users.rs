//! Creates users with a complete profile, without the mail round trip.

use serde::{Deserialize, Serialize};
use tokio::sync::OnceCell;
use tonaseki::{
    auth::{self, Language},
    error::ApiResult,
    infrastructure::clock::to_jst_date,
    ledger::{self, LedgerReason},
    profiles::{self, FanLevel, Gender, ProfileFields},
    state::AppState,
};
use uuid::Uuid;

pub const TEST_PASSWORD: &str = "tonaseki-demo";

static TEST_PASSWORD_HASH: OnceCell<String> = OnceCell::const_new();

#[derive(Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct TestUserOptions {
    pub email: String,
    pub nickname: String,
    pub gender: Gender,
    pub prefecture_code: i16,
    pub birth_year: i16,
    pub club_id: i16,
    pub favourite_player: String,
    pub fan_level: FanLevel,
    pub bio: String,
    pub like_balance: i32,
    /// When true, the user's first request adds the daily like to `like_balance`.
    pub is_daily_like_pending: bool,
}

impl Default for TestUserOptions {
    fn default() -> Self {
        Self {
            email: format!("{}@tonaseki.example", Uuid::new_v4().simple()),
            nickname: "テストユーザー".to_owned(),
            gender: Gender::Female,
            prefecture_code: 13,
            birth_year: 1995,
            club_id: 2,
            favourite_player: String::new(),
            fan_level: FanLevel::Regular,
            bio: String::new(),
            like_balance: 0,
            is_daily_like_pending: false,
        }
    }
}

#[derive(Serialize)]
pub struct TestLogin {
    pub token: String,
    pub user_id: Uuid,
    pub email: String,
    pub password: &'static str,
}

pub async fn create_test_account(state: &AppState, email: &str) -> ApiResult<Uuid> {
    let password_hash = TEST_PASSWORD_HASH
        .get_or_try_init(|| auth::hash_secret(TEST_PASSWORD.to_owned()))
        .await?;
    auth::create_user(
        &mut *state.pool.acquire().await?,
        email,
        Some(password_hash),
        Language::Ja,
        state.now(),
    )
    .await
}

pub async fn create_test_user(state: &AppState, options: TestUserOptions) -> ApiResult<TestLogin> {
    let now = state.now();
    let user_id = create_test_account(state, &options.email).await?;
    let fields = ProfileFields {
        nickname: options.nickname,
        gender: options.gender,
        prefecture_code: options.prefecture_code,
        birth_year: options.birth_year,
        club_id: options.club_id,
        favourite_player: options.favourite_player,
        fan_level: options.fan_level,
        bio: options.bio,
        photo_ids: Vec::new(),
    };
    profiles::save_profile(state, user_id, fields).await?;

    let mut transaction = state.pool.begin().await?;
    if options.like_balance > 0 {
        ledger::grant_likes(
            &mut transaction,
            user_id,
            options.like_balance,
            LedgerReason::DailyLogin,
            now,
        )
        .await?;
    }
    if !options.is_daily_like_pending {
        sqlx::query("UPDATE users SET last_daily_grant_date = $2 WHERE id = $1")
            .bind(user_id)
            .bind(to_jst_date(now))
            .execute(&mut *transaction)
            .await?;
    }
    let session = auth::create_session(&mut transaction, user_id, now).await?;
    transaction.commit().await?;
    Ok(TestLogin {
        token: session.token,
        user_id,
        email: options.email,
        password: TEST_PASSWORD,
    })
}
