//! Plans and recruitments on the sample season.

mod sample_season;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use tonaseki::{
    fixtures::Fixture,
    infrastructure::clock::to_jst_date,
    profiles::Gender,
    recruitments::{self, RecruitmentCondition, RecruitmentRequest},
    schedule::{self, PlanRequest, PlanVisibility},
};
use uuid::Uuid;

use super::{SeedUser, SeedUsers};
use crate::DevState;

const SEAT_AREAS: [&str; 4] = ["ライト外野", "一塁側 内野", "三塁側 内野", "レフト外野"];
/// Indexes into a club's upcoming games.
const DEMO_GAME_INDEXES: [usize; 3] = [1, 4, 9];
const RECRUITMENT_COUNT: usize = 26;

struct SamplePost {
    capacity: i16,
    conditions: &'static [RecruitmentCondition],
    note: &'static str,
}

const SAMPLE_POSTS: [SamplePost; 8] = {
    use RecruitmentCondition::*;
    [
        SamplePost {
            capacity: 3,
            conditions: &[WomenOnly, BeginnersWelcome],
            note: "外野でいっしょに歌いませんか？応援歌がわからなくても大丈夫です。",
        },
        SamplePost {
            capacity: 1,
            conditions: &[LateArrivalAllowed],
            note: "仕事帰りに内野でゆっくり観たいです。",
        },
        SamplePost {
            capacity: 4,
            conditions: &[BeginnersWelcome],
            note: "球場グルメもまわりましょう。開門の時間に行く予定です。",
        },
        SamplePost {
            capacity: 2,
            conditions: &[],
            note: "いつもひとり観戦なので、たまには誰かと感想を言いながら観たいです。",
        },
        SamplePost {
            capacity: 2,
            conditions: &[WomenOnly],
            note: "写真を撮るのが好きです。推しの話をしながら観ましょう！",
        },
        SamplePost {
            capacity: 5,
            conditions: &[BeginnersWelcome, LateArrivalAllowed],
            note: "にぎやかに応援したいです。チケットは各自でお願いします。",
        },
        SamplePost {
            capacity: 2,
            conditions: &[],
            note: "配球の話をしながらじっくり観たい方、いませんか。",
        },
        SamplePost {
            capacity: 3,
            conditions: &[BeginnersWelcome],
            note: "今年から観はじめました。初心者どうし、気楽に行きましょう。",
        },
    ]
};

struct GameSeeder<'a> {
    dev: &'a DevState,
    season: Vec<Fixture>,
    today: NaiveDate,
}

pub async fn seed_games(dev: &DevState, users: &SeedUsers) -> anyhow::Result<()> {
    let today = to_jst_date(dev.app.now());
    let seeder = GameSeeder {
        dev,
        season: sample_season::seed_season(dev, today).await?,
        today,
    };
    seeder.seed_demo_plans(&users.demo).await?;
    seeder.seed_fan_plans(&users.fans).await?;
    seeder.seed_recruitments(users).await
}

impl GameSeeder<'_> {
    fn list_club_games(&self, club_id: i16) -> impl DoubleEndedIterator<Item = &Fixture> {
        self.season
            .iter()
            .filter(move |game| [game.home_club_id, game.away_club_id].contains(&club_id))
    }

    fn get_upcoming_game(&self, club_id: i16, index: usize) -> &Fixture {
        let mut games = self
            .list_club_games(club_id)
            .filter(|game| game.date > self.today);
        games
            .nth(index)
            .expect("index must be within the sample season")
    }

    async fn seed_demo_plans(&self, demo: &SeedUser) -> anyhow::Result<()> {
        let now = self.dev.app.now();
        for (game_index, seat_area) in DEMO_GAME_INDEXES.into_iter().zip(SEAT_AREAS) {
            self.add_plan(
                demo,
                self.get_upcoming_game(demo.club_id, game_index),
                seat_area,
                now,
            )
            .await?;
        }
        let past_games = self
            .list_club_games(demo.club_id)
            .rev()
            .filter(|game| game.date < self.today);
        for game in past_games.skip(1).step_by(9).take(3) {
            self.add_plan(demo, game, SEAT_AREAS[0], now - TimeDelta::days(60))
                .await?;
        }
        Ok(())
    }

    /// Each fan goes to one of the dates that the demo user also chose, and to one other.
    async fn seed_fan_plans(&self, fans: &[SeedUser]) -> anyhow::Result<()> {
        for (index, fan) in fans.iter().enumerate().filter(|(index, _)| index % 7 != 6) {
            let created_at = self.dev.app.now() - TimeDelta::minutes(index as i64);
            for game_index in [
                DEMO_GAME_INDEXES[[0, 1, 0, 2][index % 4]],
                [0, 2, 3, 5, 6, 7, 11][index % 7],
            ] {
                let game = self.get_upcoming_game(fan.club_id, game_index);
                self.add_plan(fan, game, SEAT_AREAS[index % SEAT_AREAS.len()], created_at)
                    .await?;
            }
        }
        Ok(())
    }

    async fn add_plan(
        &self,
        user: &SeedUser,
        game: &Fixture,
        seat_area: &str,
        now: DateTime<Utc>,
    ) -> anyhow::Result<()> {
        let request = PlanRequest {
            date: game.date,
            fixture_id: Some(game.id.clone()),
            venue: None,
            seat_area: Some(seat_area.to_owned()),
            visibility: Some(PlanVisibility::Everyone),
        };
        schedule::create_plan(&self.dev.app.pool, user.user_id, request, now).await?;
        Ok(())
    }

    /// The demo user owns one recruitment, is accepted to a second and waits on a third.
    async fn seed_recruitments(&self, users: &SeedUsers) -> anyhow::Result<()> {
        let SeedUsers { demo, fans } = users;
        let (owners, applicants) = fans[15..].split_at(RECRUITMENT_COUNT);
        for (index, (owner, companion)) in owners.iter().zip(applicants).enumerate() {
            let post = &SAMPLE_POSTS[index % SAMPLE_POSTS.len()];
            let recruitment_id = self.add_recruitment(owner, post, index * 5 % 12).await?;
            if post.capacity > 2 && companion.gender == Gender::Female {
                self.add_companion(owner, companion, recruitment_id).await?;
            }
        }

        let mut club_fans = applicants.iter().filter(|fan| fan.club_id == demo.club_id);
        let mut take_club_fan = || {
            club_fans
                .next()
                .expect("the demo user's club must have enough fans")
        };
        let (pool, now) = (&self.dev.app.pool, self.dev.app.now());
        let own_id = self
            .add_recruitment(demo, &SAMPLE_POSTS[7], DEMO_GAME_INDEXES[1])
            .await?;
        self.add_companion(demo, take_club_fan(), own_id).await?;
        for applicant in [take_club_fan(), take_club_fan()] {
            recruitments::create_application(pool, applicant.user_id, own_id, now).await?;
        }
        let host = take_club_fan();
        let joined_id = self
            .add_recruitment(host, &SAMPLE_POSTS[2], DEMO_GAME_INDEXES[0])
            .await?;
        self.add_companion(host, demo, joined_id).await?;
        let pending_id = self
            .add_recruitment(take_club_fan(), &SAMPLE_POSTS[3], DEMO_GAME_INDEXES[2])
            .await?;
        recruitments::create_application(pool, demo.user_id, pending_id, now).await?;
        Ok(())
    }

    async fn add_recruitment(
        &self,
        owner: &SeedUser,
        post: &SamplePost,
        game_index: usize,
    ) -> anyhow::Result<Uuid> {
        let game = self.get_upcoming_game(owner.club_id, game_index);
        let mut conditions = post.conditions.to_vec();
        conditions.retain(|condition| {
            *condition != RecruitmentCondition::WomenOnly || owner.gender == Gender::Female
        });
        if conditions.len() < 2 {
            let is_home_game = game.home_club_id == owner.club_id;
            conditions.push(if is_home_game {
                RecruitmentCondition::HomeSide
            } else {
                RecruitmentCondition::VisitorSide
            });
        }
        let request = RecruitmentRequest {
            date: game.date,
            fixture_id: Some(game.id.clone()),
            venue: None,
            capacity: post.capacity,
            conditions,
            note: post.note.to_owned(),
            meeting_note: Some(
                "試合開始の1時間前に、正面ゲートの前で。タオルを首にかけて待っています。"
                    .to_owned(),
            ),
            client_id: None,
        };
        let recruitment = recruitments::create_recruitment(
            &self.dev.app.pool,
            owner.user_id,
            request,
            self.dev.app.now(),
        )
        .await?;
        Ok(recruitment.id)
    }

    async fn add_companion(
        &self,
        owner: &SeedUser,
        applicant: &SeedUser,
        recruitment_id: Uuid,
    ) -> anyhow::Result<()> {
        let (pool, accepted_at) = (
            &self.dev.app.pool,
            self.dev.app.now() - TimeDelta::hours(20),
        );
        let application =
            recruitments::create_application(pool, applicant.user_id, recruitment_id, accepted_at)
                .await?;
        recruitments::accept_application(pool, owner.user_id, application.id, accepted_at).await?;
        Ok(())
    }
}
