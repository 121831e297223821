//! A client of the staff console.

use reqwest::{Method, RequestBuilder, Response};
use tonaseki::staff::create_staff_account;
use uuid::Uuid;

use crate::support::{ApiClient, TestServer};

pub const STAFF_PASSWORD: &str = "staff-test-password";

pub struct Console {
    pub client: ApiClient,
    /// The value of the `Cookie` header.
    pub cookie: String,
}

/// Returns the address of a new staff account.
pub async fn create_staff(server: &TestServer) -> String {
    let email = format!("{}@staff.example", Uuid::new_v4().simple());
    create_staff_account(
        &server.app.pool,
        &email,
        "担当者",
        STAFF_PASSWORD,
        server.app.now(),
    )
    .await
    .unwrap();
    email
}

pub async fn post_login(client: &ApiClient, email: &str, password: &str) -> Response {
    client
        .build_request(Method::POST, "/staff/login")
        .form(&[("email", email), ("password", password)])
        .send()
        .await
        .unwrap()
}

pub fn get_header<'a>(response: &'a Response, name: &str) -> &'a str {
    let header = response.headers().get(name);
    header
        .unwrap_or_else(|| panic!("response has no {name} header: {response:?}"))
        .to_str()
        .unwrap()
}

impl Console {
    /// Signs in as a new member of staff.
    pub async fn sign_in(server: &TestServer) -> Self {
        let response =
            post_login(&server.client, &create_staff(server).await, STAFF_PASSWORD).await;
        let cookie = get_header(&response, "set-cookie")
            .split(';')
            .next()
            .unwrap()
            .to_owned();
        Self {
            client: server.client.clone(),
            cookie,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client
            .build_request(method, path)
            .header("cookie", &self.cookie)
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn get_html(&self, path: &str) -> String {
        let response = self.get(path).await;
        assert_eq!(response.status(), 200, "{path}");
        response.text().await.unwrap()
    }

    pub async fn get_queue(&self) -> String {
        self.get_html("/staff/reports").await
    }

    /// Posts a form and returns the `outcome` parameter of the redirect.
    pub async fn submit(&self, path: &str, fields: &[(&str, &str)]) -> String {
        let response = self
            .build_request(Method::POST, path)
            .form(fields)
            .send()
            .await
            .unwrap();
        get_header(&response, "location")
            .split_once("?outcome=")
            .unwrap()
            .1
            .to_owned()
    }

    /// `decision` is `hide`, `suspend` or `dismiss`.
    pub async fn decide(&self, report_id: Uuid, decision: &str) -> String {
        self.submit(
            &format!("/staff/reports/{report_id}/{decision}"),
            &[("reason", "spam")],
        )
        .await
    }

    pub async fn suspend_user(&self, user_id: Uuid) -> String {
        self.submit(
            &format!("/staff/users/{user_id}/suspend"),
            &[("reason", "spam")],
        )
        .await
    }

    /// Audit entries are numbered from 1.
    pub async fn undo(&self, action_id: i64) -> String {
        self.submit(&format!("/staff/actions/{action_id}/undo"), &[])
            .await
    }
}

/// The text between each `prefix` in `html` and the next double quote.
pub fn find_attribute_values<'a>(html: &'a str, prefix: &str) -> Vec<&'a str> {
    html.split(prefix)
        .skip(1)
        .filter_map(|rest| rest.split('"').next())
        .collect()
}

/// The latest report of each card in the queue, in page order.
pub fn list_card_ids(html: &str) -> Vec<Uuid> {
    let actions = find_attribute_values(html, "action=\"/staff/reports/");
    actions
        .iter()
        .filter_map(|action| action.split_once("/dismiss"))
        .map(|(id, _)| id.parse().unwrap())
        .collect()
}
