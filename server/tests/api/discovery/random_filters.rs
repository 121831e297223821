//! Compares detailed search with a filter and sort in memory.

use chrono::TimeDelta;
use rand::{Rng, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::{membership::support::purchase_plan, support::TestServer};

const USER_COUNT: usize = 120;
const SEARCH_COUNT: usize = 60;

/// A profile field, its query parameter and the values that the test draws from.
struct Attribute {
    field: &'static str,
    parameter: &'static str,
    values: Vec<Value>,
    max_selection_count: usize,
}

/// Enum values come from the database, so that a value which the SQL's ranges omit fails the test.
async fn list_enum_values(pool: &PgPool, type_name: &str) -> Vec<Value> {
    sqlx::query_scalar("SELECT to_json(enumlabel) FROM pg_enum WHERE enumtypid = $1::regtype")
        .bind(type_name)
        .fetch_all(pool)
        .await
        .unwrap()
}

async fn list_attributes(pool: &PgPool) -> [Attribute; 4] {
    [
        Attribute {
            field: "prefecture_code",
            parameter: "prefecture_codes",
            values: [1, 13, 27, 47].map(Value::from).into(),
            max_selection_count: 3,
        },
        Attribute {
            field: "club_id",
            parameter: "club_ids",
            values: [1, 5, 6, 12].map(Value::from).into(),
            max_selection_count: 3,
        },
        Attribute {
            field: "gender",
            parameter: "gender",
            values: list_enum_values(pool, "gender").await,
            max_selection_count: 1,
        },
        Attribute {
            field: "fan_level",
            parameter: "fan_level",
            values: list_enum_values(pool, "fan_level").await,
            max_selection_count: 1,
        },
    ]
}

#[sqlx::test(migrations = false)]
async fn search_lists_exactly_the_matching_users_by_recent_activity(pool: PgPool) {
    let server = TestServer::start(&pool).await;
    let attributes = list_attributes(&pool).await;
    let mut random = StdRng::seed_from_u64(1);
    let mut users: Vec<(Uuid, Value)> = Vec::new();
    for _ in 0..USER_COUNT {
        let profile: Value = attributes
            .iter()
            .map(|attribute| {
                (
                    attribute.field,
                    attribute.values.choose(&mut random).cloned(),
                )
            })
            .collect();
        server.clock.advance_time(TimeDelta::minutes(1));
        users.insert(
            0,
            (server.create_user_with(profile.clone()).await.id, profile),
        );
    }
    let member = server.create_user().await;
    purchase_plan(&member, "m1").await;

    for _ in 0..SEARCH_COUNT {
        let mut path = "/users/search?".to_owned();
        let mut expected_users = users.clone();
        for attribute in &attributes {
            let count = random.random_range(0..=attribute.max_selection_count);
            let selection: Vec<_> = attribute
                .values
                .choose_multiple(&mut random, count)
                .collect();
            if !selection.is_empty() {
                let list = json!(selection).to_string().replace(['[', ']', '"'], "");
                path += &format!("{}={list}&", attribute.parameter);
                expected_users
                    .retain(|(_, profile)| selection.contains(&&profile[attribute.field]));
            }
        }

        let expected_ids: Vec<_> = expected_users.iter().map(|(id, _)| *id).collect();
        assert_eq!(member.list_user_ids(&path).await, expected_ids, "{path}");
    }
}
