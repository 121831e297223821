CREATE TYPE plan_visibility AS ENUM ('everyone', 'friends', 'private');

-- A plan on a fixture holds a copy of the fixture's date, venue and venue_key, so one index finds
-- the plans on a fixture together with the plans on its typed venue.
CREATE TABLE attendance_plans (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    date date NOT NULL,
    fixture_id text REFERENCES fixtures ON DELETE SET NULL,
    venue text NOT NULL,
    venue_key text NOT NULL,
    seat_area text,
    visibility plan_visibility NOT NULL,
    created_at timestamptz NOT NULL,
    CONSTRAINT attendance_plans_one_per_date UNIQUE (user_id, date)
);

CREATE INDEX attendance_plans_game_idx ON attendance_plans (date, venue_key, created_at, id);
CREATE INDEX attendance_plans_fixture_id_idx ON attendance_plans (fixture_id)
    WHERE fixture_id IS NOT NULL;

-- A scalar SQL function with a subquery is not inlined, and each calling statement would plan it
-- again. PL/pgSQL caches the plan.
CREATE FUNCTION are_friends(first_user_id uuid, second_user_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN EXISTS (
        SELECT FROM friendships
        WHERE user_a = least(first_user_id, second_user_id)
            AND user_b = greatest(first_user_id, second_user_id)
    );
END $$;

-- The plans from the JST date today onward whose visibility admits the viewer.
-- Join it to visible_profiles, which applies blocks and suspensions.
CREATE FUNCTION visible_plans(viewer_id uuid, today date) RETURNS SETOF attendance_plans
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM attendance_plans
    WHERE date >= today AND (
        visibility = 'everyone'
        OR user_id = viewer_id
        OR (visibility = 'friends' AND are_friends(user_id, viewer_id))
    )
$$;

-- Other users' visible plans for one game. Plans match on the fixture, or on the date and the venue
-- when either side has no fixture.
CREATE FUNCTION matching_plans(
    viewer_id uuid, today date, game_date date, game_venue_key text, game_fixture_id text
) RETURNS SETOF attendance_plans
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_plans(viewer_id, today)
    WHERE user_id <> viewer_id
        AND date = game_date
        AND venue_key = game_venue_key
        AND (fixture_id = game_fixture_id) IS NOT FALSE
$$;
