//! The Tonaseki API server. Each feature module holds its routes, rules and SQL.

pub mod account;
pub mod auth;
pub mod blocks;
pub mod chat;
pub mod config;
pub mod discovery;
pub mod error;
pub mod fixtures;
pub mod http;
pub mod infrastructure;
pub mod ledger;
pub mod legal;
pub mod likes;
pub mod membership;
pub mod notifications;
pub mod photos;
pub mod profiles;
pub mod recruitments;
pub mod reports;
pub mod schedule;
pub mod server;
pub mod staff;
pub mod state;
pub mod text;
pub mod timeline;
pub mod validation;
