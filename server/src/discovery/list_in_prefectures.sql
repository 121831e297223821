-- Merges one page from each prefecture.
SELECT summary AS "user!: UserSummary", last_login_at AS "last_login_at!",
       has_same_favourite_player AS "has_same_favourite_player!", shared_game AS "shared_game: Game"
FROM (
    SELECT profile, last_login_at, user_id
    FROM unnest((SELECT $9::smallint[])) selected_code, LATERAL (
        SELECT profile, last_login_at, user_id FROM discoverable_profiles($1, $2, $3, $4, $5, $6, $7) profile
        WHERE prefecture_code = selected_code
        ORDER BY last_login_at DESC, user_id DESC
        LIMIT get_page_query_limit()
    ) prefecture_page
    ORDER BY last_login_at DESC, user_id DESC
    LIMIT get_page_query_limit()
) page, describe_profile($1, profile, $8)
ORDER BY last_login_at DESC, user_id DESC
