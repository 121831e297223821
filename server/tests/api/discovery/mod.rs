mod detail;
mod home;
mod random_filters;
mod search;
