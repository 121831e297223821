//! The reason that a suspended user reads.

use crate::{auth::Language, reports::ReportReason};

pub fn get_suspension_message(reason: ReportReason, language: Language) -> &'static str {
    let (japanese, english) = match reason {
        ReportReason::Minor => (
            "18歳未満の方の利用、または18歳未満の方に関わる違反の疑いがあるため",
            "Suspected use by, or a violation involving, someone under 18",
        ),
        ReportReason::Threat => (
            "脅迫や暴力的な言動が確認されたため",
            "Threats or violent behaviour",
        ),
        ReportReason::Sexual => (
            "性的な内容の投稿や送信が確認されたため",
            "Posting or sending sexual content",
        ),
        ReportReason::Harassment => (
            "ほかの利用者への嫌がらせが確認されたため",
            "Harassment of other users",
        ),
        ReportReason::Impersonation => ("なりすましが確認されたため", "Impersonating someone else"),
        ReportReason::TicketResale => ("チケットの転売が確認されたため", "Reselling tickets"),
        ReportReason::Spam => ("スパムや勧誘が確認されたため", "Spam or solicitation"),
        ReportReason::Other => (
            "利用規約への違反が確認されたため",
            "A violation of the terms of use",
        ),
    };
    match language {
        Language::Ja => japanese,
        Language::En => english,
    }
}
