use chrono::TimeDelta;
use tonaseki::membership::{self, MembershipPlan};

use super::SeedUsers;
use crate::{DevState, fake_store::simulation::build_purchase};

const FANS_PER_MEMBER: usize = 6;

/// Makes every sixth fan a member, starting with the second login. The demo user stays free.
pub async fn seed_memberships(dev: &DevState, users: &SeedUsers) -> anyhow::Result<()> {
    let purchased_at = dev.app.now() - TimeDelta::days(10);
    let plans = MembershipPlan::ALL.into_iter().rev().cycle();
    for (fan, plan) in users.fans.iter().step_by(FANS_PER_MEMBER).zip(plans) {
        let purchase = build_purchase(fan.user_id, plan, purchased_at);
        membership::record_purchase(&dev.app.pool, fan.user_id, &purchase, purchased_at).await?;
    }
    Ok(())
}
