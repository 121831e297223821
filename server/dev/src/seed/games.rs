use super::SeedUsers;
use crate::DevState;

pub async fn seed_games(_dev: &DevState, _users: &SeedUsers) -> anyhow::Result<()> {
    Ok(())
}
