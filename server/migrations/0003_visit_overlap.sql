-- A proposal holds its time too, so that accepting it cannot fail. It may overlap the visit that it would move.
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_no_overlap" EXCLUDE USING gist (
	"expert_id" WITH =,
	tstzrange("starts_at", "ends_at") WITH &&,
	-- The cast keeps the planner from using this index for lookups by file_id, which would scan all of it.
	("file_id"::text) WITH <>
);
