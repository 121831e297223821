CREATE TYPE recruitment_state AS ENUM ('open', 'full', 'closed', 'expired');
CREATE TYPE recruitment_condition AS ENUM (
    'women_only', 'beginners_welcome', 'home_side', 'visitor_side', 'late_arrival_allowed'
);
CREATE TYPE application_state AS ENUM ('pending', 'accepted', 'declined', 'withdrawn');

CREATE TABLE recruitments (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    date date NOT NULL,
    fixture_id text REFERENCES fixtures ON DELETE SET NULL,
    venue text NOT NULL,
    venue_key text NOT NULL,
    capacity smallint NOT NULL CHECK (capacity BETWEEN 1 AND 5),
    accepted_count smallint NOT NULL DEFAULT 0 CHECK (accepted_count BETWEEN 0 AND capacity),
    conditions recruitment_condition[] NOT NULL,
    note text NOT NULL,
    meeting_note text,
    state recruitment_state NOT NULL DEFAULT 'open',
    -- Undoing a postponement reopens only these, not the ones that their owners closed.
    is_closed_by_postponement boolean NOT NULL DEFAULT false,
    hidden boolean NOT NULL DEFAULT false,
    -- Chosen by the app, so that a retried request creates no second recruitment.
    client_id uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, client_id)
);

CREATE INDEX recruitments_open_idx ON recruitments (date, id) WHERE state = 'open';
CREATE INDEX recruitments_open_game_idx ON recruitments (date, venue_key, id) WHERE state = 'open';
CREATE INDEX recruitments_expiry_idx ON recruitments (date) WHERE state IN ('open', 'full');
CREATE INDEX recruitments_owner_id_idx ON recruitments (owner_id, date, id);
CREATE INDEX recruitments_fixture_id_idx ON recruitments (fixture_id) WHERE fixture_id IS NOT NULL;

CREATE TABLE applications (
    id uuid PRIMARY KEY,
    recruitment_id uuid NOT NULL REFERENCES recruitments ON DELETE CASCADE,
    applicant_id uuid NOT NULL REFERENCES users,
    state application_state NOT NULL DEFAULT 'pending',
    conversation_id uuid,
    created_at timestamptz NOT NULL,
    UNIQUE (recruitment_id, applicant_id)
);

CREATE INDEX applications_recruitment_id_idx ON applications (recruitment_id, created_at, id);
CREATE INDEX applications_applicant_id_idx ON applications (applicant_id);
CREATE INDEX applications_conversation_id_idx ON applications (conversation_id)
    WHERE state = 'accepted';

-- The state on the JST date today, whether or not the expiry job has run.
CREATE FUNCTION get_recruitment_state(recruitment recruitments, today date) RETURNS recruitment_state
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT CASE
        WHEN recruitment.state IN ('open', 'full') AND recruitment.date < today THEN 'expired'
        ELSE recruitment.state
    END
$$;

CREATE FUNCTION is_female(profile_user_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
    RETURN EXISTS (SELECT FROM profiles WHERE user_id = profile_user_id AND gender = 'female');
END $$;

-- A women-only recruitment requires that the viewer and the owner are both female at this moment.
-- Its owner always sees it, and so can still close it after changing the profile's gender.
CREATE FUNCTION visible_recruitments(viewer_id uuid) RETURNS SETOF recruitments
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT recruitments.*
    FROM recruitments JOIN visible_profiles(viewer_id) owner ON owner.user_id = owner_id
    WHERE NOT hidden AND (
        'women_only' <> ALL (conditions)
        OR owner_id = viewer_id
        OR (owner.gender = 'female' AND (SELECT is_female(viewer_id)))
    )
$$;

-- NULL unless the viewer owns the plan, is its owner's friend, or is its owner's accepted
-- companion on that date.
CREATE FUNCTION get_visible_seat_area(plan attendance_plans, viewer_id uuid) RETURNS text
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
BEGIN
    IF plan.seat_area IS NULL THEN
        RETURN NULL;
    END IF;
    RETURN CASE WHEN plan.user_id = viewer_id
        OR are_friends(plan.user_id, viewer_id)
        OR EXISTS (
            SELECT FROM recruitments JOIN applications ON recruitment_id = recruitments.id
            WHERE recruitments.date = plan.date
                AND applications.state = 'accepted'
                AND (owner_id, applicant_id) IN ((plan.user_id, viewer_id), (viewer_id, plan.user_id))
        )
    THEN plan.seat_area END;
END $$;
