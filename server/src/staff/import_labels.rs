//! The console's Japanese wording for the problems of a schedule file.

use super::labels::Label;
use crate::fixtures::{MAX_LISTED_PROBLEM_COUNT, Problem, RowProblem, ScheduleFileError};

/// Returns one line for each problem.
pub fn list_error_lines(error: &ScheduleFileError) -> Vec<String> {
    let line = match error {
        ScheduleFileError::InvalidRows(problems) => return list_problem_lines(problems),
        ScheduleFileError::TooLarge { max_byte_count, .. } => format!(
            "ファイルが大きすぎます。{} MB 以下にしてください。",
            max_byte_count / (1024 * 1024)
        ),
        ScheduleFileError::Encoding(name) => format!(
            "{name} の文字として読めない箇所があります。「CSV UTF-8」か xlsx で保存し直してください。"
        ),
        ScheduleFileError::Csv(cause) => format!("CSV として読み取れません（{cause}）。"),
        ScheduleFileError::Workbook(cause) => format!("xlsx として読み取れません（{cause}）。"),
        ScheduleFileError::MissingHeader => {
            "見出しの行がありません。「日付・ホーム・ビジター」か「日付・対戦カード」の列が必要です。".into()
        }
        ScheduleFileError::NoGames => "見出しの下に試合がありません。".into(),
    };
    vec![line]
}

fn list_problem_lines(problems: &[RowProblem]) -> Vec<String> {
    let mut lines: Vec<String> = problems
        .iter()
        .take(MAX_LISTED_PROBLEM_COUNT)
        .map(Label::format_label)
        .collect();
    if problems.len() > lines.len() {
        lines.push(format!("ほか{}件", problems.len() - lines.len()));
    }
    lines
}

impl Label for RowProblem {
    fn format_label(&self) -> String {
        let sheet = self
            .sheet_name
            .as_ref()
            .map(|name| format!("シート「{name}」"));
        let column = self.column.as_ref().map(|column| format!("・列{column}"));
        format!(
            "{}{}行目{}：{}",
            sheet.unwrap_or_default(),
            self.row_number,
            column.unwrap_or_default(),
            self.problem.format_label()
        )
    }
}

impl Label for Problem {
    fn format_label(&self) -> String {
        match self {
            Self::DuplicateColumn => {
                "同じ意味の列が左にあります。片方を削除するか、見出しを変えてください。".into()
            }
            Self::IgnoredColumn => "この列は取り込みません。".into(),
            Self::UnclosedQuote => "引用符（\"）が閉じられていません。".into(),
            Self::NoGame => "試合の記載がないため、この行は取り込みません。".into(),
            Self::NotClubGame => {
                "予備日か、球団どうしの試合ではないため、この行は取り込みません。".into()
            }
            Self::RepeatedRow { row_number } => {
                format!("{row_number}行目と同じ内容のため、この行は取り込みません。")
            }
            Self::MissingDate => "日付がありません。".into(),
            Self::MissingYear(text) => {
                format!("「{text}」に年がありません。シーズンを入力してください。")
            }
            Self::InvalidDate(text) => format!(
                "「{text}」は日付として読めません。2027/4/1 や 4/1 のように書いてください。"
            ),
            Self::WrongWeekday { text, date } => format!(
                "「{text}」の曜日が{}と合いません。日付とシーズンを確認してください。",
                date.format_label()
            ),
            Self::OutsideSeason { date, season } => format!(
                "{}は{season}年シーズンの日付ではありません。",
                date.format_label()
            ),
            Self::InvalidStartTime(text) => {
                format!("「{text}」は開始時刻として読めません。18:00 のように書いてください。")
            }
            Self::EarlyStartTime {
                text,
                earliest_hour,
            } => format!("「{text}」は{earliest_hour}時より前です。24時間表記で書いてください。"),
            Self::InvalidClub(text) => {
                format!("「{text}」は球団名として読めません。「巨人」のように書いてください。")
            }
            Self::InvalidMatchup(text) => format!(
                "「{text}」は対戦カードとして読めません。「巨人 - 阪神」のように書いてください。"
            ),
            Self::SameClub { club_name } => format!("ホームとビジターがどちらも{club_name}です。"),
            Self::SecondGame {
                club_name,
                date,
                row_number,
            } => format!(
                "{club_name}の{}の試合は、すでに{row_number}行目にあります。",
                date.format_label()
            ),
            Self::InvalidStatus(text) => format!(
                "「{text}」は状態として読めません。「予定」「中止」「予備日」のいずれかにしてください。"
            ),
            Self::AmbiguousRemark(text) => format!(
                "「{text}」では開催するかどうか判断できません。「中止」か「予備日」だけを書くか、備考を削除してください。"
            ),
            Self::ConflictingStatuses => "異なる状態が2つ書かれています。".into(),
            Self::InvalidVenue {
                excerpt,
                max_length,
            } => format!(
                "「{excerpt}」は球場名として読めません。{max_length}文字以内の1行で書いてください。"
            ),
            Self::UnlistedVenue(text) => {
                format!("「{text}」は球場の一覧にないため、この表記のまま取り込みます。")
            }
        }
    }
}
