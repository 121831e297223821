use utoipa::{
    Modify, OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};

use super::router::build_api_router;
use crate::error::ApiError;

/// Every operation requires the bearer token unless it declares `security(())`.
#[derive(OpenApi)]
#[openapi(
    info(title = "Tonaseki API"),
    components(schemas(ApiError)),
    security(("session_token" = [])),
    modifiers(&SessionTokenScheme)
)]
struct BaseDocument;

struct SessionTokenScheme;

impl Modify for SessionTokenScheme {
    fn modify(&self, document: &mut openapi::OpenApi) {
        let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
        document
            .components
            .get_or_insert_default()
            .add_security_scheme("session_token", scheme);
    }
}

pub fn build_openapi() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(build_api_router().into_openapi());
    document.info.license = None;
    let error_response = ResponseBuilder::new()
        .description("Error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
