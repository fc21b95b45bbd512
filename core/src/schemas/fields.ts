/** Field schemas that several records share. */
import { z } from 'zod';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,99}$/, {
  error: 'Expected 1 to 100 letters, digits, ".", "_" or "-"',
});
export const nameSchema = z.string().trim().min(1).max(200);
export const aliasesSchema = z.array(nameSchema).max(50);
export const kmMarkerSchema = z.number().min(0).max(3000);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const dateSchema = z.iso.date();
export const dateTimeSchema = z.iso.datetime({ offset: true });
export const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'Expected an https URL' }).max(2000);

/** Short codes (`14080`) and landlines (`(0260) 7600600`) are both valid. */
export const callCentreNumberSchema = z
  .string()
  .trim()
  .regex(/^\(?\+?(?:[ ()-]*\d){3,15}$/, { error: 'Expected a phone number of 3 to 15 digits' });

/** A is the carriageway of rising km markers. */
export const carriagewaySchema = z.enum(['A', 'B']);
export type Carriageway = z.infer<typeof carriagewaySchema>;

export const directionSchema = z.enum([...carriagewaySchema.options, 'both']);
export type Direction = z.infer<typeof directionSchema>;

export interface Position {
  lat: number;
  lng: number;
}
