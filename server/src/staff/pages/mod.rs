//! One module per page: its template's data and the handlers of its forms.

pub mod audit_log;
pub mod fixtures;
pub mod login;
pub mod queue;
pub mod schedule_import;
pub mod users;
