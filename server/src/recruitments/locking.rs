//! The locks under which an application changes.

use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    lists::RecruitmentRole,
    members::{publish_recruitments_changed, update_accepted_counts},
    recruitment::{Application, ApplicationState},
};
use crate::{
    error::{ApiError, ApiResult, ErrorCode},
    ledger::lock_users,
};

pub(super) struct LockedApplication {
    pub recruitment_id: Uuid,
    pub applicant_id: Uuid,
    pub application: Application,
}

/// Locking the users too orders this transaction against a block or an account deletion.
pub(super) async fn lock_recruitment(
    connection: &mut PgConnection,
    recruitment_id: Uuid,
    user_ids: [Uuid; 2],
) -> ApiResult<()> {
    lock_users(connection, &user_ids).await?;
    sqlx::query!(
        "SELECT FROM recruitments WHERE id = $1 FOR NO KEY UPDATE",
        recruitment_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with `not_found` unless the viewer has `role` in the application and may see the applicant.
pub(super) async fn lock_application(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    role: RecruitmentRole,
    application_id: Uuid,
) -> ApiResult<LockedApplication> {
    let parties = sqlx::query!(
        "SELECT recruitment_id, owner_id, applicant_id
         FROM applications JOIN recruitments ON recruitments.id = recruitment_id
         WHERE applications.id = $1 AND $2 = CASE WHEN $3 THEN owner_id ELSE applicant_id END",
        application_id,
        viewer_id,
        role == RecruitmentRole::Owner,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("application"))?;
    lock_recruitment(
        connection,
        parties.recruitment_id,
        [parties.owner_id, parties.applicant_id],
    )
    .await?;
    let application = sqlx::query_as!(
        Application,
        r#"SELECT id, state AS "state: ApplicationState", conversation_id
           FROM applications JOIN visible_profiles($2) ON user_id = applicant_id
           WHERE id = $1"#,
        application_id,
        parties.owner_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("application"))?;
    Ok(LockedApplication {
        recruitment_id: parties.recruitment_id,
        applicant_id: parties.applicant_id,
        application,
    })
}

impl LockedApplication {
    pub(super) fn check_pending(&self) -> ApiResult<()> {
        if self.application.state == ApplicationState::Pending {
            return Ok(());
        }
        let message = format!(
            "application state must be Pending, got {:?}",
            self.application.state
        );
        Err(ApiError::new(ErrorCode::ApplicationNotPending, message))
    }

    pub(super) async fn set_state(
        &self,
        connection: &mut PgConnection,
        state: ApplicationState,
        conversation_id: Option<Uuid>,
    ) -> ApiResult<Application> {
        let id = self.application.id;
        publish_recruitments_changed(connection, &[self.recruitment_id]).await?;
        sqlx::query!(
            "UPDATE applications SET state = $2, conversation_id = $3 WHERE id = $1",
            id,
            state as ApplicationState,
            conversation_id,
        )
        .execute(&mut *connection)
        .await?;
        update_accepted_counts(connection, &[self.recruitment_id]).await?;
        Ok(Application {
            id,
            state,
            conversation_id,
        })
    }
}
