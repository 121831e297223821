mod entitlement;
mod grants;
mod notifications;
mod purchases;
pub mod support;
