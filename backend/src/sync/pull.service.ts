import { Injectable } from '@nestjs/common';
import { MAX_RECORDS_PER_PULL, type StoredRecord } from '@sulear/core/contract';
import { markerOf } from '@sulear/core/sync';
import type { Sql } from '../database/database.ts';
import { MembersRepository, type Membership } from '../trips/members.repository.ts';
import type { Position } from './cursor.ts';
import { RecordsRepository } from './records.repository.ts';

const MAX_TRIPS_PER_PULL = 200;

export interface Pull {
  records: StoredRecord[];
  position: Position;
}

@Injectable()
export class PullService {
  constructor(
    private readonly members: MembersRepository,
    private readonly records: RecordsRepository,
  ) {}

  /** The next page for a phone at `position`, of an account whose revision is `latest`. */
  async pull(sql: Sql, userId: string, position: Position, latest: number): Promise<Pull> {
    const { revision, paging = { upTo: latest, tripKey: 0, after: 0 } } = position;
    const { upTo } = paging;
    const trips = await this.members.changedAfter(
      sql,
      userId,
      revision,
      paging.tripKey,
      MAX_TRIPS_PER_PULL,
    );
    const markers = trips.flatMap(({ tripId, gone, copyId }) =>
      gone ? markerOf(tripId, gone, copyId) : [],
    );
    const pulledIn = ({ tripKey, joinedRevision }: Membership): number =>
      Math.max(
        joinedRevision > revision ? 0 : revision,
        tripKey === paging.tripKey ? paging.after : 0,
      );
    // A trip joined since the first page waits, as does any other change since then.
    const ranges = trips
      .filter(trip => !trip.gone && trip.joinedRevision <= upTo)
      .map(trip => ({ trip, after: pulledIn(trip) }));

    const room = MAX_RECORDS_PER_PULL - markers.length;
    const page = await this.records.list(sql, ranges, upTo, room + 1);
    const [next] = page.splice(room);
    const records = [...page.map(({ record }) => record), ...markers];
    const rest = next
      ? { tripKey: next.tripKey, after: next.revision - 1 }
      : trips.length === MAX_TRIPS_PER_PULL && { tripKey: trips.at(-1)!.tripKey + 1, after: 0 };
    return {
      records,
      position: rest ? { revision, paging: { upTo, ...rest } } : { revision: upTo },
    };
  }
}
