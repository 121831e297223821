use chrono::{DateTime, FixedOffset, NaiveDate, SubsecRound, Utc};

/// Japan has no daylight saving time, so a fixed offset is exact.
pub const JST: FixedOffset = FixedOffset::east_opt(9 * 3600).unwrap();

pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to microseconds, the precision that PostgreSQL stores.
    #[expect(
        clippy::disallowed_methods,
        reason = "this is the one source of wall-clock time"
    )]
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}

pub fn to_jst_date(instant: DateTime<Utc>) -> NaiveDate {
    instant.with_timezone(&JST).date_naive()
}
