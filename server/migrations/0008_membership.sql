CREATE TYPE membership_plan AS ENUM ('m1', 'm3', 'm6', 'm12');
CREATE TYPE renewal_state AS ENUM ('active', 'cancelled', 'grace', 'expired');

-- id is the store's original transaction id. user_id is NULL after account deletion; the row
-- remains so that a restore on a new account repeats no grant.
CREATE TABLE store_subscriptions (
    id text PRIMARY KEY,
    user_id uuid REFERENCES users (id) ON DELETE SET NULL
);
CREATE INDEX store_subscriptions_user_id_idx ON store_subscriptions (user_id);

-- One row per store transaction: a purchase or a renewal.
CREATE TABLE membership_periods (
    id uuid PRIMARY KEY,
    transaction_id text NOT NULL UNIQUE,
    subscription_id text NOT NULL REFERENCES store_subscriptions (id),
    plan membership_plan NOT NULL,
    is_renewal boolean NOT NULL,
    period_start timestamptz NOT NULL,
    period_end timestamptz NOT NULL,
    is_refunded boolean NOT NULL,
    transaction_signed_at timestamptz NOT NULL,
    renewal_state renewal_state NOT NULL DEFAULT 'active',
    grace_period_end timestamptz,
    renewal_signed_at timestamptz NOT NULL DEFAULT '-infinity',
    granted_month_count integer NOT NULL DEFAULT 0,
    -- NULL unless the likes of a refunded period have been reclaimed.
    reclaimed_like_count integer,
    -- NULL when no further grant is scheduled.
    next_grant_at timestamptz,
    CHECK (period_end >= period_start)
);
CREATE INDEX membership_periods_subscription_idx
    ON membership_periods (subscription_id, period_start DESC, id DESC);
CREATE INDEX membership_periods_next_grant_idx
    ON membership_periods (next_grant_at, id) WHERE next_grant_at IS NOT NULL;

-- Identifiers of processed store notifications, for deduplication.
CREATE TABLE store_notifications (
    id uuid PRIMARY KEY,
    received_at timestamptz NOT NULL
);
CREATE INDEX store_notifications_received_at_idx ON store_notifications (received_at);
