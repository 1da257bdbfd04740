import published from '@fawazahmed0/currency-api/v1/currencies/brl.json' with { type: 'json' };
import { Inject, Injectable, Logger } from '@nestjs/common';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { FxRepository } from './fx.repository.ts';
import { canFollow, fetchRates, readRates, type DatedRates } from './rate-source.ts';

const SNAPSHOT = readRates(published);
const REFRESH_MS = 3_600_000;
const RETRY_MS = 60_000;

@Injectable()
export class FxService {
  private readonly logger = new Logger(FxService.name);
  private refreshing: Promise<void> | undefined;
  private refreshAt = 0;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly repository: FxRepository,
  ) {}

  async latest(): Promise<DatedRates> {
    if (this.settings.FX_URL && Date.now() >= this.refreshAt) {
      this.refreshAt = Date.now() + RETRY_MS;
      this.refreshing = this.refresh(this.settings.FX_URL);
    }
    await this.refreshing;
    return this.lastGood();
  }

  private async lastGood(): Promise<DatedRates> {
    const saved = await this.repository.read();
    return saved && saved.date >= SNAPSHOT.date ? saved : SNAPSHOT;
  }

  private async refresh(url: string): Promise<void> {
    try {
      const fetched = await fetchRates(url);
      if (canFollow(await this.lastGood(), fetched)) {
        await this.repository.save(fetched);
        this.refreshAt = Date.now() + REFRESH_MS;
      } else {
        this.logger.warn('FX_URL gave a future date or an unlikely dollar. The last rates stay.');
      }
    } catch (err) {
      this.logger.warn({ err, msg: 'FX_URL gave no usable rates. The last rates stay.' });
    }
  }
}
