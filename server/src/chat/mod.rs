//! Conversations, messages and the WebSocket.

mod conversations;
mod messages;
mod opening;
mod read_markers;
mod removal;
mod routes;
mod socket;
mod storage;
mod writers;

pub use conversations::count_unread_messages;
pub use messages::{Message, MessageAck, NewMessage};
pub use opening::{
    MessageTerms, OpenConversationRequest, OpenReason, get_message_terms, open_conversation,
    open_free_conversation,
};
pub use read_markers::{ReadMarker, mark_messages_read};
pub use removal::{delete_user_data, erase_expired_messages, set_message_hidden};
pub use routes::build_router;
pub use storage::store_messages;
pub use writers::{ChatRuntime, start_message_writers};
