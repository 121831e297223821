//! Selects the release `PurchaseVerifier` from the environment.

use std::{path::PathBuf, sync::Arc};

use anyhow::{Context, bail};

use super::{
    PurchaseVerifier,
    app_store::{AppStoreEnvironment, AppStoreVerifier},
    verifier::UnconfiguredVerifier,
};

#[derive(Clone, Debug, clap::Args)]
pub struct StoreConfig {
    /// Bundle id of the iOS app. Without it, every purchase is refused.
    #[arg(long, env = "APP_STORE_BUNDLE_ID")]
    app_store_bundle_id: Option<String>,

    /// Path of Apple's root certificate in DER format (AppleRootCA-G3.cer).
    #[arg(long, env = "APP_STORE_ROOT_CERTIFICATE")]
    app_store_root_certificate: Option<PathBuf>,

    /// Comma-separated App Store environments whose purchases are accepted.
    #[arg(
        long,
        env = "APP_STORE_ENVIRONMENTS",
        value_delimiter = ',',
        ignore_case = true,
        default_value = "production"
    )]
    app_store_environments: Vec<AppStoreEnvironment>,
}

pub fn build_purchase_verifier(config: &StoreConfig) -> anyhow::Result<Arc<dyn PurchaseVerifier>> {
    match (
        &config.app_store_bundle_id,
        &config.app_store_root_certificate,
    ) {
        (None, None) => Ok(Arc::new(UnconfiguredVerifier)),
        (Some(bundle_id), Some(path)) => {
            let root_certificate = std::fs::read(path).with_context(|| {
                format!(
                    "cannot read APP_STORE_ROOT_CERTIFICATE at {}",
                    path.display()
                )
            })?;
            Ok(Arc::new(AppStoreVerifier::new(
                &root_certificate,
                bundle_id.clone(),
                config.app_store_environments.clone(),
            )?))
        }
        _ => bail!("APP_STORE_BUNDLE_ID and APP_STORE_ROOT_CERTIFICATE must be set together"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::membership::VerificationError;

    fn build_config(bundle_id: Option<&str>) -> StoreConfig {
        StoreConfig {
            app_store_bundle_id: bundle_id.map(str::to_owned),
            app_store_root_certificate: None,
            app_store_environments: vec![AppStoreEnvironment::Production],
        }
    }

    #[test]
    fn unconfigured_store_refuses_purchases_and_notifications() {
        let verifier = build_purchase_verifier(&build_config(None)).unwrap();
        assert_eq!(
            verifier.verify_transaction("dev.{}"),
            Err(VerificationError::Unconfigured)
        );
        assert_eq!(
            verifier.verify_notification("dev.{}"),
            Err(VerificationError::Unconfigured)
        );
    }

    #[test]
    fn bundle_id_without_a_root_certificate_is_a_startup_error() {
        let error = build_purchase_verifier(&build_config(Some("com.example")))
            .err()
            .unwrap();
        assert!(error.to_string().contains("APP_STORE_ROOT_CERTIFICATE"));
    }
}
