-- Copy of (users.status = 'active'), so that counting a game's attendees reads no profile.
ALTER TABLE attendance_plans ADD COLUMN is_owner_active boolean NOT NULL DEFAULT true;
UPDATE attendance_plans SET is_owner_active = false
WHERE user_id IN (SELECT id FROM users WHERE status <> 'active');

CREATE OR REPLACE FUNCTION copy_user_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE profiles SET is_active = (NEW.status = 'active') WHERE user_id = NEW.id;
    UPDATE attendance_plans SET is_owner_active = (NEW.status = 'active') WHERE user_id = NEW.id;
    RETURN NULL;
END $$;

-- Both indexes include the columns that their lists filter on, so that a skipped row is not read.
DROP INDEX attendance_plans_game_idx, recruitments_open_idx;
CREATE INDEX attendance_plans_game_idx ON attendance_plans (date, venue_key, created_at, id)
    INCLUDE (fixture_id, user_id, visibility, is_owner_active);
CREATE INDEX recruitments_open_idx ON recruitments (date, id)
    INCLUDE (fixture_id, venue_key, owner_id, conditions, hidden) WHERE state = 'open';

-- The plans from the JST date today onward whose visibility admits the viewer.
-- It applies neither blocks nor suspensions. The viewer's friends are hashed once per statement.
CREATE OR REPLACE FUNCTION visible_plans(viewer_id uuid, today date) RETURNS SETOF attendance_plans
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM attendance_plans
    WHERE date >= today AND (
        visibility = 'everyone'
        OR user_id = viewer_id
        OR (visibility = 'friends' AND user_id IN (
            SELECT user_b FROM friendships WHERE user_a = viewer_id
            UNION ALL
            SELECT user_a FROM friendships WHERE user_b = viewer_id
        ))
    )
$$;

-- The plans for one game of the other users whom the viewer may see. Plans match on the fixture,
-- or on the date and the venue when either side has no fixture.
CREATE OR REPLACE FUNCTION matching_plans(
    viewer_id uuid, today date, game_date date, game_venue_key text, game_fixture_id text
) RETURNS SETOF attendance_plans
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM visible_plans(viewer_id, today)
    WHERE user_id <> viewer_id
        AND is_owner_active
        AND user_id NOT IN (SELECT user_id FROM blocked_users(viewer_id))
        AND date = game_date
        AND venue_key = game_venue_key
        AND (fixture_id = game_fixture_id) IS NOT FALSE
$$;
