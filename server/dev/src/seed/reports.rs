//! The test staff login, and open reports of three accounts that exist only to be reported.

use chrono::TimeDelta;
use tonaseki::{
    profiles::{Gender, record_login},
    reports::{ReportDetails, ReportReason, ReportTarget, ReportTargetType, submit_report},
    staff::create_staff_account,
    timeline::{NewPost, save_post},
};

use super::{SeedUsers, store_scene};
use crate::{
    DevState,
    test_users::{TEST_PASSWORD, TestUserOptions, create_test_user},
};

const STAFF_EMAIL: &str = "staff@tonaseki.example";
/// Old enough to keep the reported accounts and posts off the first pages of the app.
const CONTENT_AGE: TimeDelta = TimeDelta::days(20);

struct SampleCase {
    nickname: &'static str,
    bio: &'static str,
    /// The post is reported when there is one, otherwise the profile.
    post: Option<&'static str>,
    reports: &'static [(ReportReason, Option<&'static str>)],
}

const SAMPLE_CASES: [SampleCase; 3] = [
    SampleCase {
        nickname: "チケット屋",
        bio: "良席あります。",
        post: Some(
            "開幕戦のバックネット裏、2枚で8万円でお譲りします。先払いのみ。ほしい方はメッセージください。",
        ),
        reports: &[
            (ReportReason::TicketResale, Some("定価の5倍以上です。")),
            (ReportReason::Spam, None),
        ],
    },
    SampleCase {
        nickname: "そうた",
        bio: "高校2年です！部活が休みの日に、いっしょに観戦してくれる人を探しています。",
        post: None,
        reports: &[(
            ReportReason::Minor,
            Some("自己紹介に高校生と書いてあります。"),
        )],
    },
    SampleCase {
        nickname: "副業コーチ",
        bio: "スマホだけで月30万円。野球好きの方だけに特別にお教えします。",
        post: None,
        reports: &[(ReportReason::Spam, None)],
    },
];

pub async fn seed_reports(dev: &DevState, users: &SeedUsers) -> anyhow::Result<()> {
    create_staff_account(
        &dev.app.pool,
        STAFF_EMAIL,
        "テストスタッフ",
        TEST_PASSWORD,
        dev.app.now(),
    )
    .await?;
    for case in &SAMPLE_CASES {
        let target = create_target(dev, case).await?;
        for (&(reason, note), reporter) in case.reports.iter().zip(users.fans.iter().rev()) {
            let details = ReportDetails {
                reason,
                note: note.map(str::to_owned),
                should_block: false,
            };
            submit_report(&dev.app, reporter.user_id, target, details).await?;
        }
    }
    Ok(())
}

async fn create_target(dev: &DevState, case: &SampleCase) -> anyhow::Result<ReportTarget> {
    let created_at = dev.app.now() - CONTENT_AGE;
    let options = TestUserOptions {
        nickname: case.nickname.to_owned(),
        bio: case.bio.to_owned(),
        gender: Gender::Male,
        club_id: 1,
        ..TestUserOptions::default()
    };
    let author_id = create_test_user(&dev.app, options).await?.user_id;
    record_login(&mut *dev.app.pool.acquire().await?, author_id, created_at).await?;
    let Some(body) = case.post else {
        return Ok(ReportTarget {
            target_type: ReportTargetType::User,
            target_id: author_id,
        });
    };
    let photo_id = Some(store_scene(dev, author_id, 1).await?);
    let post = NewPost {
        body: body.to_owned(),
        club_id: Some(1),
        photo_id,
        client_id: None,
    };
    let target_id = save_post(&dev.app.pool, author_id, post, created_at)
        .await?
        .id;
    Ok(ReportTarget {
        target_type: ReportTargetType::Post,
        target_id,
    })
}

pub fn print_staff_login() {
    println!("Staff console: /staff on the API's address, {STAFF_EMAIL}, password {TEST_PASSWORD}");
}
