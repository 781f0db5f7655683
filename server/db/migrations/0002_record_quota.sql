ALTER TABLE "accounts" ADD COLUMN "record_bytes" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "accounts" SET "record_bytes" = (
	SELECT coalesce(sum(coalesce(octet_length("data"), 0) + 256), 0) FROM "records" WHERE "account_id" = "accounts"."id"
);
