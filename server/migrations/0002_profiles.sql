CREATE TYPE gender AS ENUM ('female', 'male', 'other', 'not_stated');
CREATE TYPE fan_level AS ENUM ('beginner', 'regular', 'devoted');
CREATE TYPE last_seen AS ENUM ('hour', 'day', 'three_days', 'week', 'earlier');
CREATE TYPE photo_state AS ENUM ('unattached', 'attached', 'hidden', 'deleted');

CREATE TABLE photos (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    state photo_state NOT NULL DEFAULT 'unattached',
    width integer NOT NULL,
    height integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX photos_owner_id_idx ON photos (owner_id);
CREATE INDEX photos_purge_idx ON photos (created_at) WHERE state IN ('unattached', 'deleted');

CREATE TABLE profiles (
    user_id uuid PRIMARY KEY REFERENCES users,
    nickname text NOT NULL,
    gender gender NOT NULL,
    gender_changed_at timestamptz,
    prefecture_code smallint NOT NULL CHECK (prefecture_code BETWEEN 1 AND 47),
    birth_year smallint NOT NULL,
    club_id smallint NOT NULL CHECK (club_id BETWEEN 1 AND 12),
    favourite_player text NOT NULL,
    -- Lookup key of favourite_player; NULL when that is empty.
    favourite_player_key text,
    fan_level fan_level NOT NULL,
    bio text NOT NULL,
    photo_ids uuid[] NOT NULL CHECK (cardinality(photo_ids) <= 4),
    -- Copy of (users.status = 'active'), so that lists can use partial indexes without a join.
    is_active boolean NOT NULL DEFAULT true,
    last_login_at timestamptz NOT NULL
);

CREATE FUNCTION copy_user_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE profiles SET is_active = (NEW.status = 'active') WHERE user_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_user_status AFTER UPDATE OF status ON users
    FOR EACH ROW EXECUTE FUNCTION copy_user_status();

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users,
    blocked_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

-- The users whom the viewer has blocked, or who have blocked the viewer.
-- (SELECT viewer_id) hides the value from the planner. For a viewer with thousands of blocks it
-- would charge the hashing to every row of a nested loop, and scan whole tables instead.
CREATE FUNCTION blocked_users(viewer_id uuid) RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT blocked_id FROM blocks WHERE blocker_id = (SELECT viewer_id)
    UNION ALL
    SELECT blocker_id FROM blocks WHERE blocked_id = (SELECT viewer_id)
$$;

-- The visibility predicate: every read of another user goes through this function.
-- The result includes the viewer. The planner inlines it and hashes the NOT IN subquery once.
CREATE FUNCTION visible_profiles(viewer_id uuid) RETURNS SETOF profiles
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM profiles
    WHERE is_active AND user_id NOT IN (SELECT user_id FROM blocked_users(viewer_id))
$$;

CREATE TYPE user_summary AS (
    user_id uuid,
    nickname text,
    club_id smallint,
    prefecture_code smallint,
    gender gender,
    fan_level fan_level,
    age_decade integer,
    last_seen last_seen,
    thumbnail_url text
);

CREATE FUNCTION build_thumbnail_url(photo_id uuid) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT '/photos/' || photo_id::text || '-thumbnail.jpg'
$$;

-- What other users may see of a profile: the decade and the band, never the year or the time.
CREATE FUNCTION build_user_summary(profile profiles, now timestamptz) RETURNS user_summary
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT ROW(
        profile.user_id,
        profile.nickname,
        profile.club_id,
        profile.prefecture_code,
        profile.gender,
        profile.fan_level,
        (date_part('year', now AT TIME ZONE INTERVAL '+09:00')::integer - profile.birth_year) / 10 * 10,
        CASE
            WHEN now - profile.last_login_at <= INTERVAL '1 hour' THEN 'hour'::last_seen
            WHEN now - profile.last_login_at <= INTERVAL '24 hours' THEN 'day'
            WHEN now - profile.last_login_at <= INTERVAL '72 hours' THEN 'three_days'
            WHEN now - profile.last_login_at <= INTERVAL '168 hours' THEN 'week'
            ELSE 'earlier'
        END,
        build_thumbnail_url(profile.photo_ids[1])
    )::user_summary
$$;
