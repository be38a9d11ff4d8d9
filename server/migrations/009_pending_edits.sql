-- Up Migration

CREATE TABLE pending_edits (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  place_id uuid NOT NULL REFERENCES places ON DELETE CASCADE,
  submitted_by uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  changes jsonb NOT NULL CHECK (jsonb_typeof(changes) = 'object'),
  -- The place's values for the changed fields at the time of the decision.
  previous jsonb,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'approved', 'rejected')),
  note text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON pending_edits (place_id, status);
CREATE INDEX ON pending_edits (submitted_by);
CREATE INDEX ON pending_edits ((status = 'pending') DESC, created_at DESC, id);
