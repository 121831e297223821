//! The like balance and its history. Every change of `users.like_balance` happens here.

mod entries;
mod history;

pub use entries::{
    LedgerReason, Spend, anonymize_user_data, grant_daily_like, grant_likes, lock_users,
    reclaim_likes, spend_likes,
};
pub use history::build_router;
