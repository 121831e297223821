//! The demo user's chats. Three friends are left without one, for the "new friends" row.

use chrono::TimeDelta;
use tonaseki::chat::{self, NewMessage, OpenConversationRequest};
use uuid::Uuid;

use self::Speaker::{Demo, Partner};
use super::SeedUsers;
use crate::DevState;

#[derive(Clone, Copy, PartialEq)]
enum Speaker {
    Demo,
    Partner,
}

struct SampleChat {
    /// How many of the last messages the demo user has not read.
    unread_count: i64,
    /// `(age_in_minutes, speaker, body)`, oldest first. The first speaker opens the conversation.
    messages: &'static [(i64, Speaker, &'static str)],
}

const DAY_IN_MINUTES: i64 = 24 * 60;

const HOST_CHAT: SampleChat = SampleChat {
    unread_count: 2,
    messages: &[
        (52, Partner, "応募ありがとうございます！"),
        (47, Demo, "はじめての外野なので楽しみです"),
        (46, Demo, "持っていくといいものはありますか？"),
        (9, Partner, "タオルがあれば十分です。メガホンは貸しますね📣"),
        (8, Partner, "開門の30分前に駅の改札でどうですか？"),
    ],
};

const COMPANION_CHAT: SampleChat = SampleChat {
    unread_count: 0,
    messages: &[
        (
            1150,
            Partner,
            "承認ありがとうございます。当日はよろしくお願いします",
        ),
        (1135, Demo, "こちらこそよろしくお願いします！"),
    ],
};

/// Each is paired with an index into `SeedUsers::fans`. The first three are the demo user's friends.
const FAN_CHATS: [(usize, SampleChat); 4] = [
    (
        0,
        SampleChat {
            unread_count: 1,
            messages: &[
                (
                    5 * DAY_IN_MINUTES + 40,
                    Demo,
                    "いいねありがとうございます！今年から観はじめたんですか？",
                ),
                (
                    5 * DAY_IN_MINUTES + 31,
                    Partner,
                    "そうなんです。まわりに野球の話をできる人がいなくて",
                ),
                (
                    5 * DAY_IN_MINUTES + 28,
                    Demo,
                    "わかります。わたしもずっとひとり観戦でした",
                ),
                (DAY_IN_MINUTES + 16, Partner, "いまの観ました！？"),
                (DAY_IN_MINUTES + 15, Demo, "逆転！！家で叫びました🙌"),
                (DAY_IN_MINUTES + 12, Partner, "これは球場で観たかった…"),
                (
                    DAY_IN_MINUTES + 9,
                    Demo,
                    "次はいっしょに行きましょう。外野だと応援歌をみんなで歌えて、はじめてでもすぐ楽しくなりますよ",
                ),
                (175, Partner, "応援歌、覚えてきます！"),
            ],
        },
    ),
    (
        3,
        SampleChat {
            unread_count: 0,
            messages: &[
                (DAY_IN_MINUTES + 95, Partner, "今日は最後までひやひやでした"),
                (DAY_IN_MINUTES + 90, Demo, "8回の満塁、よく抑えましたよね"),
                (DAY_IN_MINUTES + 84, Partner, "あの継投はしびれましたね"),
            ],
        },
    ),
    (
        5,
        SampleChat {
            unread_count: 0,
            messages: &[
                (
                    3 * DAY_IN_MINUTES + 200,
                    Partner,
                    "球団はちがいますが、よろしくお願いします",
                ),
                (
                    3 * DAY_IN_MINUTES + 170,
                    Demo,
                    "ぜひ！遠征のときにおすすめの球場グルメを教えてください",
                ),
                (
                    3 * DAY_IN_MINUTES + 150,
                    Partner,
                    "まかせてください。だいたい制覇しています🍛",
                ),
            ],
        },
    ),
    (
        4,
        SampleChat {
            unread_count: 0,
            messages: &[
                (
                    6 * DAY_IN_MINUTES + 80,
                    Partner,
                    "はじめまして。プロフィールを見て、お話ししてみたくなりました",
                ),
                (
                    6 * DAY_IN_MINUTES + 20,
                    Demo,
                    "メッセージありがとうございます。野球の話、たくさんしましょう⚾",
                ),
            ],
        },
    ),
];

pub async fn seed_chats(dev: &DevState, users: &SeedUsers) -> anyhow::Result<()> {
    let demo_id = users.demo.user_id;
    for (fan_index, sample) in &FAN_CHATS {
        seed_chat(dev, demo_id, users.fans[*fan_index].user_id, sample).await?;
    }
    // Accepting an application has already opened these conversations.
    let companions: Vec<(Uuid, Uuid)> = sqlx::query_as(
        "SELECT owner_id, applicant_id FROM applications JOIN recruitments ON recruitments.id = recruitment_id
         WHERE applications.state = 'accepted' AND $1 IN (owner_id, applicant_id)",
    )
    .bind(demo_id)
    .fetch_all(&dev.app.pool)
    .await?;
    for (owner_id, applicant_id) in companions {
        if owner_id == demo_id {
            seed_chat(dev, demo_id, applicant_id, &COMPANION_CHAT).await?;
        } else {
            seed_chat(dev, demo_id, owner_id, &HOST_CHAT).await?;
        }
    }
    Ok(())
}

async fn seed_chat(
    dev: &DevState,
    demo_id: Uuid,
    partner_id: Uuid,
    sample: &SampleChat,
) -> anyhow::Result<()> {
    let (pool, now) = (&dev.app.pool, dev.app.now());
    let mut connection = pool.acquire().await?;
    let (opening_age_in_minutes, first_speaker, _) = sample.messages[0];
    let (opener_id, user_id) = if first_speaker == Demo {
        (demo_id, partner_id)
    } else {
        (partner_id, demo_id)
    };
    let request = OpenConversationRequest {
        user_id,
        expected_cost: 3,
    };
    let opened_at = now - TimeDelta::minutes(opening_age_in_minutes);
    let conversation_id =
        chat::open_conversation(&mut connection, opener_id, request, opened_at).await?;

    for &(age_in_minutes, speaker, body) in sample.messages {
        let sender_id = if speaker == Demo { demo_id } else { partner_id };
        let message = NewMessage {
            conversation_id,
            sender_id,
            client_id: Uuid::new_v4(),
            body: body.to_owned(),
        };
        let sent_at = now - TimeDelta::minutes(age_in_minutes);
        chat::store_messages(&mut connection, &[message], sent_at)
            .await?
            .remove(0)?;
    }
    let message_count = sample.messages.len() as i64;
    chat::mark_messages_read(pool, partner_id, conversation_id, message_count).await?;
    chat::mark_messages_read(
        pool,
        demo_id,
        conversation_id,
        message_count - sample.unread_count,
    )
    .await?;
    Ok(())
}
