-- Routine records that managers no longer sync. The server archives the existing ones when it starts.
ALTER TABLE safety_timers ADD is_archived boolean NOT NULL DEFAULT false;
ALTER TABLE responses ADD is_archived boolean NOT NULL DEFAULT false;
ALTER TABLE rosters ADD is_archived boolean NOT NULL DEFAULT false;

CREATE INDEX safety_timers_to_archive ON safety_timers (ended_at)
  WHERE NOT is_archived AND progress IS NULL AND ended_at IS NOT NULL;
CREATE INDEX responses_to_archive ON responses (at) WHERE NOT is_archived AND progress IS NULL;
