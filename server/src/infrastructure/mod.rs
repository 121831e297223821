//! Adapters to the outside world and mechanisms that several features share.

pub mod attempt_limits;
pub mod clock;
pub mod cpu_pool;
pub mod database;
pub mod events;
pub mod jobs;
pub mod keys;
pub mod mail;
pub mod photo_storage;
pub mod push;
pub mod rate_limits;
pub mod telemetry;
