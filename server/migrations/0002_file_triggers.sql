-- Keeps inbox_counts. The triggers wait for the commit and then run one transaction at a time,
-- so the counters are locked only briefly and cannot deadlock.
CREATE FUNCTION count_inbox() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  nobody CONSTANT uuid := '00000000-0000-0000-0000-000000000000';
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('inbox_counts'));
  IF OLD.submitted_at IS NOT NULL THEN
    UPDATE inbox_counts SET total = total - 1
    WHERE assignee_id = coalesce(OLD.assignee_id, nobody) AND status = OLD.status;
  END IF;
  IF NEW.submitted_at IS NOT NULL THEN
    INSERT INTO inbox_counts (assignee_id, status, total)
    VALUES (coalesce(NEW.assignee_id, nobody), NEW.status, 1)
    ON CONFLICT (assignee_id, status) DO UPDATE SET total = inbox_counts.total + 1;
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER count_added_file AFTER INSERT ON files
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
  WHEN (NEW.submitted_at IS NOT NULL)
  EXECUTE FUNCTION count_inbox();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER count_moved_file AFTER UPDATE ON files
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
  WHEN (OLD.status <> NEW.status OR OLD.assignee_id IS DISTINCT FROM NEW.assignee_id)
  EXECUTE FUNCTION count_inbox();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER count_erased_file AFTER DELETE ON files
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
  WHEN (OLD.submitted_at IS NOT NULL)
  EXECUTE FUNCTION count_inbox();
