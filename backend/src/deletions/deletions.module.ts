import { Module } from '@nestjs/common';
import { DeletionsRepository } from './deletions.repository.ts';
import { DeletionsService } from './deletions.service.ts';

@Module({ providers: [DeletionsRepository, DeletionsService] })
export class DeletionsModule {}
