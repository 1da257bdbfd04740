import { Global, Module } from '@nestjs/common';
import { WorkerProcess } from './worker-process.ts';

@Global()
@Module({ providers: [WorkerProcess], exports: [WorkerProcess] })
export class FairModule {}
