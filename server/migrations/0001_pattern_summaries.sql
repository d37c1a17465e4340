CREATE TABLE "pattern_summaries" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"cycle_start" date NOT NULL,
	"cycle_count" integer NOT NULL,
	"statements" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pattern_summaries" ADD CONSTRAINT "pattern_summaries_user_id_accounts_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;