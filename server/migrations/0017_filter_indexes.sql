-- Each index is in activity order and ends with the filter columns, so that a scan rejects a
-- profile without reading its row. One cached plan then suits both common and rare filter values.
DROP INDEX profiles_activity_idx, profiles_club_idx, profiles_player_idx, profiles_search_idx;
CREATE INDEX profiles_activity_idx
    ON profiles (last_login_at, user_id, gender, fan_level, club_id) WHERE is_active;
-- Gender has the rarest values, so it narrows the scan here instead of filtering it.
CREATE INDEX profiles_prefecture_idx
    ON profiles (prefecture_code, gender, last_login_at, user_id, fan_level, club_id) WHERE is_active;
CREATE INDEX profiles_player_idx
    ON profiles (favourite_player_key, last_login_at, user_id, gender, fan_level, club_id)
    WHERE is_active AND favourite_player_key IS NOT NULL;

-- The other visible users after a cursor in activity order. A NULL gender or fan level matches
-- all; club_ids is ascending and not empty.
-- The filters are ranges, because an ordered scan cannot test = ANY inside the index. Their bounds
-- are subqueries, because the planner would otherwise plan each request for its values.
DROP FUNCTION discoverable_profiles;
CREATE FUNCTION discoverable_profiles(
    viewer_id uuid, cursor_time timestamptz, cursor_id uuid,
    earliest_login timestamptz, required_gender gender, required_fan_level fan_level, club_ids smallint[]
) RETURNS SETOF profiles
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_profiles(viewer_id)
    WHERE user_id <> viewer_id
        AND (last_login_at, user_id) < (cursor_time, cursor_id)
        AND last_login_at >= (SELECT earliest_login)
        AND gender BETWEEN (SELECT coalesce(required_gender, 'female'))
            AND (SELECT coalesce(required_gender, 'not_stated'))
        AND fan_level BETWEEN (SELECT coalesce(required_fan_level, 'beginner'))
            AND (SELECT coalesce(required_fan_level, 'devoted'))
        AND club_id BETWEEN (SELECT club_ids[1]) AND (SELECT club_ids[cardinality(club_ids)])
        AND club_id = ANY ((SELECT club_ids)::smallint[])
$$;
