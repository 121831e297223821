//! 132 profiles across the twelve clubs, with portraits and a spread of last-login times.

use chrono::TimeDelta;
use rand::{Rng, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use tonaseki::{
    ledger,
    profiles::{self, FanLevel, Gender, ProfileFields},
};

use super::{
    DEMO_EMAIL, SECOND_EMAIL, SeedUser, SeedUsers,
    sample_profiles::{
        CLUB_PREFECTURE_CODES, FAVOURITE_PLAYERS, FEMALE_NICKNAMES, MALE_NICKNAMES, get_bios,
    },
    store_asset, store_scene,
};
use crate::{DevState, test_users::create_test_account};

const DEMO_CLUB_ID: i16 = 2;
/// The demo user's club recurs, so that "same club" lists are full.
const CLUB_ROTATION: [i16; 15] = [2, 3, 7, 2, 4, 1, 8, 5, 9, 2, 6, 10, 11, 12, 1];
/// Everyone has collected the daily like from 14 to 7 days ago.
const DAILY_LIKE_AGES_IN_DAYS: std::ops::RangeInclusive<i64> = 7..=14;

struct Person {
    nickname: &'static str,
    gender: Gender,
    portrait_path: String,
}

pub async fn seed_people(dev: &DevState) -> anyhow::Result<SeedUsers> {
    let mut rng = StdRng::seed_from_u64(12);
    let mut people = list_people();
    let demo_person = people.remove(8);
    let demo_fields = ProfileFields {
        favourite_player: FAVOURITE_PLAYERS[0].to_owned(),
        ..build_profile(&demo_person, DEMO_CLUB_ID, 0, &mut rng)
    };
    let demo = create_person(dev, DEMO_EMAIL, &demo_person, demo_fields, 0).await?;

    let mut fans = Vec::new();
    for (index, person) in people.iter().enumerate() {
        let email = if index == 0 {
            SECOND_EMAIL.to_owned()
        } else {
            format!("fan{index}@tonaseki.example")
        };
        let fields = build_profile(
            person,
            CLUB_ROTATION[index % CLUB_ROTATION.len()],
            index,
            &mut rng,
        );
        fans.push(create_person(dev, &email, person, fields, index).await?);
    }
    Ok(SeedUsers { demo, fans })
}

/// Women and men alternate until the shorter list ends.
fn list_people() -> Vec<Person> {
    let groups = [
        (FEMALE_NICKNAMES, Gender::Female, "female"),
        (MALE_NICKNAMES, Gender::Male, "male"),
    ];
    let mut people = Vec::new();
    for (nicknames, gender, file_prefix) in groups {
        people.extend(
            nicknames
                .split_whitespace()
                .enumerate()
                .map(|(index, nickname)| {
                    let gender = match index {
                        30 => Gender::Other,
                        20 | 40 => Gender::NotStated,
                        _ => gender,
                    };
                    (
                        index,
                        Person {
                            nickname,
                            gender,
                            portrait_path: format!("portraits/{file_prefix}-{index:02}.jpg"),
                        },
                    )
                }),
        );
    }
    people.sort_by_key(|(index, _)| *index);
    people.into_iter().map(|(_, person)| person).collect()
}

fn build_profile(person: &Person, club_id: i16, index: usize, rng: &mut StdRng) -> ProfileFields {
    let fan_level = [
        FanLevel::Beginner,
        FanLevel::Devoted,
        FanLevel::Regular,
        FanLevel::Regular,
        FanLevel::Beginner,
        FanLevel::Devoted,
        FanLevel::Regular,
    ][index % 7];
    let local_prefecture_code = CLUB_PREFECTURE_CODES[club_id as usize - 1][rng.random_range(0..3)];
    ProfileFields {
        nickname: person.nickname.to_owned(),
        gender: person.gender,
        prefecture_code: if rng.random_bool(0.8) {
            local_prefecture_code
        } else {
            rng.random_range(1..=47)
        },
        birth_year: rng.random_range(1985..=2005) - if rng.random_bool(0.15) { 15 } else { 0 },
        club_id,
        favourite_player: FAVOURITE_PLAYERS[index % 11 % FAVOURITE_PLAYERS.len()].to_owned(),
        fan_level,
        bio: get_bios(fan_level)
            .choose(rng)
            .copied()
            .unwrap_or_default()
            .to_owned(),
        photo_ids: Vec::new(),
    }
}

async fn create_person(
    dev: &DevState,
    email: &str,
    person: &Person,
    mut fields: ProfileFields,
    index: usize,
) -> anyhow::Result<SeedUser> {
    let user_id = create_test_account(&dev.app, email).await?;
    let user = SeedUser {
        user_id,
        club_id: fields.club_id,
        gender: fields.gender,
    };
    let has_photos = index % 17 != 16;
    if has_photos {
        fields
            .photo_ids
            .push(store_asset(dev, user_id, &person.portrait_path, (512, 512)).await?);
    }
    if has_photos && index.is_multiple_of(3) {
        for scene_index in [index % 5, 5] {
            fields
                .photo_ids
                .push(store_scene(dev, user_id, scene_index).await?);
        }
    }
    profiles::save_profile(&dev.app, user_id, fields).await?;

    let now = dev.app.now();
    let mut transaction = dev.app.pool.begin().await?;
    for age_in_days in DAILY_LIKE_AGES_IN_DAYS.rev() {
        let granted_at =
            now - TimeDelta::days(age_in_days) - TimeDelta::minutes(age_in_days * 7 % 50);
        ledger::grant_daily_like(&mut transaction, user_id, granted_at).await?;
    }
    // Quadratic ages fill every last-seen band, from minutes to 12 days.
    let idle_time = TimeDelta::minutes((index * index + 3 * index) as i64);
    profiles::record_login(&mut transaction, user_id, now - idle_time).await?;
    transaction.commit().await?;
    Ok(user)
}
