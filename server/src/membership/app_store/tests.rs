use chrono::{DateTime, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    test_chain::{ChainDefect, TestChain},
    *,
};

const BUNDLE_ID: &str = "com.example.tonaseki";
const USER_ID: Uuid = Uuid::from_u128(7);
const PERIOD_START: &str = "2027-01-31T03:00:00Z";
const PERIOD_END: &str = "2027-04-30T03:00:00Z";
const GRACE_PERIOD_END: &str = "2027-05-16T03:00:00Z";
const CHAIN_ERROR: VerificationError =
    Invalid("x5c does not chain to the configured root at signedDate");

fn parse_time(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}

fn parse_milliseconds(text: &str) -> i64 {
    parse_time(text).timestamp_millis()
}

fn build_verifier(chain: &TestChain) -> AppStoreVerifier {
    let environments = vec![AppStoreEnvironment::Production];
    AppStoreVerifier::new(chain.root_der(), BUNDLE_ID.into(), environments).unwrap()
}

fn build_transaction() -> Value {
    json!({
        "transactionId": "2000000002",
        "originalTransactionId": "2000000001",
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "productId": "com.example.tonaseki.membership.m3",
        "appAccountToken": USER_ID,
        "transactionReason": "PURCHASE",
        "type": "Auto-Renewable Subscription",
        "purchaseDate": parse_milliseconds(PERIOD_START),
        "expiresDate": parse_milliseconds(PERIOD_END),
        "signedDate": parse_milliseconds(PERIOD_START),
    })
}

fn build_notification(chain: &TestChain, status: u8, auto_renew_status: u8) -> Value {
    let renewal = json!({
        "autoRenewStatus": auto_renew_status,
        "gracePeriodExpiresDate": parse_milliseconds(GRACE_PERIOD_END),
        "signedDate": parse_milliseconds(PERIOD_END),
    });
    json!({
        "notificationUUID": Uuid::new_v4(),
        "signedDate": parse_milliseconds(PERIOD_END),
        "data": {
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "status": status,
            "signedTransactionInfo": chain.sign_payload(&build_transaction()),
            "signedRenewalInfo": chain.sign_payload(&renewal),
        },
    })
}

fn verify_with_field(field: &str, value: Value) -> Result<StoreTransaction, VerificationError> {
    let chain = TestChain::generate(None);
    let mut payload = build_transaction();
    payload[field] = value;
    build_verifier(&chain).verify_transaction(&chain.sign_payload(&payload))
}

/// Signs with `signer` and verifies against the root of `trusted`.
fn get_chain_error(signer: &TestChain, trusted: &TestChain) -> VerificationError {
    let token = signer.sign_payload(&build_transaction());
    build_verifier(trusted)
        .verify_transaction(&token)
        .unwrap_err()
}

fn verify_notification(
    chain: &TestChain,
    payload: &Value,
) -> Result<Option<StoreNotification>, VerificationError> {
    build_verifier(chain).verify_notification(&chain.sign_payload(payload))
}

#[test]
fn valid_transaction_is_decoded() {
    let chain = TestChain::generate(None);
    let token = chain.sign_payload(&build_transaction());
    let expected = StoreTransaction {
        transaction_id: "2000000002".into(),
        subscription_id: "2000000001".into(),
        user_id: Some(USER_ID),
        plan: MembershipPlan::M3,
        is_renewal: false,
        period_start: parse_time(PERIOD_START),
        period_end: parse_time(PERIOD_END),
        is_refunded: false,
        signed_at: parse_time(PERIOD_START),
    };
    assert_eq!(
        build_verifier(&chain).verify_transaction(&token),
        Ok(expected)
    );
}

#[test]
fn renewal_reason_marks_a_renewal() {
    assert!(
        verify_with_field("transactionReason", json!("RENEWAL"))
            .unwrap()
            .is_renewal
    );
}

#[test]
fn revocation_date_marks_a_refund() {
    let revocation_date = json!(parse_milliseconds(PERIOD_END));
    assert!(
        verify_with_field("revocationDate", revocation_date)
            .unwrap()
            .is_refunded
    );
}

#[test]
fn wrong_bundle_id_is_refused() {
    assert_eq!(
        verify_with_field("bundleId", json!("com.example.other")),
        Err(Invalid("bundleId differs from APP_STORE_BUNDLE_ID"))
    );
}

#[test]
fn wrong_product_is_refused() {
    assert_eq!(
        verify_with_field("productId", json!("com.example.tonaseki.membership.m24")),
        Err(Invalid("productId is not a membership plan"))
    );
}

#[test]
fn sandbox_transaction_is_refused_in_production() {
    assert_eq!(
        verify_with_field("environment", json!("Sandbox")),
        Err(Invalid("environment is not in APP_STORE_ENVIRONMENTS"))
    );
}

#[test]
fn signed_date_after_certificate_expiry_is_refused() {
    let signed_date = json!(parse_milliseconds("2028-01-02T00:00:00Z"));
    assert_eq!(
        verify_with_field("signedDate", signed_date),
        Err(CHAIN_ERROR)
    );
}

#[test]
fn wrong_signature_is_refused() {
    let mut chain = TestChain::generate(None);
    chain.leaf_key = TestChain::generate(None).leaf_key;
    assert_eq!(
        get_chain_error(&chain, &chain),
        Invalid("ES256 signature or payload is invalid")
    );
}

#[test]
fn chain_of_another_root_is_refused_even_with_the_trusted_root_in_x5c() {
    let trusted = TestChain::generate(None);
    let mut signer = TestChain::generate(None);
    signer.certificates[2] = trusted.root_der().to_vec();
    assert_eq!(get_chain_error(&signer, &trusted), CHAIN_ERROR);
}

#[test]
fn leaf_issued_by_the_root_is_refused() {
    let chain = TestChain::generate(Some(ChainDefect::LeafIssuedByRoot));
    assert_eq!(get_chain_error(&chain, &chain), CHAIN_ERROR);
}

#[test]
fn certificate_without_apple_extension_is_refused() {
    for defect in [ChainDefect::UnmarkedLeaf, ChainDefect::UnmarkedIntermediate] {
        let chain = TestChain::generate(Some(defect));
        assert_eq!(
            get_chain_error(&chain, &chain),
            Invalid("x5c certificate lacks Apple's extension")
        );
    }
}

#[test]
fn chain_of_two_certificates_is_refused() {
    let mut signer = TestChain::generate(None);
    signer.certificates.pop();
    assert_eq!(
        get_chain_error(&signer, &TestChain::generate(None)),
        Invalid("x5c must hold 3 certificates")
    );
}

#[test]
fn dev_store_token_is_refused() {
    let verifier = build_verifier(&TestChain::generate(None));
    assert_eq!(
        verifier.verify_transaction(r#"dev.{"plan":"m12"}"#),
        Err(Invalid("JWS header is malformed"))
    );
}

#[test]
fn notification_status_maps_to_renewal_state() {
    let chain = TestChain::generate(None);
    for (status, auto_renew_status, expected_state, expected_grace_period_end) in [
        (1, 1, RenewalState::Active, None),
        (1, 0, RenewalState::Cancelled, None),
        (2, 0, RenewalState::Expired, None),
        (3, 1, RenewalState::Expired, None),
        (
            4,
            1,
            RenewalState::Grace,
            Some(parse_time(GRACE_PERIOD_END)),
        ),
        (5, 0, RenewalState::Expired, None),
    ] {
        let payload = build_notification(&chain, status, auto_renew_status);
        let notification = verify_notification(&chain, &payload).unwrap().unwrap();
        assert_eq!(
            notification.renewal_state, expected_state,
            "status {status}"
        );
        assert_eq!(notification.grace_period_end, expected_grace_period_end);
    }
}

#[test]
fn notification_with_an_untrusted_inner_transaction_is_refused() {
    let chain = TestChain::generate(None);
    let mut payload = build_notification(&chain, 1, 1);
    payload["data"]["signedTransactionInfo"] =
        json!(TestChain::generate(None).sign_payload(&build_transaction()));
    assert_eq!(verify_notification(&chain, &payload), Err(CHAIN_ERROR));
}

#[test]
fn notification_without_a_transaction_is_ignored() {
    let chain = TestChain::generate(None);
    let mut payload = build_notification(&chain, 1, 1);
    payload["data"] = json!({"bundleId": BUNDLE_ID, "environment": "Production"});
    assert_eq!(verify_notification(&chain, &payload), Ok(None));
}
