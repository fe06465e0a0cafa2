ALTER TABLE orgs ADD COLUMN confidential_handler_ids uuid[] NOT NULL DEFAULT '{}';
UPDATE orgs SET confidential_handler_ids = ARRAY(SELECT id FROM report_handlers WHERE org_id = orgs.id);

-- An action's words are its title.
UPDATE case_entries SET event = (event::jsonb - 'text' || jsonb_build_object('title', event -> 'text'))::json
WHERE event ->> 'actionId' IS NOT NULL AND event ->> 'text' IS NOT NULL;
UPDATE cases SET actions = (
  SELECT jsonb_agg(action - 'text' || jsonb_build_object('title', action -> 'text') ORDER BY position)
  FROM jsonb_array_elements(actions) WITH ORDINALITY AS element(action, position)
) WHERE actions <> '[]';
