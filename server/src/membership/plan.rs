//! The four plans and their grant dates.

use chrono::{DateTime, Months, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::infrastructure::clock::JST;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "membership_plan", rename_all = "lowercase")]
pub enum MembershipPlan {
    M1,
    M3,
    M6,
    M12,
}

impl MembershipPlan {
    pub const ALL: [Self; 4] = [Self::M1, Self::M3, Self::M6, Self::M12];

    pub fn get_month_count(self) -> u32 {
        match self {
            Self::M1 => 1,
            Self::M3 => 3,
            Self::M6 => 6,
            Self::M12 => 12,
        }
    }
}

/// Adds `month_count` JST calendar months to `start`, clamping the day to the end of the month.
pub fn add_months(start: DateTime<Utc>, month_count: u32) -> DateTime<Utc> {
    (start.with_timezone(&JST) + Months::new(month_count)).to_utc()
}
