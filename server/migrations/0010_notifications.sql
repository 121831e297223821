CREATE TYPE notification_type AS ENUM (
    'message', 'like', 'new_friend', 'application', 'acceptance', 'comment', 'postponed_game'
);
CREATE TYPE device_platform AS ENUM ('ios', 'android');

-- Every type is enabled unless it has a row here.
CREATE TABLE disabled_notifications (
    user_id uuid NOT NULL REFERENCES users,
    notification_type notification_type NOT NULL,
    PRIMARY KEY (user_id, notification_type)
);

-- A token belongs to a session, so that whatever revokes the session also stops its pushes.
CREATE TABLE device_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users,
    token text NOT NULL UNIQUE,
    platform device_platform NOT NULL
);
CREATE INDEX device_tokens_user_id_idx ON device_tokens (user_id);

-- The users who may learn of an action of actor_id, which is NULL for a system notification.
CREATE FUNCTION notification_recipients(actor_id uuid, notified_type notification_type)
RETURNS TABLE (user_id uuid, is_enabled boolean, push_session_ids uuid[])
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT profile.user_id,
           NOT EXISTS (
               SELECT FROM disabled_notifications disabled
               WHERE disabled.user_id = profile.user_id AND disabled.notification_type = notified_type
           ),
           ARRAY(SELECT session_id FROM device_tokens WHERE device_tokens.user_id = profile.user_id)
    FROM visible_profiles(actor_id) profile
    WHERE profile.user_id IS DISTINCT FROM actor_id
$$;
