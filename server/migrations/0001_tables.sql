CREATE TYPE "public"."language" AS ENUM('fr', 'de', 'lb', 'en', 'it', 'pt');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'expert');--> statement-breakpoint
CREATE TYPE "public"."appointment_state" AS ENUM('proposed', 'confirmed');--> statement-breakpoint
CREATE TYPE "public"."visit_answer" AS ENUM('accepted', 'other_time');--> statement-breakpoint
CREATE TYPE "public"."accuracy" AS ENUM('high', 'medium', 'low');--> statement-breakpoint
CREATE TYPE "public"."cardinal" AS ENUM('N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW');--> statement-breakpoint
CREATE TYPE "public"."channel" AS ENUM('phone', 'sms', 'email');--> statement-breakpoint
CREATE TYPE "public"."condition" AS ENUM('new', 'good', 'to_refresh', 'to_renovate');--> statement-breakpoint
CREATE TYPE "public"."element" AS ENUM('facade', 'balcony', 'terrace', 'garden');--> statement-breakpoint
CREATE TYPE "public"."energy_class" AS ENUM('A+', 'A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."half" AS ENUM('am', 'pm');--> statement-breakpoint
CREATE TYPE "public"."news_kind" AS ENUM('file', 'document', 'message', 'answer');--> statement-breakpoint
CREATE TYPE "public"."property_type" AS ENUM('apartment', 'house', 'land', 'commercial');--> statement-breakpoint
CREATE TYPE "public"."reason" AS ENUM('divorce', 'inheritance', 'gift', 'sale', 'financing', 'tax');--> statement-breakpoint
CREATE TYPE "public"."room_type" AS ENUM('living_room', 'kitchen', 'bedroom', 'bathroom', 'office', 'hallway', 'cellar', 'attic', 'garage', 'utility', 'exterior', 'plot', 'other');--> statement-breakpoint
CREATE TYPE "public"."status" AS ENUM('draft', 'received', 'in_progress', 'appointment_confirmed', 'report_ready', 'closed', 'deletion_requested');--> statement-breakpoint
CREATE TYPE "public"."doc_type" AS ENUM('cadastral_extract', 'energy_certificate', 'plans', 'notarial_deed', 'other');--> statement-breakpoint
CREATE TYPE "public"."document_state" AS ENUM('pending_later', 'local', 'uploading', 'uploaded', 'failed', 'requested');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('photo', 'document', 'report');--> statement-breakpoint
CREATE TYPE "public"."other_kind" AS ENUM('co_ownership_rules', 'meeting_minutes', 'charge_statements');--> statement-breakpoint
CREATE TYPE "public"."rejection_reason" AS ENUM('unreadable', 'incomplete', 'outdated', 'wrong_document');--> statement-breakpoint
CREATE TYPE "public"."verdict" AS ENUM('accepted', 'rejected');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text,
	"phone" text,
	"language" "language" NOT NULL,
	"role" "role" DEFAULT 'owner' NOT NULL,
	"expert_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_active_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "appointments" (
	"file_id" uuid NOT NULL,
	"state" "appointment_state" NOT NULL,
	"id" uuid NOT NULL,
	"expert_id" uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"owner_answer" "visit_answer",
	"remind_at" timestamp (3) with time zone,
	CONSTRAINT "appointments_file_id_state_pk" PRIMARY KEY("file_id","state"),
	CONSTRAINT "appointments_duration" CHECK ("appointments"."duration_min" > 0 and "appointments"."ends_at" - "appointments"."starts_at" = make_interval(mins => "appointments"."duration_min"))
);
--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"challenge" text NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" "bytea" NOT NULL,
	"counter" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential" UNIQUE("credential_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"token_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"language" "language" NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_counters" (
	"year" integer PRIMARY KEY NOT NULL,
	"last" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_news" (
	"file_id" uuid NOT NULL,
	"audience" "role" NOT NULL,
	"kind" "news_kind" NOT NULL,
	"file_version" integer NOT NULL,
	CONSTRAINT "file_news_file_id_audience_kind_pk" PRIMARY KEY("file_id","audience","kind")
);
--> statement-breakpoint
CREATE TABLE "file_readers" (
	"file_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seen_version" integer NOT NULL,
	CONSTRAINT "file_readers_file_id_user_id_pk" PRIMARY KEY("file_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"file_number" text,
	"owner_id" uuid,
	"assignee_id" uuid,
	"status" "status" DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"reason" "reason",
	"situation_note" text,
	"valuation_date" date,
	"deadline" date,
	"is_let" boolean,
	"contact_name" text,
	"contact_phone" text,
	"contact_channel" "channel",
	"key_holder_name" text,
	"key_holder_phone" text,
	"size_bytes" integer DEFAULT 0 NOT NULL,
	"cover_media_ref" uuid,
	"wrapped_key" "bytea" NOT NULL,
	"search_terms" "tsvector",
	"address_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"consent_at" timestamp (3) with time zone,
	"declined_proposal_at" timestamp (3) with time zone,
	"purge_at" timestamp (3) with time zone,
	"erase_at" timestamp (3) with time zone,
	"erasure_warned_at" timestamp (3) with time zone,
	CONSTRAINT "files_number" UNIQUE("file_number"),
	CONSTRAINT "files_quota" CHECK ("files"."size_bytes" between 0 and 419430400),
	CONSTRAINT "files_submitted_whole" CHECK (num_nulls("files"."file_number", "files"."submitted_at", "files"."consent_at", "files"."purge_at") in (0, 4)),
	CONSTRAINT "files_numbered_unless_draft" CHECK ("files"."status" = 'deletion_requested' or ("files"."status" = 'draft') = ("files"."file_number" is null))
);
--> statement-breakpoint
CREATE TABLE "orientations" (
	"file_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"element" "element" NOT NULL,
	"present" boolean NOT NULL,
	"heading_deg" double precision,
	"cardinal" "cardinal",
	"accuracy" "accuracy",
	"manual" boolean NOT NULL,
	"captured_at" timestamp (3) with time zone,
	CONSTRAINT "orientations_file_id_element_pk" PRIMARY KEY("file_id","element"),
	CONSTRAINT "orientations_heading" CHECK ("orientations"."heading_deg" >= 0 and "orientations"."heading_deg" < 360),
	CONSTRAINT "orientations_present" CHECK ("orientations"."present" = ("orientations"."heading_deg" is not null))
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"type" "property_type" NOT NULL,
	"address_line" text NOT NULL,
	"postcode" text NOT NULL,
	"locality" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"floor_area" double precision,
	"land_area" double precision,
	"area_approximate" boolean NOT NULL,
	"year_built" integer,
	"year_approximate" boolean NOT NULL,
	"condition" "condition",
	"energy_class" "energy_class",
	"rooms" integer,
	"floor" integer,
	"cadastral_reference" text,
	CONSTRAINT "properties_postcode" CHECK ("properties"."postcode" ~ '^[0-9]{4}$'),
	CONSTRAINT "properties_floor_area" CHECK ("properties"."floor_area" between 10 and 5000),
	CONSTRAINT "properties_land_area" CHECK ("properties"."land_area" between 1 and 10000000),
	CONSTRAINT "properties_land_is_unbuilt" CHECK (("properties"."type" = 'land') = ("properties"."floor_area" is null))
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"file_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"room_type" "room_type" NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "rooms_file_id_id_pk" PRIMARY KEY("file_id","id")
);
--> statement-breakpoint
CREATE TABLE "seen_actions" (
	"file_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "seen_actions_file_id_id_pk" PRIMARY KEY("file_id","id")
);
--> statement-breakpoint
CREATE TABLE "slots" (
	"file_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"half" "half" NOT NULL,
	CONSTRAINT "slots_file_id_date_half_pk" PRIMARY KEY("file_id","date","half")
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"file_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"status" "status" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"note" text,
	CONSTRAINT "status_events_file_id_status_pk" PRIMARY KEY("file_id","status")
);
--> statement-breakpoint
CREATE TABLE "writings" (
	"file_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"is_private" boolean NOT NULL,
	"author_id" uuid,
	"author_role" "role" NOT NULL,
	"text" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"file_version" integer NOT NULL,
	CONSTRAINT "writings_file_id_id_pk" PRIMARY KEY("file_id","id"),
	CONSTRAINT "writings_private" CHECK (not "writings"."is_private" or "writings"."author_role" = 'expert')
);
--> statement-breakpoint
CREATE TABLE "inbox_counts" (
	"assignee_id" uuid NOT NULL,
	"status" "status" NOT NULL,
	"total" integer NOT NULL,
	CONSTRAINT "inbox_counts_assignee_id_status_pk" PRIMARY KEY("assignee_id","status")
);
--> statement-breakpoint
CREATE TABLE "outbox" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"email" text,
	"language" "language",
	"file_id" uuid,
	"notice" jsonb NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "outbox_recipient" CHECK (("outbox"."user_id" is null) = ("outbox"."email" is not null and "outbox"."language" is not null))
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"file_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"doc_type" "doc_type" NOT NULL,
	"other_kind" "other_kind",
	"title" text,
	"state" "document_state" NOT NULL,
	"pages" integer DEFAULT 0 NOT NULL,
	"media_ref" uuid,
	"note" text,
	"verdict" "verdict",
	"rejection_reason" "rejection_reason",
	CONSTRAINT "documents_file_id_id_pk" PRIMARY KEY("file_id","id"),
	CONSTRAINT "documents_uploaded" CHECK ("documents"."state" <> 'uploaded' or "documents"."media_ref" is not null),
	CONSTRAINT "documents_rejected" CHECK (("documents"."verdict" is not distinct from 'rejected') = ("documents"."rejection_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "loose_objects" (
	"ref" uuid PRIMARY KEY NOT NULL,
	"file_id" uuid NOT NULL,
	"sweep_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"file_id" uuid NOT NULL,
	"ref" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"seal" "bytea" NOT NULL,
	"id" uuid NOT NULL,
	"kind" "media_kind" NOT NULL,
	"target_id" uuid NOT NULL,
	"sha256" text NOT NULL,
	"is_replaced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "media_file_id_ref_pk" PRIMARY KEY("file_id","ref"),
	CONSTRAINT "media_id" UNIQUE("file_id","id"),
	CONSTRAINT "media_size" CHECK ("media"."size_bytes" between 1 and 20971520)
);
--> statement-breakpoint
CREATE TABLE "media_key_check" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	CONSTRAINT "media_key_check_one_row" CHECK ("media_key_check"."is_only_row")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"file_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"caption" text,
	"media_ref" uuid,
	"width" integer DEFAULT 0 NOT NULL,
	"height" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "photos_file_id_id_pk" PRIMARY KEY("file_id","id"),
	CONSTRAINT "photos_position" UNIQUE("file_id","room_id","position")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"media_ref" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "thumbnails" (
	"file_id" uuid NOT NULL,
	"ref" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"seal" "bytea" NOT NULL,
	"media_ref" uuid NOT NULL,
	CONSTRAINT "thumbnails_file_id_media_ref_pk" PRIMARY KEY("file_id","media_ref")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "devices_token" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"notice" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_expert_id_users_id_fk" FOREIGN KEY ("expert_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_news" ADD CONSTRAINT "file_news_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_readers" ADD CONSTRAINT "file_readers_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_readers" ADD CONSTRAINT "file_readers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orientations" ADD CONSTRAINT "orientations_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "properties" ADD CONSTRAINT "properties_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seen_actions" ADD CONSTRAINT "seen_actions_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slots" ADD CONSTRAINT "slots_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writings" ADD CONSTRAINT "writings_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writings" ADD CONSTRAINT "writings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox" ADD CONSTRAINT "outbox_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_medium" FOREIGN KEY ("file_id","media_ref") REFERENCES "public"."media"("file_id","ref") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_room" FOREIGN KEY ("file_id","room_id") REFERENCES "public"."rooms"("file_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_medium" FOREIGN KEY ("file_id","media_ref") REFERENCES "public"."media"("file_id","ref") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_medium" FOREIGN KEY ("file_id","media_ref") REFERENCES "public"."media"("file_id","ref") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thumbnails" ADD CONSTRAINT "thumbnails_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thumbnails" ADD CONSTRAINT "thumbnails_medium" FOREIGN KEY ("file_id","media_ref") REFERENCES "public"."media"("file_id","ref") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_session_id_devices_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."devices"("session_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email") WHERE "users"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "users_experts" ON "users" USING btree ("id") WHERE "users"."role" = 'expert';--> statement-breakpoint
CREATE INDEX "users_deleted" ON "users" USING btree ("deleted_at") WHERE "users"."deleted_at" is not null;--> statement-breakpoint
CREATE INDEX "appointments_calendar" ON "appointments" USING btree ("expert_id","state","starts_at");--> statement-breakpoint
CREATE INDEX "appointments_to_remind" ON "appointments" USING btree ("remind_at") WHERE "appointments"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "passkey_challenges_user" ON "passkey_challenges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "passkeys_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "file_readers_by_user" ON "file_readers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "files_of_owner" ON "files" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "files_submitted" ON "files" USING btree ("submitted_at","id");--> statement-breakpoint
CREATE INDEX "files_by_status" ON "files" USING btree ("status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "files_of_assignee" ON "files" USING btree ("assignee_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "files_of_assignee_by_status" ON "files" USING btree ("assignee_id","status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "files_search" ON "files" USING gin ("search_terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "files_by_address" ON "files" USING btree ("address_key","file_number");--> statement-breakpoint
CREATE INDEX "files_by_erase_date" ON "files" USING btree ("erase_at");--> statement-breakpoint
CREATE INDEX "writings_of_author" ON "writings" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "outbox_of_user" ON "outbox" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "outbox_of_file" ON "outbox" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "outbox_queued_at" ON "outbox" USING btree ("queued_at");--> statement-breakpoint
CREATE INDEX "loose_objects_by_sweep_date" ON "loose_objects" USING btree ("sweep_at");--> statement-breakpoint
CREATE INDEX "notifications_of_device" ON "notifications" USING btree ("session_id","position");--> statement-breakpoint
CREATE INDEX "notifications_of_file" ON "notifications" USING btree ("file_id");