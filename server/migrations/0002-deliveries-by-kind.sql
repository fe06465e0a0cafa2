-- A delivery names what to say and is worded when it is sent. Queued ones are already worded.
ALTER TABLE deliveries
  ADD COLUMN kind text NOT NULL DEFAULT 'verbatim',
  ADD COLUMN is_groupable boolean NOT NULL DEFAULT false,
  DROP COLUMN emergency_ids,
  DROP CONSTRAINT deliveries_pkey,
  ADD PRIMARY KEY (target_id, org_id, id);

-- A muster's text is sent only to someone who has not answered by then.
UPDATE deliveries SET kind = 'request', payload = jsonb_build_array(alerts.id)
FROM alerts
WHERE deliveries.channel = 'sms'
  AND alerts.kind = 'request'
  AND (alerts.org_id, alerts.recipient_id, alerts.ref_id)
    = (deliveries.org_id, deliveries.target_id, (deliveries.payload ->> 'requestId')::uuid);
