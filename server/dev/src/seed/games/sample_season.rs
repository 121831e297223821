//! A fictional season around today: three-game series from Tuesday and from Friday.

use chrono::{Datelike, Days, NaiveDate, Weekday};
use tonaseki::fixtures::{self, Fixture, FixtureStatus, ImportOptions};

use crate::DevState;

const PAST_DAYS: Days = Days::new(42);
const FUTURE_DAYS: Days = Days::new(70);
/// The first club id of each league.
const LEAGUE_OFFSETS: [i16; 2] = [1, 7];
/// A round robin of one league's six clubs.
const ROUNDS: [[(i16, i16); 3]; 5] = [
    [(1, 0), (2, 3), (5, 4)],
    [(2, 1), (0, 5), (3, 4)],
    [(1, 3), (4, 0), (5, 2)],
    [(4, 1), (0, 2), (3, 5)],
    [(1, 5), (3, 0), (2, 4)],
];

/// Imports the season and returns its scheduled fixtures, by date.
pub async fn seed_season(dev: &DevState, today: NaiveDate) -> anyhow::Result<Vec<Fixture>> {
    let (first_date, last_date) = (today - PAST_DAYS, today + FUTURE_DAYS);
    let mut transaction = dev.app.pool.begin().await?;
    let bundled_fixtures = fixtures::list_fixtures(&mut transaction, first_date, last_date).await?;
    let mut file = "date,start_time,home,away,status\n".to_owned();
    let mut series_index = 0;
    for date in first_date.iter_days().take_while(|date| *date <= last_date) {
        series_index += usize::from(matches!(date.weekday(), Weekday::Tue | Weekday::Fri));
        if date.weekday() != Weekday::Mon
            && bundled_fixtures.iter().all(|fixture| fixture.date != date)
        {
            file.extend(build_rows(date, series_index));
        }
    }
    let schedule = fixtures::parse_schedule(file.as_bytes(), None)?;
    let report = fixtures::import_schedule(
        &mut transaction,
        &schedule,
        ImportOptions::default(),
        dev.app.now(),
    )
    .await?;
    transaction.commit().await?;
    Ok(report
        .fixtures
        .into_iter()
        .filter(|fixture| fixture.status == FixtureStatus::Scheduled)
        .collect())
}

fn build_rows(date: NaiveDate, series_index: usize) -> Vec<String> {
    let start_time = match date.weekday() {
        Weekday::Sat => "14:00",
        Weekday::Sun => "13:00",
        _ => "18:00",
    };
    let is_return_leg = series_index / ROUNDS.len() % 2 == 1;
    let mut rows = Vec::new();
    for offset in LEAGUE_OFFSETS {
        for (first, second) in ROUNDS[series_index % ROUNDS.len()] {
            let (home, away) = if is_return_leg {
                (second, first)
            } else {
                (first, second)
            };
            let [home, away] = [home, away]
                .map(|index| &fixtures::list_clubs()[(offset + index - 1) as usize].code);
            let status = if home == "M" && date.day().is_multiple_of(5) {
                "postponed"
            } else {
                ""
            };
            rows.push(format!("{date},{start_time},{home},{away},{status}\n"));
        }
    }
    rows
}
