mod access;
mod batches;
mod delivery;
mod history;
mod lifecycle;
mod opening;
mod protocol;
mod read_markers;
pub mod support;
