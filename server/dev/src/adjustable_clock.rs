use std::sync::Mutex;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use tonaseki::infrastructure::clock::{Clock, SystemClock};

#[derive(Clone, Copy)]
enum Mode {
    Running { offset: TimeDelta },
    Frozen { now: DateTime<Utc> },
}

pub struct AdjustableClock(Mutex<Mode>);

impl AdjustableClock {
    pub async fn load(pool: &PgPool) -> sqlx::Result<Self> {
        let microseconds = sqlx::query_scalar("SELECT clock_offset_microseconds FROM dev.state")
            .fetch_one(pool)
            .await?;
        Ok(Self(Mutex::new(Mode::Running {
            offset: TimeDelta::microseconds(microseconds),
        })))
    }

    /// Stores the offset from the system clock, so that it survives a restart.
    pub async fn save(&self, pool: &PgPool) -> sqlx::Result<()> {
        let offset = self.now() - SystemClock.now();
        sqlx::query("UPDATE dev.state SET clock_offset_microseconds = $1")
            .bind(offset.num_microseconds())
            .execute(pool)
            .await?;
        Ok(())
    }

    /// Jumps to `now` and keeps running.
    pub fn set_time(&self, now: DateTime<Utc>) {
        *self.0.lock().unwrap() = Mode::Running {
            offset: now - SystemClock.now(),
        };
    }

    /// Jumps to `now` and stays there, for tests of exact boundaries.
    pub fn freeze_time(&self, now: DateTime<Utc>) {
        *self.0.lock().unwrap() = Mode::Frozen { now };
    }

    pub fn advance_time(&self, delta: TimeDelta) {
        match &mut *self.0.lock().unwrap() {
            Mode::Running { offset } => *offset += delta,
            Mode::Frozen { now } => *now += delta,
        }
    }
}

impl Clock for AdjustableClock {
    fn now(&self) -> DateTime<Utc> {
        match *self.0.lock().unwrap() {
            Mode::Running { offset } => SystemClock.now() + offset,
            Mode::Frozen { now } => now,
        }
    }
}
