use askama::Template;
use axum::{extract::State, response::Html};
use serde::Deserialize;
use utoipa::{IntoParams, OpenApi};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::documents::{LegalDocument, LegalDocumentName, build_document};
use crate::{
    auth::Language,
    config::Settings,
    error::{ApiError, ApiResult},
    http::{Json, Path, Query},
    state::AppState,
};

/// utoipa does not collect the schemas of parameters.
#[derive(OpenApi)]
#[openapi(components(schemas(LegalDocumentName)))]
struct ParameterSchemas;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ParameterSchemas::openapi())
        .routes(routes!(get_legal_page))
        .routes(routes!(get_legal_content))
}

#[derive(Deserialize, IntoParams)]
struct LanguageQuery {
    /// Defaults to the language of `Accept-Language`.
    language: Option<Language>,
}

#[derive(Template)]
#[template(path = "legal/page.html")]
struct LegalPage<'a> {
    document: LegalDocument,
    language: Language,
    settings: &'a Settings,
}

/// A web page, for store listings and for people without the app.
#[utoipa::path(
    get, path = "/legal/{document}", tag = "legal", security(()),
    params(("document" = LegalDocumentName, Path), LanguageQuery),
    responses((status = 200, body = String, content_type = "text/html"))
)]
async fn get_legal_page(
    State(state): State<AppState>,
    Path(name): Path<LegalDocumentName>,
    Query(query): Query<LanguageQuery>,
    accepted_language: Language,
) -> ApiResult<Html<String>> {
    let language = query.language.unwrap_or(accepted_language);
    let document = build_document(name, language, &state.settings);
    let page = LegalPage {
        document,
        language,
        settings: &state.settings,
    };
    page.render().map(Html).map_err(ApiError::internal)
}

/// The same text, for the app to lay out.
#[utoipa::path(
    get, path = "/legal/{document}/content", tag = "legal", security(()),
    params(("document" = LegalDocumentName, Path), LanguageQuery),
    responses((status = 200, body = LegalDocument))
)]
async fn get_legal_content(
    State(state): State<AppState>,
    Path(name): Path<LegalDocumentName>,
    Query(query): Query<LanguageQuery>,
    accepted_language: Language,
) -> Json<LegalDocument> {
    Json(build_document(
        name,
        query.language.unwrap_or(accepted_language),
        &state.settings,
    ))
}
