//! Who may open a conversation, what it costs, and the charge.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{Connection, PgConnection};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    auth::MessagePermission,
    error::{ApiError, ApiResult, ErrorCode, FieldErrorCode},
    infrastructure::events::{Event, Resource, publish_event},
    ledger::{self, LedgerReason, Spend},
    membership,
    profiles::Gender,
};

const FREE_MEMBER_COST: i32 = 3;
const PAID_MEMBER_COST: i32 = 1;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "open_reason", rename_all = "snake_case")]
pub enum OpenReason {
    LikesPaid,
    Friends,
    Recruitment,
}

#[derive(Deserialize, ToSchema)]
pub struct OpenConversationRequest {
    pub user_id: Uuid,
    /// The cost that the user was shown. A higher actual cost is refused with `cost_changed`.
    pub expected_cost: i32,
}

/// What opening a conversation with one user would involve.
#[derive(Debug, Serialize, ToSchema)]
pub struct MessageTerms {
    /// In likes; 0 for a friend and for an existing conversation.
    pub message_cost: i32,
    /// False when the user's message permission excludes the viewer.
    pub can_message: bool,
    #[schema(required)]
    pub conversation_id: Option<Uuid>,
}

/// Fails with `not_found` when `user_id` is not visible to the viewer.
pub async fn get_message_terms(
    connection: &mut PgConnection,
    viewer_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<MessageTerms> {
    let (user_a, user_b) = sort_pair(viewer_id, user_id);
    let pair = sqlx::query!(
        r#"SELECT users.message_permission AS "message_permission: MessagePermission",
                  viewer.gender AS "viewer_gender: Gender",
                  conversations.id AS "conversation_id?", conversations.hidden_from,
                  are_friends($1, $2) AS "is_friend!"
           FROM visible_profiles($1) recipient
           JOIN users ON users.id = recipient.user_id
           JOIN profiles viewer ON viewer.user_id = $1 AND viewer.is_active
           LEFT JOIN conversations ON conversations.user_a = $3 AND conversations.user_b = $4
           WHERE recipient.user_id = $2"#,
        viewer_id,
        user_id,
        user_a,
        user_b,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("user"))?;

    if pair.is_friend || pair.conversation_id.is_some() {
        let conversation_id = pair
            .conversation_id
            .filter(|_| pair.hidden_from != Some(viewer_id));
        return Ok(MessageTerms {
            message_cost: 0,
            can_message: true,
            conversation_id,
        });
    }
    let is_permitted = match pair.message_permission {
        MessagePermission::Everyone => true,
        MessagePermission::Women => pair.viewer_gender == Gender::Female,
        MessagePermission::Friends => false,
    };
    let is_paid_member = membership::get_status(connection, viewer_id, now)
        .await?
        .has_paid_entitlement;
    Ok(MessageTerms {
        message_cost: if is_paid_member {
            PAID_MEMBER_COST
        } else {
            FREE_MEMBER_COST
        },
        can_message: is_permitted && viewer_id != user_id,
        conversation_id: None,
    })
}

/// Returns the pair's conversation. A new one and its charge commit together.
pub async fn open_conversation(
    connection: &mut PgConnection,
    opener_id: Uuid,
    request: OpenConversationRequest,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let OpenConversationRequest {
        user_id: recipient_id,
        expected_cost,
    } = request;
    if recipient_id == opener_id {
        return Err(ApiError::invalid_field(
            "user_id",
            FieldErrorCode::Invalid,
            "user_id must be another user",
        ));
    }
    let mut transaction = connection.begin().await?;
    ledger::lock_users(&mut transaction, &[opener_id, recipient_id]).await?;
    let terms = get_message_terms(&mut transaction, opener_id, recipient_id, now).await?;
    let cost = terms.message_cost;
    if let Some(conversation_id) = terms.conversation_id {
        return Ok(conversation_id);
    }
    if !terms.can_message {
        return Err(ApiError::new(
            ErrorCode::RecipientRestricted,
            "recipient's message_permission excludes the sender",
        ));
    }
    if cost > expected_cost {
        return Err(ApiError::new(
            ErrorCode::CostChanged,
            format!("cost is {cost}, expected_cost is {expected_cost}"),
        ));
    }

    let reason = if cost == 0 {
        OpenReason::Friends
    } else {
        OpenReason::LikesPaid
    };
    let conversation_id =
        upsert_conversation(&mut transaction, opener_id, recipient_id, reason, now).await?;
    if cost > 0 {
        let spend = Spend {
            user_id: opener_id,
            cost,
            reason: LedgerReason::MessageOpen,
            ref_id: conversation_id,
            recipient_id,
        };
        ledger::spend_likes(&mut transaction, &spend, now).await?;
    }
    transaction.commit().await?;
    Ok(conversation_id)
}

/// Returns the pair's conversation, visible to both, whatever the partner's message permission.
/// The caller has locked both users and checked that they can see each other.
pub async fn open_free_conversation(
    connection: &mut PgConnection,
    opener_id: Uuid,
    partner_id: Uuid,
    reason: OpenReason,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    debug_assert_ne!(
        reason,
        OpenReason::LikesPaid,
        "a paid conversation requires open_conversation"
    );
    upsert_conversation(connection, opener_id, partner_id, reason, now).await
}

/// An existing conversation keeps its `open_reason` and stops being hidden.
async fn upsert_conversation(
    connection: &mut PgConnection,
    opener_id: Uuid,
    partner_id: Uuid,
    reason: OpenReason,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let (user_a, user_b) = sort_pair(opener_id, partner_id);
    let hidden_from = (reason == OpenReason::LikesPaid).then_some(partner_id);
    let conversation_id = sqlx::query_scalar!(
        "INSERT INTO conversations (id, user_a, user_b, opened_by, open_reason, hidden_from, created_at, last_message_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $7)
         ON CONFLICT (user_a, user_b) DO UPDATE SET hidden_from = NULL
         RETURNING id",
        Uuid::new_v4(),
        user_a,
        user_b,
        opener_id,
        reason as OpenReason,
        hidden_from,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    let viewer_ids: &[Uuid] = if hidden_from.is_some() {
        &[opener_id]
    } else {
        &[opener_id, partner_id]
    };
    publish_event(
        connection,
        viewer_ids,
        &Event::StateChanged(vec![Resource::Conversations]),
    )
    .await?;
    Ok(conversation_id)
}

fn sort_pair(first_id: Uuid, second_id: Uuid) -> (Uuid, Uuid) {
    (first_id.min(second_id), first_id.max(second_id))
}
