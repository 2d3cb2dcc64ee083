-- Up Migration

CREATE DOMAIN sha256_hex AS text CHECK (VALUE ~ '^[0-9a-f]{64}$');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (char_length(email) <= 254),
  password_hash text,
  recovery_code_hash sha256_hex,
  provider text CHECK (provider IN ('apple', 'google')),
  provider_subject text,
  disclaimer_accepted_at timestamptz,
  -- The latest expiry among the user's subscriptions, so that authentication needs no aggregate.
  pro_expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (provider, provider_subject),
  CHECK ((provider IS NULL) = (provider_subject IS NULL)),
  CHECK (password_hash IS NOT NULL OR provider IS NOT NULL)
);

CREATE TABLE tokens (
  token_hash sha256_hex PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON tokens (user_id);

CREATE TABLE subscriptions (
  store text NOT NULL,
  transaction_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  signed_at timestamptz NOT NULL,
  PRIMARY KEY (store, transaction_id)
);
CREATE INDEX ON subscriptions (user_id);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE tattoos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  location text NOT NULL
    CHECK (location IN ('head_neck', 'upper_trunk', 'lower_trunk', 'proximal_limb', 'distal_limb')),
  skin_type smallint NOT NULL CHECK (skin_type BETWEEN 1 AND 6),
  ink_amount text NOT NULL CHECK (ink_amount IN ('amateur', 'minimal', 'moderate', 'significant')),
  colors text NOT NULL
    CHECK (colors IN ('black', 'mostly_black_red', 'black_red_other', 'multicolor')),
  scarring text NOT NULL CHECK (scarring IN ('none', 'minimal', 'moderate', 'significant')),
  layering text NOT NULL CHECK (layering IN ('none', 'cover_up')),
  start_date date NOT NULL,
  prior_treatment_count smallint NOT NULL CHECK (prior_treatment_count >= 0),
  goal_fade_pct smallint NOT NULL CHECK (goal_fade_pct BETWEEN 1 AND 99),
  next_visit_date date,
  kd_score smallint NOT NULL CHECK (kd_score > 0),
  -- Hash of the fields at creation: identifies a repeated POST even after later edits.
  creation_hash sha256_hex NOT NULL,
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON tattoos (user_id, created_at, id);

CREATE TABLE forecasts (
  tattoo_id uuid PRIMARY KEY REFERENCES tattoos ON DELETE CASCADE,
  k double precision CHECK (k > 0),
  total_sessions double precision CHECK (total_sessions > 0),
  remaining bigint CHECK (remaining >= 0),
  completion_date date,
  confidence double precision CHECK (confidence BETWEEN 0 AND 1),
  computed_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE ledger_entries (
  id uuid PRIMARY KEY,
  tattoo_id uuid NOT NULL REFERENCES tattoos ON DELETE CASCADE,
  seq integer NOT NULL CHECK (seq >= 1),
  kind text NOT NULL CHECK (kind IN ('baseline', 'session', 'correction', 'void')),
  -- text, not jsonb: the hash covers these exact bytes.
  payload text NOT NULL,
  prev_hash sha256_hex NOT NULL,
  hash sha256_hex NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (tattoo_id, seq)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  tattoo_id uuid NOT NULL REFERENCES tattoos ON DELETE CASCADE,
  created_seq integer NOT NULL CHECK (created_seq >= 1),
  is_baseline boolean NOT NULL,
  is_void boolean NOT NULL DEFAULT false,
  visit_date date NOT NULL,
  photo_key uuid NOT NULL,
  photo_sha256 sha256_hex NOT NULL,
  ink_rect jsonb NOT NULL CHECK (ink_rect ?& '{x,y,w,h}'),
  skin_rect jsonb NOT NULL CHECK (skin_rect ?& '{x,y,w,h}'),
  note text NOT NULL CHECK (char_length(note) <= 500),
  laser_note text NOT NULL CHECK (char_length(laser_note) <= 200),
  treatment_count smallint NOT NULL CHECK (treatment_count >= 0),
  is_healing boolean NOT NULL,
  cost jsonb CHECK (cost ?& '{amountMinor,currency}'),
  status text NOT NULL DEFAULT 'pending_upload'
    CHECK (status IN ('pending_upload', 'analyzing', 'done', 'failed')),
  failure_message text,
  ink_l double precision,
  skin_l double precision,
  contrast double precision,
  fade_pct double precision CHECK (fade_pct BETWEEN 0 AND 100),
  alignment jsonb,
  -- The only job that may store a result. Null while 'analyzing' means waiting for the baseline.
  analysis_job_id uuid CHECK (analysis_job_id IS NULL OR status = 'analyzing'),
  UNIQUE (tattoo_id, created_seq),
  CHECK ((status = 'failed') = (failure_message IS NOT NULL)),
  CHECK (NOT (is_baseline AND (is_void OR is_healing OR treatment_count > 0)))
);
CREATE UNIQUE INDEX ON sessions (tattoo_id) WHERE is_baseline;
CREATE UNIQUE INDEX ON sessions (analysis_job_id) WHERE analysis_job_id IS NOT NULL;

-- Every key that an entry has named, so that a key never refers to different bytes.
CREATE TABLE photo_keys (
  photo_key uuid PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  photo_sha256 sha256_hex NOT NULL
);
CREATE INDEX ON photo_keys (session_id);

-- One row per session: storing a replacement overwrites the previous photo.
CREATE TABLE photos (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  photo_key uuid NOT NULL UNIQUE REFERENCES photo_keys ON DELETE CASCADE,
  bytes bytea NOT NULL CHECK (octet_length(bytes) > 0),
  thumbnail bytea NOT NULL
);
-- JPEG data does not compress.
ALTER TABLE photos
  ALTER COLUMN bytes SET STORAGE EXTERNAL,
  ALTER COLUMN thumbnail SET STORAGE EXTERNAL;
