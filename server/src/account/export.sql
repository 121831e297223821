-- What user $1 wrote or did, at time $2. It holds no credential and no text of another user.
SELECT json_build_object(
    'exported_at', $2::timestamptz,
    'account', (SELECT to_json(item) FROM (
        SELECT id, email, language, message_permission, like_balance, terms_version, created_at
        FROM users WHERE id = $1
    ) item),
    'profile', (SELECT to_json(item) FROM (
        SELECT nickname, gender, prefecture_code, birth_year, club_id, favourite_player, fan_level,
               bio, photo_ids, last_login_at
        FROM profiles WHERE user_id = $1
    ) item),
    'photos', ARRAY(SELECT to_json(item) FROM (
        SELECT id, '/photos/' || id || '.jpg' AS url, created_at
        FROM photos WHERE owner_id = $1 AND state = 'attached' ORDER BY created_at
    ) item),
    'like_ledger', ARRAY(SELECT to_json(item) FROM (
        SELECT delta, reason, created_at FROM like_ledger WHERE user_id = $1 ORDER BY created_at, id
    ) item),
    'likes_sent', ARRAY(SELECT to_json(item) FROM (
        SELECT to_user AS user_id, created_at FROM likes WHERE from_user = $1 ORDER BY created_at
    ) item),
    'friends', ARRAY(SELECT to_json(item) FROM (
        SELECT CASE user_a WHEN $1 THEN user_b ELSE user_a END AS user_id, created_at
        FROM friendships WHERE user_a = $1 OR user_b = $1 ORDER BY created_at
    ) item),
    'messages_sent', ARRAY(SELECT to_json(item) FROM (
        SELECT conversation_id, body, created_at FROM messages WHERE sender_id = $1
        ORDER BY conversation_id, sequence_number
    ) item),
    'posts', ARRAY(SELECT to_json(item) FROM (
        SELECT id, club_id, body, photo_id, created_at FROM posts
        WHERE author_id = $1 AND NOT is_deleted ORDER BY created_at
    ) item),
    'comments', ARRAY(SELECT to_json(item) FROM (
        SELECT post_id, body, created_at FROM comments WHERE author_id = $1 ORDER BY created_at
    ) item),
    'attendance_plans', ARRAY(SELECT to_json(item) FROM (
        SELECT date, fixture_id, venue, seat_area, visibility FROM attendance_plans
        WHERE user_id = $1 ORDER BY date
    ) item),
    'recruitments', ARRAY(SELECT to_json(item) FROM (
        SELECT id, date, fixture_id, venue, capacity, conditions, note, meeting_note, state, created_at
        FROM recruitments WHERE owner_id = $1 ORDER BY created_at
    ) item),
    'applications', ARRAY(SELECT to_json(item) FROM (
        SELECT recruitment_id, state, created_at FROM applications WHERE applicant_id = $1 ORDER BY created_at
    ) item),
    'membership_periods', ARRAY(SELECT to_json(item) FROM (
        SELECT plan, period_start, period_end, is_refunded
        FROM membership_periods JOIN store_subscriptions ON store_subscriptions.id = subscription_id
        WHERE user_id = $1 ORDER BY period_start
    ) item),
    'blocks', ARRAY(SELECT to_json(item) FROM (
        SELECT blocked_id AS user_id, created_at FROM blocks WHERE blocker_id = $1 ORDER BY created_at
    ) item),
    'reports_sent', ARRAY(SELECT to_json(item) FROM (
        SELECT target_type, reason, note, created_at FROM reports WHERE reporter_id = $1 ORDER BY id
    ) item),
    'disabled_notifications', ARRAY(SELECT notification_type FROM disabled_notifications WHERE user_id = $1)
)::text AS "document!"
