//! Decides which months of a period are due for their grant.

use chrono::{DateTime, Utc};

use super::{MembershipPlan, add_months};

/// The months of one period. Month 0 is due once paid, even if the store's clock is ahead of ours;
/// month `n` is due at `start + n months` if that precedes `end`.
pub struct GrantSchedule {
    pub plan: MembershipPlan,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
}

impl GrantSchedule {
    pub fn count_due_months(&self, now: DateTime<Utc>) -> i32 {
        let passed_count = self
            .list_anniversaries()
            .filter(|&time| time <= now)
            .count();
        1 + passed_count as i32
    }

    /// Returns when the month after the first `granted_month_count` months is due.
    pub fn find_next_grant_time(&self, granted_month_count: i32) -> Option<DateTime<Utc>> {
        let anniversary_index = usize::try_from(granted_month_count - 1).ok()?;
        self.list_anniversaries().nth(anniversary_index)
    }

    fn list_anniversaries(&self) -> impl Iterator<Item = DateTime<Utc>> {
        (1..self.plan.get_month_count())
            .map(|month_index| add_months(self.start, month_index))
            .take_while(|&time| time < self.end)
    }
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;

    use super::*;

    fn parse_time(text: &str) -> DateTime<Utc> {
        text.parse().unwrap()
    }

    fn build_schedule(plan: MembershipPlan, start: DateTime<Utc>) -> GrantSchedule {
        let end = add_months(start, plan.get_month_count());
        GrantSchedule { plan, start, end }
    }

    #[test]
    fn anniversaries_follow_the_jst_calendar_and_clamp_to_month_end() {
        // In UTC this start is 30 January.
        let schedule = build_schedule(MembershipPlan::M3, parse_time("2028-01-31T00:30:00+09:00"));
        assert_eq!(
            schedule.list_anniversaries().collect::<Vec<_>>(),
            ["2028-02-29T00:30:00+09:00", "2028-03-31T00:30:00+09:00"].map(parse_time)
        );
    }

    #[test]
    fn every_start_day_yields_one_grant_per_plan_month() {
        for day_offset in 0..731 {
            let start = parse_time("2027-01-01T15:30:00Z") + TimeDelta::days(day_offset);
            for plan in MembershipPlan::ALL {
                let schedule = build_schedule(plan, start);
                let expected_count = plan.get_month_count() as i32;
                assert_eq!(
                    schedule.count_due_months(schedule.end),
                    expected_count,
                    "{start}"
                );
                assert_eq!(
                    schedule.find_next_grant_time(expected_count),
                    None,
                    "{start}"
                );
            }
        }
    }

    #[test]
    fn extended_period_grants_no_additional_month() {
        let mut schedule = build_schedule(MembershipPlan::M1, parse_time("2027-04-12T03:00:00Z"));
        schedule.end += TimeDelta::days(7);
        assert_eq!(schedule.count_due_months(schedule.end), 1);
    }

    #[test]
    fn first_month_is_due_before_the_period_starts() {
        let schedule = build_schedule(MembershipPlan::M6, parse_time("2027-04-12T03:00:00Z"));
        assert_eq!(
            schedule.count_due_months(schedule.start - TimeDelta::hours(8)),
            1
        );
    }
}
