//! The console's Japanese wording for values.

use axum::http::StatusCode;
use chrono::{DateTime, Datelike, NaiveDate, Utc};

use super::{audit_log::Action, page::Outcome};
use crate::{
    auth::UserStatus,
    fixtures::{Fixture, FixtureChange, FixtureStatus, find_club},
    infrastructure::clock::JST,
    reports::{ReportReason, ReportState, ReportTargetType},
};

pub trait Label {
    fn format_label(&self) -> String;
}

/// The CSS class that colours a value's tag.
pub trait Tone {
    fn get_tone(&self) -> &'static str;
}

impl Label for DateTime<Utc> {
    fn format_label(&self) -> String {
        self.with_timezone(&JST)
            .format("%Y/%m/%d %H:%M")
            .to_string()
    }
}

impl Label for NaiveDate {
    fn format_label(&self) -> String {
        const WEEKDAYS: [char; 7] = ['月', '火', '水', '木', '金', '土', '日'];
        let weekday = WEEKDAYS[self.weekday().num_days_from_monday() as usize];
        format!("{}（{weekday}）", self.format("%Y/%m/%d"))
    }
}

impl Label for ReportReason {
    fn format_label(&self) -> String {
        match self {
            Self::Minor => "18歳未満の疑い",
            Self::Threat => "脅迫・暴力",
            Self::Sexual => "性的な内容",
            Self::Harassment => "嫌がらせ",
            Self::Impersonation => "なりすまし",
            Self::TicketResale => "チケットの転売",
            Self::Spam => "スパム・勧誘",
            Self::Other => "その他",
        }
        .into()
    }
}

impl Tone for ReportReason {
    fn get_tone(&self) -> &'static str {
        match self {
            Self::Minor | Self::Threat | Self::Sexual => "danger",
            Self::Harassment | Self::Impersonation | Self::TicketResale => "warning",
            Self::Spam | Self::Other => "secondary",
        }
    }
}

impl Label for ReportTargetType {
    fn format_label(&self) -> String {
        match self {
            Self::User => "ユーザー",
            Self::Post => "投稿",
            Self::Comment => "コメント",
            Self::Message => "メッセージ",
            Self::Recruitment => "募集",
        }
        .into()
    }
}

impl Label for ReportState {
    fn format_label(&self) -> String {
        match self {
            Self::Open => "未対応",
            Self::Actioned => "対応済み",
            Self::Dismissed => "却下",
        }
        .into()
    }
}

impl Label for UserStatus {
    fn format_label(&self) -> String {
        match self {
            Self::Active => "利用中",
            Self::Suspended => "利用停止中",
            Self::Deleted => "退会済み",
        }
        .into()
    }
}

impl Tone for UserStatus {
    fn get_tone(&self) -> &'static str {
        match self {
            Self::Active => "accent",
            Self::Suspended => "danger",
            Self::Deleted => "neutral",
        }
    }
}

impl Label for Fixture {
    fn format_label(&self) -> String {
        let start_time = if self.start_time.is_some() {
            self.format_start_time()
        } else {
            "時刻未定".into()
        };
        let status = if self.status == FixtureStatus::Postponed {
            "・中止"
        } else {
            ""
        };
        format!("{start_time}・{}{status}", self.venue.name)
    }
}

impl Label for FixtureChange {
    fn format_label(&self) -> String {
        let values: Vec<String> = self
            .before
            .iter()
            .chain(&self.after)
            .map(Label::format_label)
            .collect();
        let Some(fixture) = self.after.as_ref().or(self.before.as_ref()) else {
            return String::new();
        };
        format!(
            "{}{}：{}",
            fixture.date.format_label(),
            format_matchup(fixture),
            values.join(" → ")
        )
    }
}

impl Label for Action {
    fn format_label(&self) -> String {
        match self {
            Self::HideContent { target } => {
                format!("{}を非表示", target.target_type.format_label())
            }
            Self::HideProfile { .. } => "自己紹介と写真を非表示".into(),
            Self::SuspendUser { reason, .. } => format!("利用停止（{}）", reason.format_label()),
            Self::ReinstateUser { .. } => "利用停止を解除".into(),
            Self::ScheduleDeletion { .. } => "アカウントの削除を予約".into(),
            Self::DismissReports { target } => {
                format!("{}への通報を却下", target.target_type.format_label())
            }
            Self::CloseReports { target } => format!(
                "{}への通報を対応済みに変更",
                target.target_type.format_label()
            ),
            Self::EditFixture { changes } => {
                format!(
                    "試合を変更 {}",
                    changes.iter().map(Label::format_label).collect::<String>()
                )
            }
            Self::ImportSchedule { file_name, changes } => {
                format!("日程を取り込み {file_name}（{}件）", changes.len())
            }
        }
    }
}

impl Label for Outcome {
    fn format_label(&self) -> String {
        match self {
            Self::Hidden => "非表示にしました。",
            Self::Suspended => "利用停止にしました。本人にはメールでお知らせします。",
            Self::Reinstated => "利用停止を解除しました。",
            Self::DeletionScheduled => "72時間後にアカウントを削除します。それまでは取り消せます。",
            Self::Dismissed => "通報を却下しました。",
            Self::Closed => "すでに措置済みのため、通報を対応済みにしました。",
            Self::Undone => "操作を取り消しました。",
            Self::FixtureSaved => "試合を更新しました。",
            Self::Imported => "日程を取り込みました。",
            Self::Unchanged => "変更はありませんでした。",
            Self::AlreadyHandled => "すでに処理されていたため、何も変更していません。",
            Self::Superseded => "この操作のあとに状態が変わったため、取り消せません。新しい操作から順に取り消してください。",
            Self::InvalidStartTime => "開始時刻を読み取れませんでした。18:00 のように入力してください。",
            Self::PreviewOutdated => "プレビューのあとに日程が変更されました。最新の内容を確認して、もう一度取り込んでください。",
        }
        .into()
    }
}

impl Label for StatusCode {
    fn format_label(&self) -> String {
        match *self {
            Self::UNAUTHORIZED => "メールアドレスまたはパスワードが違います。",
            Self::TOO_MANY_REQUESTS => {
                "失敗が続いたため、ログインを一時的に止めています。15分後にもう一度お試しください。"
            }
            Self::NOT_FOUND => "ページが見つかりません。",
            Self::PAYLOAD_TOO_LARGE => "送信したデータが大きすぎます。ファイルは 2 MB までです。",
            status if status.is_client_error() => {
                "送信した内容を読み取れませんでした。前のページからやり直してください。"
            }
            _ => "サーバーで問題が起きました。しばらくしてからもう一度お試しください。",
        }
        .into()
    }
}

pub fn get_club_name(club_id: i16) -> &'static str {
    find_club(club_id).map_or("", |club| &club.short_name)
}

pub fn format_matchup(fixture: &Fixture) -> String {
    format!(
        "{} 対 {}",
        get_club_name(fixture.home_club_id),
        get_club_name(fixture.away_club_id)
    )
}
