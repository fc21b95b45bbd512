/** Records that exist only on the phone. */
import { z } from 'zod';
import { dateTimeSchema, idSchema } from './fields';
import { vehicleClassSchema } from './reference';

export const savedTripSchema = z.object({
  id: z.uuid(),
  /** The route's roads in driving order. */
  roadIds: z.array(idSchema),
  entryGateId: idSchema,
  exitGateId: idSchema,
  vehicleClass: vehicleClassSchema.nullable(),
  createdAt: dateTimeSchema,
});
export type SavedTrip = z.infer<typeof savedTripSchema>;

/** One starred road. */
export const favouriteSchema = z.object({ roadId: idSchema });
export type Favourite = z.infer<typeof favouriteSchema>;

export const cacheMetaSchema = z.object({ key: z.string(), fetchedAt: dateTimeSchema });
export type CacheMeta = z.infer<typeof cacheMetaSchema>;
