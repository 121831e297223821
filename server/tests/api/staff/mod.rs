mod access;
pub mod console;
mod decisions;
mod fixtures;
mod pages;
mod suspension;
