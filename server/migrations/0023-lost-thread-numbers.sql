-- A copy of the correspondent's users.is_number_lost, since a responder does not sync users.
ALTER TABLE text_threads ADD is_number_lost boolean NOT NULL DEFAULT false;
