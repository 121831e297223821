//! Applying, accepting, declining and withdrawing.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{
    lists::RecruitmentRole,
    locking::{lock_application, lock_recruitment},
    members::publish_recruitments_changed,
    recruitment::{
        Application, ApplicationState, RecruitmentCondition, build_women_only_error,
        get_recruitment,
    },
};
use crate::{
    auth,
    chat::{self, OpenReason},
    error::{ApiError, ApiResult, ErrorCode},
    notifications::{Notification, NotificationType, notify_users},
};

/// An applicant who withdrew can apply again; one who was declined cannot.
pub async fn create_application(
    pool: &PgPool,
    applicant_id: Uuid,
    recruitment_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Application> {
    let mut transaction = pool.begin().await?;
    let owner_id = sqlx::query_scalar!(
        "SELECT owner_id FROM recruitments WHERE id = $1",
        recruitment_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| ApiError::not_found("recruitment"))?;
    if owner_id == applicant_id {
        return Err(ApiError::new(
            ErrorCode::OwnRecruitment,
            "the applicant owns the recruitment",
        ));
    }
    lock_recruitment(&mut transaction, recruitment_id, [owner_id, applicant_id]).await?;
    auth::lock_active_user(&mut transaction, applicant_id).await?;
    let recruitment = get_recruitment(&mut transaction, applicant_id, recruitment_id, now).await?;
    if recruitment
        .my_application
        .is_some_and(|own| own.state != ApplicationState::Withdrawn)
    {
        return Err(ApiError::new(
            ErrorCode::AlreadyApplied,
            "an application already exists",
        ));
    }
    recruitment.state.check_open()?;

    let id = sqlx::query_scalar!(
        "INSERT INTO applications (id, recruitment_id, applicant_id, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (recruitment_id, applicant_id) DO UPDATE SET state = 'pending', created_at = $4
         RETURNING id",
        Uuid::now_v7(),
        recruitment_id,
        applicant_id,
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let notification = Notification {
        notification_type: NotificationType::Application,
        actor_id: Some(applicant_id),
        target_id: recruitment_id.to_string(),
    };
    notify_users(&mut transaction, &[owner_id], notification).await?;
    publish_recruitments_changed(&mut transaction, &[recruitment_id]).await?;
    transaction.commit().await?;
    Ok(Application {
        id,
        state: ApplicationState::Pending,
        conversation_id: None,
    })
}

/// Opens a free conversation with the applicant. A repeated request returns the same result.
pub async fn accept_application(
    pool: &PgPool,
    owner_id: Uuid,
    application_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Application> {
    let mut transaction = pool.begin().await?;
    let locked = lock_application(
        &mut transaction,
        owner_id,
        RecruitmentRole::Owner,
        application_id,
    )
    .await?;
    if locked.application.state == ApplicationState::Accepted {
        return Ok(locked.application);
    }
    locked.check_pending()?;
    let recruitment =
        get_recruitment(&mut transaction, owner_id, locked.recruitment_id, now).await?;
    recruitment.state.check_open()?;
    if recruitment
        .conditions
        .contains(&RecruitmentCondition::WomenOnly)
    {
        check_both_female(&mut transaction, owner_id, locked.applicant_id).await?;
    }

    let conversation_id = chat::open_free_conversation(
        &mut transaction,
        owner_id,
        locked.applicant_id,
        OpenReason::Recruitment,
        now,
    )
    .await?;
    let application = locked
        .set_state(
            &mut transaction,
            ApplicationState::Accepted,
            Some(conversation_id),
        )
        .await?;
    let notification = Notification {
        notification_type: NotificationType::Acceptance,
        actor_id: Some(owner_id),
        target_id: locked.recruitment_id.to_string(),
    };
    notify_users(&mut transaction, &[locked.applicant_id], notification).await?;
    transaction.commit().await?;
    Ok(application)
}

pub async fn decline_application(
    pool: &PgPool,
    owner_id: Uuid,
    application_id: Uuid,
) -> ApiResult<Application> {
    let mut transaction = pool.begin().await?;
    let locked = lock_application(
        &mut transaction,
        owner_id,
        RecruitmentRole::Owner,
        application_id,
    )
    .await?;
    if locked.application.state == ApplicationState::Declined {
        return Ok(locked.application);
    }
    locked.check_pending()?;
    let application = locked
        .set_state(&mut transaction, ApplicationState::Declined, None)
        .await?;
    transaction.commit().await?;
    Ok(application)
}

/// Withdrawing an accepted application reopens a full recruitment. The conversation stays.
pub async fn withdraw_application(
    pool: &PgPool,
    applicant_id: Uuid,
    application_id: Uuid,
) -> ApiResult<Application> {
    let mut transaction = pool.begin().await?;
    let locked = lock_application(
        &mut transaction,
        applicant_id,
        RecruitmentRole::Applicant,
        application_id,
    )
    .await?;
    match locked.application.state {
        ApplicationState::Withdrawn => return Ok(locked.application),
        ApplicationState::Accepted => {}
        ApplicationState::Pending | ApplicationState::Declined => locked.check_pending()?,
    }
    let application = locked
        .set_state(&mut transaction, ApplicationState::Withdrawn, None)
        .await?;
    transaction.commit().await?;
    Ok(application)
}

async fn check_both_female(
    connection: &mut PgConnection,
    owner_id: Uuid,
    applicant_id: Uuid,
) -> ApiResult<()> {
    let are_both_female = sqlx::query_scalar!(
        r#"SELECT is_female($1) AND is_female($2) AS "are_both_female!""#,
        owner_id,
        applicant_id,
    );
    if are_both_female.fetch_one(connection).await? {
        Ok(())
    } else {
        Err(build_women_only_error())
    }
}
