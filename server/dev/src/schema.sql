-- State of the development server. It lives outside the migrations, so a release never has it.
SET LOCAL client_min_messages = warning;
CREATE SCHEMA IF NOT EXISTS dev;
CREATE TABLE IF NOT EXISTS dev.state (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    clock_offset_microseconds bigint NOT NULL DEFAULT 0,
    is_seeded boolean NOT NULL DEFAULT false
);
INSERT INTO dev.state DEFAULT VALUES ON CONFLICT DO NOTHING;
