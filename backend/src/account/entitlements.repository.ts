import { Injectable } from '@nestjs/common';
import type { Plan } from '@sulear/core/contract';
import { Database } from '../database/database.ts';

export interface Grant {
  plan: Plan;
  inTrial: boolean;
  expiresAt: Date;
}

@Injectable()
export class EntitlementsRepository {
  constructor(private readonly database: Database) {}

  async find(userId: string): Promise<Grant | undefined> {
    const { rows } = await this.database.query<Grant>(
      `SELECT plan, in_trial AS "inTrial", expires_at AS "expiresAt"
       FROM entitlements WHERE user_id = $1`,
      [userId],
    );
    return rows[0];
  }

  async put(userId: string, { plan, inTrial, expiresAt }: Grant): Promise<void> {
    await this.database.query(
      `INSERT INTO entitlements (user_id, plan, in_trial, expires_at)
       SELECT id, $2, $3, $4 FROM users WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (user_id) DO UPDATE SET plan = $2, in_trial = $3, expires_at = $4`,
      [userId, plan, inTrial, expiresAt],
    );
  }

  async remove(userId: string): Promise<void> {
    await this.database.query('DELETE FROM entitlements WHERE user_id = $1', [userId]);
  }
}
