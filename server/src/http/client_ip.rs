use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::request::Parts,
};

use crate::{error::ApiError, state::AppState};

/// The address that per-IP limits count. An IPv6 address is reduced to its /64 prefix.
pub struct ClientIp(pub IpAddr);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let peer_ip = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .map(|info| info.ip());
        let ip = get_forwarded_ip(parts, state)
            .or(peer_ip)
            .ok_or_else(|| ApiError::internal("request has no ConnectInfo extension"))?;
        Ok(Self(match ip.to_canonical() {
            IpAddr::V6(ip) => Ipv6Addr::from_bits(ip.to_bits() & (u128::MAX << 64)).into(),
            ip => ip,
        }))
    }
}

/// Reads the last value, because a client controls everything before the proxy's own entry.
fn get_forwarded_ip(parts: &Parts, state: &AppState) -> Option<IpAddr> {
    let header_name = state.settings.client_ip_header.as_ref()?;
    let header = parts.headers.get_all(header_name).iter().next_back()?;
    header
        .to_str()
        .ok()?
        .rsplit(',')
        .next()?
        .trim()
        .parse()
        .ok()
}
