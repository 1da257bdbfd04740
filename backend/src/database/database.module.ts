import { Global, Module } from '@nestjs/common';
import { Database } from './database.ts';
import { Sweeper } from './sweeper.ts';

@Global()
@Module({ providers: [Database, Sweeper], exports: [Database, Sweeper] })
export class DatabaseModule {}
