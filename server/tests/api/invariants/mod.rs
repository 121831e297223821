//! A seeded property test: random concurrent actions keep the balance and capacity invariants.

use futures_util::future::join_all;
use rand::{Rng, SeedableRng, rngs::StdRng};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ApiResponse, TestServer, TestUser};

const USER_COUNT: usize = 12;
const ROUND_COUNT: usize = 12;
const ACTIONS_PER_ROUND: usize = 24;

/// Each query counts violations.
const INVARIANTS: [(&str, &str); 4] = [
    (
        "balance equals the ledger's sum and is not negative",
        "SELECT count(*) FROM users WHERE like_balance < 0
         OR like_balance <> (SELECT COALESCE(sum(delta), 0) FROM like_ledger WHERE user_id = users.id)",
    ),
    (
        "a conversation is charged at most once",
        "SELECT count(*) FROM (SELECT FROM like_ledger WHERE reason = 'message_open' AND ref_id IS NOT NULL
                               GROUP BY ref_id HAVING count(*) > 1) repeated",
    ),
    (
        "no recruitment is over capacity",
        "SELECT count(*) FROM recruitments WHERE capacity <
         (SELECT count(*) FROM applications WHERE recruitment_id = recruitments.id AND state = 'accepted')",
    ),
    (
        "no friendship survives a block or a deletion",
        "SELECT count(*) FROM friendships
         WHERE NOT EXISTS (SELECT FROM visible_profiles(user_a) WHERE user_id = user_b)
            OR NOT EXISTS (SELECT FROM visible_profiles(user_b) WHERE user_id = user_a)",
    ),
];

struct Actor {
    user: TestUser,
    recruitment_id: String,
}

async fn create_actor(server: &TestServer) -> Actor {
    let user = server.create_user_with(json!({"like_balance": 6})).await;
    let recruitment = json!({"date": "2027-04-17", "venue": "甲子園", "capacity": 1, "conditions": [], "note": "募集"});
    let recruitment = user
        .post("/recruitments", recruitment)
        .await
        .expect_success();
    Actor {
        user,
        recruitment_id: recruitment["id"].as_str().unwrap().to_owned(),
    }
}

/// `percentile` is 0 to 99 and selects the action.
async fn perform_action(percentile: u32, actor: &Actor, target: &Actor) -> ApiResponse {
    let user = &actor.user;
    let target_body = json!({"user_id": target.user.id, "expected_cost": 3});
    match percentile {
        0..30 => user.post("/likes", target_body).await,
        30..50 => user.post("/conversations", target_body).await,
        50..56 => {
            let purchase = user
                .post("/dev/store/purchases", json!({"plan": "m1"}))
                .await;
            if !purchase.is_success() {
                return purchase;
            }
            user.post("/membership/purchases", purchase.body).await
        }
        56..92 => {
            let path = format!("/recruitments/{}/applications", target.recruitment_id);
            let application = user.post(&path, Value::Null).await;
            match application.body["id"].as_str() {
                Some(id) => {
                    target
                        .user
                        .post(&format!("/applications/{id}/accept"), Value::Null)
                        .await
                }
                None => application,
            }
        }
        92..98 => user.post("/blocks", target_body).await,
        _ => user.delete("/me").await,
    }
}

async fn check_invariants_with_seed(pool: &PgPool, seed: u64) {
    let server = TestServer::start(pool).await;
    let actors = join_all((0..USER_COUNT).map(|_| create_actor(&server))).await;
    let mut rng = StdRng::seed_from_u64(seed);

    for round in 0..ROUND_COUNT {
        let actions = (0..ACTIONS_PER_ROUND).map(|_| {
            let (actor, target) = (
                &actors[rng.random_range(0..USER_COUNT)],
                &actors[rng.random_range(0..USER_COUNT)],
            );
            perform_action(rng.random_range(0..100), actor, target)
        });
        for response in join_all(actions).await {
            assert!(
                response.status < 500,
                "seed {seed}, round {round}: {response:?}"
            );
        }
        for (description, query) in INVARIANTS {
            let violation_count: i64 = sqlx::query_scalar(query).fetch_one(pool).await.unwrap();
            assert_eq!(
                violation_count, 0,
                "seed {seed}, round {round}: {description}"
            );
        }
    }
}

#[sqlx::test(migrations = false)]
async fn concurrent_actions_keep_the_invariants(pool: PgPool) {
    for seed in 0..3 {
        check_invariants_with_seed(&pool, seed).await;
    }
}
