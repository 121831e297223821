-- PAGE_QUERY_LIMIT as a constant. With a parameter in LIMIT, PostgreSQL overestimates a
-- generic plan's cost and can plan every request anew, which takes longer than executing it.
CREATE FUNCTION get_page_query_limit() RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT 21::bigint
$$;

-- The games, from the JST date today onward and not postponed, that the viewer attends and knows
-- the other user to attend.
CREATE FUNCTION shared_games(viewer_id uuid, other_user_id uuid, today date)
RETURNS TABLE (date date, game game)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT theirs.date, build_game(theirs.date, theirs.venue, fixtures)
    FROM visible_plans(viewer_id, today) theirs
    JOIN attendance_plans own USING (date, venue_key)
    LEFT JOIN fixtures ON fixtures.id = coalesce(own.fixture_id, theirs.fixture_id)
    WHERE theirs.user_id = other_user_id AND own.user_id = viewer_id
        AND (own.fixture_id = theirs.fixture_id) IS NOT FALSE
        AND fixtures.status IS DISTINCT FROM 'postponed'
$$;

-- One row: a visible profile's summary and what it has in common with the viewer.
CREATE FUNCTION describe_profile(viewer_id uuid, profile profiles, now timestamptz)
RETURNS TABLE (summary user_summary, has_same_favourite_player boolean, shared_game game)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT
        build_user_summary(profile, now),
        profile.user_id <> viewer_id AND (
            profile.favourite_player_key = (SELECT favourite_player_key FROM profiles WHERE user_id = viewer_id)
        ) IS TRUE,
        -- EXISTS runs once per statement, and spares a viewer without plans the lookup per profile.
        CASE WHEN profile.user_id <> viewer_id
            AND EXISTS (SELECT FROM attendance_plans WHERE user_id = viewer_id AND date >= today)
        THEN (SELECT game FROM shared_games(viewer_id, profile.user_id, today) ORDER BY date LIMIT 1) END
    FROM (SELECT (now AT TIME ZONE INTERVAL '+09:00')::date AS today) clock
$$;
