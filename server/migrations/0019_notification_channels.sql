-- One row: how a notification reaches a user. The caller has checked that the user can see the actor.
CREATE FUNCTION notification_channels(recipient_id uuid, notified_type notification_type)
RETURNS TABLE (is_enabled boolean, push_session_ids uuid[])
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT NOT EXISTS (
               SELECT FROM disabled_notifications
               WHERE user_id = recipient_id AND notification_type = notified_type
           ),
           ARRAY(SELECT session_id FROM device_tokens WHERE user_id = recipient_id)
$$;

-- The users who may learn of an action of actor_id, which is NULL for a system notification.
CREATE OR REPLACE FUNCTION notification_recipients(actor_id uuid, notified_type notification_type)
RETURNS TABLE (user_id uuid, is_enabled boolean, push_session_ids uuid[])
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT profile.user_id, is_enabled, push_session_ids
    FROM visible_profiles(actor_id) profile, notification_channels(profile.user_id, notified_type)
    WHERE profile.user_id IS DISTINCT FROM actor_id
$$;
