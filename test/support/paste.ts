import { matchesSchema } from '@sulear/core/contract';
import { atOnce } from '@sulear/core/steps';
import { matchRequestOf, readWrittenTrip, tripOfVisits, visitsOf } from '@sulear/core/written-trip';

/** What the app makes of a text or a file, with the API's places. */
export async function paste(user, source) {
  const written = atOnce(readWrittenTrip(source, '2027-01-09'));
  const { body } = await user.post('/places/match', matchRequestOf(written));
  return tripOfVisits(written.title, atOnce(visitsOf(written, matchesSchema.parse(body))));
}
