mod detail;
mod home;
mod search;
