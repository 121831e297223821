use super::SeedUsers;
use crate::DevState;

pub async fn seed_reports(_dev: &DevState, _users: &SeedUsers) -> anyhow::Result<()> {
    Ok(())
}

pub fn print_staff_login() {}
