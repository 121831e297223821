mod applications;
mod lists;
mod meeting_notes;
mod posting;
pub mod support;
mod women_only;
