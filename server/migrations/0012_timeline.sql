-- A deleted post keeps a row without content, so that a late retry of its client_id posts nothing.
CREATE TABLE posts (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users,
    client_id uuid NOT NULL,
    club_id smallint NOT NULL CHECK (club_id BETWEEN 1 AND 12),
    body text NOT NULL,
    photo_id uuid REFERENCES photos ON DELETE SET NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    is_deleted boolean NOT NULL DEFAULT false,
    UNIQUE (author_id, client_id),
    CHECK (NOT is_deleted OR (body = '' AND photo_id IS NULL))
);
CREATE INDEX posts_feed_idx ON posts (created_at, id) WHERE NOT hidden AND NOT is_deleted;
CREATE INDEX posts_club_feed_idx ON posts (club_id, created_at, id)
    WHERE NOT hidden AND NOT is_deleted;
CREATE INDEX posts_photo_id_idx ON posts (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts,
    author_id uuid NOT NULL REFERENCES users,
    client_id uuid NOT NULL,
    body text NOT NULL,
    hidden boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    -- Copy of the author's (users.status = 'active'), so that a count reads no profile per comment.
    is_author_active boolean NOT NULL DEFAULT true,
    UNIQUE (author_id, post_id, client_id)
);
-- The included columns let a count read the index alone.
CREATE INDEX comments_post_idx ON comments (post_id, created_at, id)
    INCLUDE (author_id, hidden, is_author_active);

CREATE FUNCTION copy_author_status() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE comments SET is_author_active = (NEW.status = 'active') WHERE author_id = NEW.id;
    RETURN NULL;
END $$;
CREATE TRIGGER copy_author_status AFTER UPDATE OF status ON users
    FOR EACH ROW EXECUTE FUNCTION copy_author_status();

CREATE FUNCTION visible_posts(viewer_id uuid) RETURNS SETOF posts
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM posts
    WHERE NOT hidden AND NOT is_deleted
        AND author_id IN (SELECT user_id FROM visible_profiles(viewer_id))
$$;

-- Serves both the list and the count. The caller checks that the post is visible.
CREATE FUNCTION visible_comments(viewer_id uuid) RETURNS SETOF comments
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT * FROM comments
    WHERE NOT hidden AND is_author_active
        AND author_id NOT IN (SELECT user_id FROM blocked_users(viewer_id))
$$;

CREATE TYPE post_photo AS (id uuid, width integer, height integer);

-- Visible posts with everything that the API returns of them.
CREATE FUNCTION post_details(viewer_id uuid, now timestamptz) RETURNS TABLE (
    id uuid,
    author user_summary,
    club_id smallint,
    body text,
    photo post_photo,
    comment_count bigint,
    created_at timestamptz
)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT
        post.id,
        (SELECT build_user_summary(profiles, now) FROM profiles WHERE user_id = post.author_id),
        post.club_id,
        post.body,
        (SELECT ROW(id, width, height)::post_photo FROM photos WHERE id = post.photo_id),
        (SELECT count(*) FROM visible_comments(viewer_id) WHERE post_id = post.id),
        post.created_at
    FROM visible_posts(viewer_id) post
$$;
