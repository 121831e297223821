use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

use super::get_id;

#[derive(Clone)]
pub struct ApiClient {
    http: reqwest::Client,
    pub base_url: String,
    pub token: Option<String>,
}

#[derive(Debug)]
#[must_use]
pub struct ApiResponse {
    pub status: u16,
    /// `Null` when the body is empty or not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        let http = reqwest::Client::builder()
            .no_proxy()
            .redirect(reqwest::redirect::Policy::none())
            .build()
            .unwrap();
        Self {
            http,
            base_url,
            token: None,
        }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self {
            token: Some(token.to_owned()),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post_photo(&self, bytes: Vec<u8>) -> ApiResponse {
        let request = self
            .build_request(Method::POST, "/photos")
            .header("content-type", "image/jpeg");
        ApiResponse::fetch(request.body(bytes)).await
    }

    /// Uploads a small valid JPEG and returns `{id, url, thumbnail_url}`.
    pub async fn upload_sample_photo(&self) -> Value {
        self.post_photo(super::build_sample_jpeg())
            .await
            .expect_success()
    }

    /// The items of every page of a list.
    pub async fn list_items(&self, path: &str) -> Vec<Value> {
        let separator = if path.contains('?') { '&' } else { '?' };
        let mut items = Vec::new();
        let mut page = self.get(path).await.expect_success();
        loop {
            items.extend(page["items"].as_array().unwrap().iter().cloned());
            let Some(cursor) = page["next_cursor"].as_str() else {
                return items;
            };
            page = self
                .get(&format!("{path}{separator}cursor={cursor}"))
                .await
                .expect_success();
        }
    }

    pub async fn list_ids(&self, path: &str) -> Vec<Uuid> {
        self.list_items(path).await.iter().map(get_id).collect()
    }

    pub async fn list_user_ids(&self, path: &str) -> Vec<Uuid> {
        let items = self.list_items(path).await;
        items
            .iter()
            .map(|item| item["user_id"].as_str().unwrap().parse().unwrap())
            .collect()
    }

    pub async fn get_like_balance(&self) -> i64 {
        self.get("/me").await.expect_success()["like_balance"]
            .as_i64()
            .unwrap()
    }
}

impl ApiResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        Self {
            status,
            body: response.json().await.unwrap_or(Value::Null),
        }
    }

    pub fn is_success(&self) -> bool {
        (200..300).contains(&self.status)
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(self.is_success(), "expected a 2xx status, got {self:?}");
        self.body
    }

    #[track_caller]
    pub fn expect_error(self, expected_status: u16, expected_code: &str) -> Value {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (expected_status, Some(expected_code)),
            "{self:?}"
        );
        self.body
    }

    #[track_caller]
    pub fn expect_field_error(self, field: &str, expected_code: &str) {
        let body = self.expect_error(422, "validation_failed");
        assert_eq!(body["field_errors"][field], expected_code, "{body}");
    }
}
