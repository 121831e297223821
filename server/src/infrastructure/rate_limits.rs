//! Per-user limits, counted in this instance's memory.

use std::num::NonZeroU32;

use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

pub struct RateLimits {
    pub requests: UserRateLimit,
    pub messages: UserRateLimit,
    pub posts_and_comments: UserRateLimit,
    pub photo_uploads: UserRateLimit,
    pub reports: UserRateLimit,
}

impl Default for RateLimits {
    fn default() -> Self {
        Self {
            requests: UserRateLimit::per_minute("request", 600),
            messages: UserRateLimit::per_minute("message", 120),
            posts_and_comments: UserRateLimit::per_minute("post and comment", 20),
            photo_uploads: UserRateLimit::per_minute("photo upload", 20),
            reports: UserRateLimit::per_minute("report", 10),
        }
    }
}

impl RateLimits {
    pub fn evict_idle_users(&self) {
        for limit in [
            &self.requests,
            &self.messages,
            &self.posts_and_comments,
            &self.photo_uploads,
            &self.reports,
        ] {
            limit.limiter.retain_recent();
            limit.limiter.shrink_to_fit();
        }
    }
}

pub struct UserRateLimit {
    name: &'static str,
    limiter: DefaultKeyedRateLimiter<Uuid>,
}

impl UserRateLimit {
    fn per_minute(name: &'static str, count: u32) -> Self {
        let count = NonZeroU32::new(count).expect("count must be positive");
        Self {
            name,
            limiter: RateLimiter::keyed(Quota::per_minute(count)),
        }
    }

    pub fn check_user(&self, user_id: Uuid) -> ApiResult<()> {
        self.limiter.check_key(&user_id).map_err(|not_until| {
            ApiError::rate_limited(
                self.name,
                not_until.wait_time_from(self.limiter.clock().now()),
            )
        })
    }
}
