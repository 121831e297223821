use askama::Template;
use axum::{
    Form,
    extract::State,
    http::StatusCode,
    response::{Html, IntoResponse, Redirect, Response},
};
use axum_extra::extract::CookieJar;
use serde::Deserialize;

use crate::{
    auth::parse_email,
    error::ApiResult,
    http::ClientIp,
    staff::{
        labels::Label,
        page::render_page,
        sessions::{Staff, build_session_cookie, create_session, revoke_session},
    },
    state::AppState,
};

#[derive(Default, Template)]
#[template(path = "staff/login.html")]
struct LoginPage {
    email: String,
    error_status: Option<StatusCode>,
}

#[derive(Deserialize)]
pub struct LoginForm {
    email: String,
    password: String,
}

pub async fn show_form() -> ApiResult<Html<String>> {
    render_page(&LoginPage::default())
}

pub async fn sign_in(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    cookies: CookieJar,
    Form(form): Form<LoginForm>,
) -> ApiResult<Response> {
    // A malformed address matches no account and fails like any wrong one.
    let email = parse_email(&form.email).unwrap_or_default();
    match create_session(&state, &email, form.password, client_ip).await {
        Ok(token) => Ok((
            cookies.add(build_session_cookie(token)),
            Redirect::to("/staff/reports"),
        )
            .into_response()),
        Err(error) => {
            let status = error.code.get_http_status();
            let page = render_page(&LoginPage {
                email: form.email,
                error_status: Some(status),
            })?;
            Ok((status, page).into_response())
        }
    }
}

pub async fn sign_out(
    State(state): State<AppState>,
    staff: Staff,
    cookies: CookieJar,
) -> ApiResult<(CookieJar, Redirect)> {
    revoke_session(&state, &staff).await?;
    Ok((
        cookies.remove(build_session_cookie(String::new())),
        Redirect::to("/staff/login"),
    ))
}
