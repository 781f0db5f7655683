CREATE TABLE "records" (
	"account_id" uuid NOT NULL,
	"table" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"position" bigint NOT NULL,
	"updated_at" text NOT NULL,
	"deleted_at" text,
	"rev" text NOT NULL,
	"replaces" json NOT NULL,
	"data" text,
	"client_id" text COLLATE "C",
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "records_account_id_table_id_pk" PRIMARY KEY("account_id","table","id")
);
--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "accounts" ADD COLUMN "sync_counter" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "records_in_order" ON "records" USING btree ("account_id","position") WHERE position > 0;--> statement-breakpoint
CREATE INDEX "records_to_purge" ON "records" USING btree ("received_at") WHERE data is not null and (deleted_at is not null or "table" = 'earlierVersions');