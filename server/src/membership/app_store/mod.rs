//! `PurchaseVerifier` for App Store signed transactions and Server Notifications V2.

mod payloads;
mod signature;
#[cfg(test)]
mod test_chain;
#[cfg(test)]
mod tests;

use anyhow::Context;
use rustls_pki_types::{CertificateDer, TrustAnchor};

pub use payloads::AppStoreEnvironment;
use payloads::{NotificationPayload, RenewalPayload, TransactionPayload};
use signature::{Signed, verify_jws};

use super::{
    MembershipPlan, PurchaseVerifier, RenewalState, StoreNotification, StoreTransaction,
    VerificationError::{self, Invalid},
};

pub struct AppStoreVerifier {
    root: TrustAnchor<'static>,
    bundle_id: String,
    environments: Vec<AppStoreEnvironment>,
}

impl AppStoreVerifier {
    pub fn new(
        root_certificate_der: &[u8],
        bundle_id: String,
        environments: Vec<AppStoreEnvironment>,
    ) -> anyhow::Result<Self> {
        let root = webpki::anchor_from_trusted_cert(&CertificateDer::from(root_certificate_der))
            .context("APP_STORE_ROOT_CERTIFICATE must be a DER-encoded certificate")?
            .to_owned();
        Ok(Self {
            root,
            bundle_id,
            environments,
        })
    }

    fn check_app(
        &self,
        bundle_id: &str,
        environment: AppStoreEnvironment,
    ) -> Result<(), VerificationError> {
        if bundle_id != self.bundle_id {
            return Err(Invalid("bundleId differs from APP_STORE_BUNDLE_ID"));
        }
        if !self.environments.contains(&environment) {
            return Err(Invalid("environment is not in APP_STORE_ENVIRONMENTS"));
        }
        Ok(())
    }

    /// Product ids have the form `<bundle id>.membership.m<month count>`.
    fn find_plan(&self, product_id: &str) -> Result<MembershipPlan, VerificationError> {
        MembershipPlan::ALL
            .into_iter()
            .find(|plan| {
                product_id == format!("{}.membership.m{}", self.bundle_id, plan.get_month_count())
            })
            .ok_or(Invalid("productId is not a membership plan"))
    }
}

impl PurchaseVerifier for AppStoreVerifier {
    fn verify_transaction(
        &self,
        purchase_token: &str,
    ) -> Result<StoreTransaction, VerificationError> {
        let Signed { signed_at, payload } =
            verify_jws::<TransactionPayload>(purchase_token, &self.root)?;
        self.check_app(&payload.bundle_id, payload.environment)?;
        Ok(StoreTransaction {
            plan: self.find_plan(&payload.product_id)?,
            is_renewal: payload.transaction_reason.as_deref() == Some("RENEWAL"),
            transaction_id: payload.transaction_id,
            subscription_id: payload.original_transaction_id,
            user_id: payload.app_account_token,
            period_start: payload.purchase_date,
            period_end: payload.expires_date,
            is_refunded: payload.revocation_date.is_some(),
            signed_at,
        })
    }

    fn verify_notification(
        &self,
        signed_payload: &str,
    ) -> Result<Option<StoreNotification>, VerificationError> {
        let Signed { signed_at, payload } =
            verify_jws::<NotificationPayload>(signed_payload, &self.root)?;
        let Some(data) = payload.data else {
            return Ok(None);
        };
        self.check_app(&data.bundle_id, data.environment)?;
        let (Some(status), Some(transaction_info), Some(renewal_info)) = (
            data.status,
            data.signed_transaction_info,
            data.signed_renewal_info,
        ) else {
            return Ok(None);
        };
        let renewal = verify_jws::<RenewalPayload>(&renewal_info, &self.root)?.payload;
        let renewal_state = derive_renewal_state(status, &renewal)?;
        Ok(Some(StoreNotification {
            id: payload.notification_uuid,
            transaction: self.verify_transaction(&transaction_info)?,
            renewal_state,
            grace_period_end: renewal
                .grace_period_expires_date
                .filter(|_| renewal_state == RenewalState::Grace),
            signed_at,
        }))
    }
}

fn derive_renewal_state(
    status: u8,
    renewal: &RenewalPayload,
) -> Result<RenewalState, VerificationError> {
    match status {
        1 if renewal.auto_renew_status == 0 => Ok(RenewalState::Cancelled),
        1 => Ok(RenewalState::Active),
        4 => Ok(RenewalState::Grace),
        2 | 3 | 5 => Ok(RenewalState::Expired),
        _ => Err(Invalid("status must be 1..=5")),
    }
}
