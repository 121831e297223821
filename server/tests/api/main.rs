//! HTTP and WebSocket tests on PostgreSQL. One binary, so that the server links once.

mod access;
mod account;
mod adapters;
mod auth;
mod blocks;
mod chat;
mod dev_clock;
mod discovery;
mod faults;
mod fixtures;
mod invariants;
mod ledger;
mod legal;
mod likes;
mod membership;
mod notifications;
mod photos;
mod profiles;
mod recruitments;
mod release;
mod reports;
mod schedule;
mod staff;
mod support;
mod timeline;
mod upgrades;
