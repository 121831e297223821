use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::{MembershipStatus, VerificationError, record_notification, record_purchase};
use crate::{
    auth::Viewer,
    error::{ApiError, ApiResult, ErrorCode},
    http::Json,
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(submit_purchase))
        .routes(routes!(receive_store_notification))
}

#[derive(Deserialize, ToSchema)]
struct PurchaseRequest {
    /// An App Store signed transaction (JWS).
    purchase_token: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct StoreNotificationRequest {
    signed_payload: String,
}

/// Records a purchase or a restore. Submitting a token again grants nothing.
#[utoipa::path(post, path = "/membership/purchases", tag = "membership", request_body = PurchaseRequest,
    responses((status = 200, body = MembershipStatus)))]
async fn submit_purchase(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<PurchaseRequest>,
) -> ApiResult<Json<MembershipStatus>> {
    let purchase = state
        .services
        .purchase_verifier
        .verify_transaction(&request.purchase_token)?;
    record_purchase(&state.pool, viewer.user_id, &purchase, state.now())
        .await
        .map(Json)
}

/// Receives App Store Server Notifications V2, authenticated by their signature.
#[utoipa::path(post, path = "/membership/notifications", tag = "membership", security(()),
    request_body = StoreNotificationRequest, responses((status = 200)))]
async fn receive_store_notification(
    State(state): State<AppState>,
    Json(request): Json<StoreNotificationRequest>,
) -> ApiResult<StatusCode> {
    let verifier = &state.services.purchase_verifier;
    if let Some(notification) = verifier.verify_notification(&request.signed_payload)? {
        record_notification(&state.pool, &notification, state.now()).await?;
    }
    Ok(StatusCode::OK)
}

impl From<VerificationError> for ApiError {
    fn from(error: VerificationError) -> Self {
        let code = match error {
            VerificationError::Unconfigured => ErrorCode::PurchasesUnavailable,
            VerificationError::Invalid(_) => ErrorCode::InvalidPurchase,
        };
        Self::new(code, error.to_string())
    }
}
