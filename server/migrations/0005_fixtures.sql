CREATE TYPE fixture_status AS ENUM ('scheduled', 'postponed');

-- In fixtures, attendance_plans and recruitments, venue_key is equal for all spellings of a venue.
CREATE TABLE fixtures (
    id text PRIMARY KEY,
    date date NOT NULL,
    start_time time,
    home_club_id smallint NOT NULL CHECK (home_club_id BETWEEN 1 AND 12),
    away_club_id smallint NOT NULL CHECK (away_club_id BETWEEN 1 AND 12),
    venue text NOT NULL,
    venue_key text NOT NULL,
    status fixture_status NOT NULL DEFAULT 'scheduled',
    CHECK (home_club_id <> away_club_id)
);

CREATE INDEX fixtures_date_idx ON fixtures (date);

CREATE TYPE game AS (
    date date,
    venue text,
    fixture_id text,
    start_time time,
    home_club_id smallint,
    away_club_id smallint,
    status fixture_status
);

-- The game of a plan or a recruitment. fixture is NULL for a typed venue.
CREATE FUNCTION build_game(game_date date, venue_name text, fixture fixtures) RETURNS game
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT ROW(
        game_date,
        venue_name,
        fixture.id,
        fixture.start_time,
        fixture.home_club_id,
        fixture.away_club_id,
        fixture.status
    )::game
$$;
