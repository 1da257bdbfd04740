import { Injectable } from '@nestjs/common';
import type { Health } from '@sulear/core/contract';
import { Database } from '../database/database.ts';
import { WorkerProcess } from '../fair/worker-process.ts';
import { CellFile } from '../map-data/cell-file.ts';
import { MapData } from '../map-data/map-data.ts';

@Injectable()
export class HealthService {
  constructor(
    private readonly database: Database,
    private readonly mapData: MapData,
    private readonly cells: CellFile,
    private readonly worker: WorkerProcess,
  ) {}

  async check(): Promise<Health> {
    await Promise.all([this.database.query('SELECT 1'), this.worker.ready()]);
    const { roads, build, tileBuild } = this.mapData;
    return { status: 'ok', roads, build, tileBuild, cellBuild: this.cells.build };
  }
}
