use super::SeedUsers;
use crate::DevState;

pub async fn seed_timeline(_dev: &DevState, _users: &SeedUsers) -> anyhow::Result<()> {
    Ok(())
}
