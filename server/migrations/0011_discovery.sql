CREATE INDEX profiles_activity_idx ON profiles (last_login_at, user_id) WHERE is_active;
CREATE INDEX profiles_club_idx ON profiles (club_id, last_login_at, user_id) WHERE is_active;
CREATE INDEX profiles_player_idx ON profiles (favourite_player_key, last_login_at, user_id)
    WHERE is_active AND favourite_player_key IS NOT NULL;
-- Serves the detailed searches that match too few profiles for a scan in activity order.
CREATE INDEX profiles_search_idx
    ON profiles (prefecture_code, club_id, gender, fan_level, last_login_at) WHERE is_active;

-- The other visible users after a cursor in activity order, of the given genders and fan levels.
CREATE FUNCTION discoverable_profiles(
    viewer_id uuid, cursor_time timestamptz, cursor_id uuid, genders gender[], fan_levels fan_level[]
) RETURNS SETOF profiles
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_profiles(viewer_id)
    WHERE user_id <> viewer_id
        AND (last_login_at, user_id) < (cursor_time, cursor_id)
        AND gender = ANY (genders)
        AND fan_level = ANY (fan_levels)
$$;
