SELECT sessions.id, sessions.user_id, users.status AS "status: UserStatus",
       users.last_daily_grant_date, profiles.club_id AS "club_id?",
       profiles.gender AS "gender?: Gender", profiles.last_login_at AS "last_login_at?"
FROM sessions
JOIN users ON users.id = sessions.user_id
LEFT JOIN profiles ON profiles.user_id = sessions.user_id
WHERE sessions.token_hash = $1 AND users.status <> 'deleted'
