-- Merges one page from each prefecture and gender.
SELECT summary AS "user!: UserSummary", last_login_at AS "last_login_at!",
       has_same_favourite_player AS "has_same_favourite_player!", shared_game AS "shared_game: Game"
FROM (
    SELECT profile, last_login_at, user_id
    FROM unnest((SELECT $9::smallint[])) page_prefecture_code, unnest(enum_range(NULL::gender)) page_gender, LATERAL (
        SELECT profile, last_login_at, user_id FROM discoverable_profiles($1, $2, $3, $4, $5, $6, $7) profile
        WHERE prefecture_code = page_prefecture_code AND gender = page_gender
        ORDER BY last_login_at DESC, user_id DESC
        LIMIT get_page_query_limit()
    ) partial_page
    ORDER BY last_login_at DESC, user_id DESC
    LIMIT get_page_query_limit()
) page, describe_profile($1, profile, $8)
ORDER BY last_login_at DESC, user_id DESC
