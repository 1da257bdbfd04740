import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import type { DatedRates } from './rate-source.ts';

@Injectable()
export class FxRepository {
  constructor(private readonly database: Database) {}

  async read(): Promise<DatedRates | undefined> {
    const { rows } = await this.database.query<DatedRates>(
      `SELECT to_char(published_on, 'YYYY-MM-DD') AS date, rates FROM fx_rates`,
    );
    return rows[0];
  }

  /** Leaves alone newer rates, which another copy of the API may have just saved. */
  async save({ date, rates }: DatedRates): Promise<void> {
    await this.database.query(
      `INSERT INTO fx_rates (published_on, rates) VALUES ($1, $2)
       ON CONFLICT (only_row) DO UPDATE SET published_on = $1, rates = $2
       WHERE fx_rates.published_on <= $1`,
      [date, rates],
    );
  }
}
