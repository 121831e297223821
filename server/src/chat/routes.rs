use axum::extract::State;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::{
    Message, MessageAck, NewMessage, OpenConversationRequest, ReadMarker,
    conversations::{self, Conversation},
    messages::{self, HistoryQuery},
    opening, read_markers, socket,
};
use crate::{
    auth::Viewer,
    error::ApiResult,
    http::{Json, Page, PageQuery, Pager, Path, Query},
    state::AppState,
};

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_conversations, open_conversation))
        .routes(routes!(get_conversation))
        .routes(routes!(list_messages, send_message))
        .routes(routes!(mark_messages_read))
        .merge(socket::build_router())
}

#[derive(Deserialize, ToSchema)]
struct SendMessageRequest {
    /// Chosen by the client, and the same in every retry.
    client_id: Uuid,
    body: String,
}

#[derive(Deserialize, ToSchema)]
struct MarkReadRequest {
    sequence_number: i64,
}

/// Latest message first.
#[utoipa::path(
    get, path = "/conversations", tag = "chat", params(PageQuery),
    responses((status = 200, body = Page<Conversation>)),
)]
async fn list_conversations(
    State(state): State<AppState>,
    viewer: Viewer,
    pager: Pager,
) -> ApiResult<Json<Page<Conversation>>> {
    conversations::list_conversations(&state, viewer.user_id, &pager)
        .await
        .map(Json)
}

/// Charges likes unless the users are friends or already have a conversation.
#[utoipa::path(post, path = "/conversations", tag = "chat", responses((status = 200, body = Conversation)))]
async fn open_conversation(
    State(state): State<AppState>,
    viewer: Viewer,
    Json(request): Json<OpenConversationRequest>,
) -> ApiResult<Json<Conversation>> {
    let (mut connection, now) = (state.pool.acquire().await?, state.now());
    let conversation_id =
        opening::open_conversation(&mut connection, viewer.user_id, request, now).await?;
    conversations::get_conversation(&mut connection, viewer.user_id, conversation_id, now)
        .await
        .map(Json)
}

#[utoipa::path(
    get, path = "/conversations/{conversation_id}", tag = "chat",
    params(("conversation_id" = Uuid, Path)),
    responses((status = 200, body = Conversation)),
)]
async fn get_conversation(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(conversation_id): Path<Uuid>,
) -> ApiResult<Json<Conversation>> {
    let mut connection = state.pool.acquire().await?;
    conversations::get_conversation(
        &mut connection,
        viewer.user_id,
        conversation_id,
        state.now(),
    )
    .await
    .map(Json)
}

/// 50 messages a page.
#[utoipa::path(
    get, path = "/conversations/{conversation_id}/messages", tag = "chat",
    params(("conversation_id" = Uuid, Path), HistoryQuery),
    responses((status = 200, body = Page<Message>)),
)]
async fn list_messages(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(conversation_id): Path<Uuid>,
    Query(query): Query<HistoryQuery>,
) -> ApiResult<Json<Page<Message>>> {
    messages::list_messages(&state.pool, viewer.user_id, conversation_id, query)
        .await
        .map(Json)
}

/// The same operation as the `message.send` frame.
#[utoipa::path(
    post, path = "/conversations/{conversation_id}/messages", tag = "chat",
    params(("conversation_id" = Uuid, Path)),
    responses((status = 200, body = MessageAck)),
)]
async fn send_message(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(conversation_id): Path<Uuid>,
    Json(SendMessageRequest { client_id, body }): Json<SendMessageRequest>,
) -> ApiResult<Json<MessageAck>> {
    messages::send_message(
        &state,
        NewMessage {
            conversation_id,
            sender_id: viewer.user_id,
            client_id,
            body,
        },
    )
    .await
    .map(Json)
}

/// The same operation as the `message.read` frame.
#[utoipa::path(
    post, path = "/conversations/{conversation_id}/read", tag = "chat",
    params(("conversation_id" = Uuid, Path)),
    responses((status = 200, body = ReadMarker)),
)]
async fn mark_messages_read(
    State(state): State<AppState>,
    viewer: Viewer,
    Path(conversation_id): Path<Uuid>,
    Json(request): Json<MarkReadRequest>,
) -> ApiResult<Json<ReadMarker>> {
    read_markers::mark_messages_read(
        &state.pool,
        viewer.user_id,
        conversation_id,
        request.sequence_number,
    )
    .await
    .map(Json)
}
