//! Attendance plans, and the fans who attend the same game.

mod attendees;
mod maintenance;
mod plans;
mod routes;
mod visible_plans;

pub use maintenance::{delete_user_data, list_fixture_user_ids, update_fixture_venue};
pub use plans::{Plan, PlanRequest, PlanVisibility, create_plan};
pub use routes::build_router;
pub use visible_plans::{VisiblePlan, list_upcoming_plans};
