//! Rules that hold for every operation in the OpenAPI document, so a new route is covered by default.

mod authorization;
mod malformed_input;
mod operations;
mod responses;
