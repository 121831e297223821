mod in_app;
mod push;
pub mod support;
