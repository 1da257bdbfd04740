import { reachedOnSchema } from '@sulear/core/itinerary';
import { pointSchema, stopBodySchema, type CalendarDay, type Stop } from '@sulear/core/records';
import { z } from 'zod';

export const stopFields = stopBodySchema
  .omit({ tripId: true, order: true, lat: true, lon: true })
  .extend({
    point: pointSchema,
    index: z.int(),
    note: stopBodySchema.shape.note.transform(note => note || null),
  });

/** A mark that is left as it was never stands in the way of another edit. */
export function stopSchema(
  stop: Stop,
  stops: readonly Stop[],
  today: CalendarDay,
): typeof stopFields {
  return stopFields.superRefine(({ reachedOn }, context) => {
    const { error } = reachedOnSchema(stops, stop.id, today).safeParse(reachedOn);
    if (error && reachedOn !== stop.reachedOn) {
      context.addIssue({ code: 'custom', path: ['reachedOn'], message: error.issues[0]!.message });
    }
  });
}
