//! Effects of fixture changes and account deletion on plans.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::{
    error::ApiResult,
    fixtures::{Fixture, ResolvedVenue, resolve_venue},
};

/// The users with a plan on `fixture`, or on its date and typed venue.
pub async fn list_fixture_user_ids(
    connection: &mut PgConnection,
    fixture: &Fixture,
) -> ApiResult<Vec<Uuid>> {
    let user_ids = sqlx::query_scalar!(
        "SELECT user_id FROM attendance_plans
         WHERE date = $1 AND venue_key = $2 AND (fixture_id = $3) IS NOT FALSE",
        fixture.date,
        resolve_venue(&fixture.venue.name).key,
        fixture.id,
    );
    Ok(user_ids.fetch_all(connection).await?)
}

pub async fn update_fixture_venue(
    connection: &mut PgConnection,
    fixture_id: &str,
    venue: &ResolvedVenue,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE attendance_plans SET venue = $2, venue_key = $3 WHERE fixture_id = $1",
        fixture_id,
        venue.name,
        venue.key,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_user_data(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM attendance_plans WHERE user_id = $1", user_id)
        .execute(connection)
        .await?;
    Ok(())
}
