import { z } from "zod";
import { REPORT_REASONS } from "../rules/reports";
import { Id, Time } from "./common";
import { pageOf } from "./review";
import { Venue } from "./venues";

const Reason = z.enum(REPORT_REASONS);

export const ReportRequest = z
  .object({
    venue_id: Id.optional(),
    share_token: z
      .string()
      .regex(/^[\w-]{1,100}$/, "must be the token of a share link")
      .optional(),
    curator_list_id: Id.optional(),
    reason: Reason,
    action_id: Id.optional(),
  })
  .refine(
    (report) =>
      [report.venue_id, report.share_token, report.curator_list_id].filter(Boolean).length === 1,
    "must name one of venue_id, share_token and curator_list_id"
  )
  .refine((report) => (report.reason === "offensive") !== Boolean(report.venue_id), {
    path: ["reason"],
    message: "must be offensive for a list, and one of the others for a venue",
  });
export type ReportRequest = z.infer<typeof ReportRequest>;

const SubjectKind = z.enum(["venue", "shared_list", "curator_list"]);

export const Report = z.object({
  id: Id,
  subject: SubjectKind,
  venue_id: Id.nullable(),
  curator_list_id: Id.nullable(),
  reason: Reason,
  status: z.enum(["open", "resolved", "dismissed"]),
  created_at: Time,
});
export type Report = z.infer<typeof Report>;

export const ReportAnswer = z.object({ report: Report });
export type ReportAnswer = z.infer<typeof ReportAnswer>;

/** All open reports of one venue or list. */
export const ReportedSubject = z.object({
  /** Of the newest of these reports. A verdict on it covers them all, and none that came later. */
  id: Id,
  subject: SubjectKind,
  /** The id of the venue or list. */
  subject_id: Id,
  venue: Venue.nullable(),
  /** Null for a venue, and for a list that is no longer public. */
  list: z.object({ title: z.string(), intro: z.string() }).nullable(),
  /** How many people gave each reason, the commonest first. */
  reasons: z.array(z.object({ reason: Reason, people: z.number().int() })),
  first_reported_at: Time,
});
export type ReportedSubject = z.infer<typeof ReportedSubject>;
export const ReportPage = pageOf(ReportedSubject);
