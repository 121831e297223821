use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    detail::{UserDetail, load_user_detail},
    home::{QuickFilters, load_home_page},
    results::DiscoveredUser,
    search::{SearchFilters, load_search_page},
};
use crate::{
    auth::ConnectedViewer,
    error::ApiResult,
    http::{Json, Page, PageQuery, Pager, Path, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_users))
        .routes(routes!(search_users))
        .routes(routes!(get_user))
}

/// Other users, most recently active first. A filter value that is not free fails with `membership_required`.
#[utoipa::path(
    get, path = "/users", tag = "discovery", params(QuickFilters, PageQuery),
    responses((status = 200, body = Page<DiscoveredUser>))
)]
async fn list_users(
    State(state): State<AppState>,
    ConnectedViewer(viewer, mut connection): ConnectedViewer,
    Query(filters): Query<QuickFilters>,
    pager: Pager,
) -> ApiResult<Json<Page<DiscoveredUser>>> {
    Ok(Json(
        load_home_page(&mut connection, viewer, &filters, &pager, state.now()).await?,
    ))
}

/// Detailed search, most recently active first. Requires the paid entitlement.
#[utoipa::path(
    get, path = "/users/search", tag = "discovery", params(SearchFilters, PageQuery),
    responses((status = 200, body = Page<DiscoveredUser>))
)]
async fn search_users(
    State(state): State<AppState>,
    ConnectedViewer(viewer, mut connection): ConnectedViewer,
    Query(filters): Query<SearchFilters>,
    pager: Pager,
) -> ApiResult<Json<Page<DiscoveredUser>>> {
    Ok(Json(
        load_search_page(
            &mut connection,
            viewer.user_id,
            &filters,
            &pager,
            state.now(),
        )
        .await?,
    ))
}

/// A user's full profile and relation to the caller.
#[utoipa::path(
    get, path = "/users/{user_id}", tag = "discovery", params(("user_id" = Uuid, Path)),
    responses((status = 200, body = UserDetail))
)]
async fn get_user(
    State(state): State<AppState>,
    ConnectedViewer(viewer, mut connection): ConnectedViewer,
    Path(user_id): Path<Uuid>,
) -> ApiResult<Json<UserDetail>> {
    Ok(Json(
        load_user_detail(&mut connection, viewer.user_id, user_id, state.now()).await?,
    ))
}
