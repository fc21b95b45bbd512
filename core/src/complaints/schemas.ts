/** The complaint endpoints' response bodies. */
import { z } from 'zod';
import { dateTimeSchema } from '../schemas';

export const complaintCategorySchema = z.enum([
  'road_damage',
  'fare_payment',
  'rest_area',
  'staff_service',
  'safety',
  'other',
]);
export type ComplaintCategory = z.infer<typeof complaintCategorySchema>;

/** Statuses that only the service sets, in order. */
export const remoteStatusSchema = z.enum(['sent', 'in_review', 'answered', 'closed']);
export type RemoteStatus = z.infer<typeof remoteStatusSchema>;

/** The response to `POST /complaints`. `reference` is the short code to read out on the phone. */
export const complaintReceiptSchema = z.object({
  remoteId: z.string().min(1),
  reference: z.string(),
  status: remoteStatusSchema,
});
export type ComplaintReceipt = z.infer<typeof complaintReceiptSchema>;

/** The response to `GET /complaints/{remoteId}`. */
export const complaintProgressSchema = complaintReceiptSchema.extend({
  history: z.array(z.object({ status: remoteStatusSchema, at: dateTimeSchema })),
  reply: z.string().nullable(),
});
export type ComplaintProgress = z.infer<typeof complaintProgressSchema>;

/** The body of every 4xx and 5xx response. `fields` maps a field name to its error code. */
export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).default({}),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
