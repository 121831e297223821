-- Rows in the schema of version 0.1: two users who attend one game, the second of them suspended.
INSERT INTO users (id, email, is_adult_confirmed, terms_version, created_at)
SELECT lpad(user_index::text, 32, '0')::uuid, user_index || '@tonaseki.example', true, '1', '2027-04-01Z'
FROM generate_series(1, 2) user_index;
INSERT INTO profiles (user_id, nickname, gender, prefecture_code, birth_year, club_id, favourite_player,
                      fan_level, bio, photo_ids, last_login_at)
SELECT id, 'ファン', 'female', 13, 1995, 2, '', 'regular', '', '{}', created_at FROM users;
INSERT INTO fixtures (id, date, home_club_id, away_club_id, venue, venue_key)
VALUES ('stored', '2027-12-01', 2, 1, 'stadium', 'stadium');
INSERT INTO attendance_plans (id, user_id, date, fixture_id, venue, venue_key, visibility, created_at)
SELECT id, id, '2027-12-01', 'stored', 'stadium', 'stadium', 'everyone', created_at FROM users;
UPDATE users SET status = 'suspended', suspension_reason = 'spam' WHERE email = '2@tonaseki.example';
