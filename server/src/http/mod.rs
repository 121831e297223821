//! HTTP plumbing shared by all features.

mod client_ip;
mod connections;
mod extract;
mod middleware;
mod openapi;
mod paging;
mod router;

pub use client_ip::ClientIp;
pub use connections::accept_connections;
pub use extract::{Json, Path, Query, map_body_rejection};
pub use openapi::build_openapi;
pub use paging::{Keyset, PAGE_QUERY_LIMIT, Page, PageQuery, Pager};
pub use router::build_router;
