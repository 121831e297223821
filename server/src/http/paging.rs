//! Keyset pagination. Cursors are encrypted, because a sort key can be private
//! (`last_login_at`), and are valid only on the route that issued them.

use axum::{
    extract::{FromRequestParts, MatchedPath},
    http::request::Parts,
};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::Query;
use crate::{
    error::{ApiError, ApiResult, FieldErrorCode},
    state::AppState,
};

const PAGE_SIZE: usize = 20;
/// The SQL `LIMIT` of a page: the extra row shows whether another page exists.
/// The API's lists use its SQL equivalent, `get_page_query_limit()`, to keep a cached plan.
pub const PAGE_QUERY_LIMIT: i64 = PAGE_SIZE as i64 + 1;

#[derive(Serialize, ToSchema)]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// `next_cursor` of the previous page.
    cursor: Option<String>,
}

/// The sort key of a list ordered by `(timestamp, id)`.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Keyset {
    #[serde(with = "chrono::serde::ts_microseconds")]
    pub timestamp: DateTime<Utc>,
    pub id: Uuid,
}

impl Keyset {
    // First pages bind a bound instead of `$1 IS NULL OR ...`, which defeats the index under a generic plan.
    pub const MIN: Self = Self {
        timestamp: DateTime::UNIX_EPOCH,
        id: Uuid::nil(),
    };
    pub const MAX: Self = Self {
        timestamp: DateTime::<Utc>::MAX_UTC,
        id: Uuid::max(),
    };

    pub fn new(timestamp: DateTime<Utc>, id: Uuid) -> Self {
        Self { timestamp, id }
    }
}

/// Extracts `?cursor=` and builds the response page. Document it with `params(PageQuery)`.
pub struct Pager {
    state: AppState,
    route: MatchedPath,
    cursor: Option<String>,
}

impl Pager {
    /// The sort key of the previous page's last row, or `None` on the first page.
    pub fn decode_cursor<K: DeserializeOwned>(&self) -> ApiResult<Option<K>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        let plaintext = self.state.keys.decrypt_cursor(self.route.as_str(), cursor);
        let key = plaintext.and_then(|plaintext| serde_json::from_slice(&plaintext).ok());
        key.map(Some).ok_or_else(|| {
            ApiError::invalid_field(
                "cursor",
                FieldErrorCode::Invalid,
                "cursor was not issued by this route",
            )
        })
    }

    /// Builds a page from at most [`PAGE_QUERY_LIMIT`] rows.
    pub fn build_page<R, K: Serialize, T>(
        &self,
        mut rows: Vec<R>,
        get_key: impl FnOnce(&R) -> K,
        build_item: impl FnMut(R) -> T,
    ) -> Page<T> {
        let next_cursor = (rows.len() > PAGE_SIZE).then(|| {
            let key = serde_json::to_vec(&get_key(&rows[PAGE_SIZE - 1]))
                .expect("a sort key serializes to JSON");
            self.state.keys.encrypt_cursor(self.route.as_str(), key)
        });
        rows.truncate(PAGE_SIZE);
        Page {
            items: rows.into_iter().map(build_item).collect(),
            next_cursor,
        }
    }
}

impl FromRequestParts<AppState> for Pager {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let Query(PageQuery { cursor }) = Query::from_request_parts(parts, state).await?;
        let route = MatchedPath::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        Ok(Self {
            state: state.clone(),
            route,
            cursor,
        })
    }
}
