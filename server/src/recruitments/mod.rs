//! Companion recruitments and their applications.
//!
//! Lock order: users, then fixtures, then recruitments. A recruitment's row lock also guards its
//! applications and its `accepted_count`.

mod applicants;
mod applications;
mod lists;

mod locking;
mod maintenance;
mod members;
mod posting;
mod recruitment;
mod routes;

pub use applications::{accept_application, create_application};
pub use maintenance::{
    close_for_postponement, delete_user_data, end_applications_between, list_fixture_user_ids,
    reopen_after_postponement, run_scheduled_job, set_recruitment_hidden, update_fixture_venue,
};
pub use posting::{RecruitmentRequest, create_recruitment};
pub use recruitment::{Application, Recruitment, RecruitmentCondition};
pub use routes::build_router;
