//! Accounts, passwords, one-time codes and sessions.

mod codes;
mod credentials;
mod extractors;
mod mails;
mod password_limits;
mod passwords;
mod preferences;
mod routes;
mod sessions;
mod sign_in;
mod users;

pub use codes::{CodeMailJob, purge_expired_codes, send_code_mail};
pub use credentials::{hash_secret, parse_email};
pub use extractors::{ActiveSession, ConnectedViewer, Viewer};
pub use mails::{Notice, NoticeMailJob, enqueue_notice, send_notice_mail};
pub use password_limits::PasswordLimits;
pub use preferences::{Language, MessagePermission};
pub use routes::build_router;
pub use sessions::{Session, SessionToken, authenticate_token, create_session};
pub use users::{
    UserStatus, create_user, delete_user_data, lock_active_user, reinstate_user, suspend_user,
};
