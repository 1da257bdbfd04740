import { Module } from '@nestjs/common';
import { OwnWritingService } from './own-writing.service.ts';
import { PostingLimitRepository } from './posting-limit.repository.ts';
import { PostsController } from './posts.controller.ts';
import { PostsRepository } from './posts.repository.ts';
import { PostsService } from './posts.service.ts';
import { RepliesRepository } from './replies.repository.ts';
import { ReportsRepository } from './reports.repository.ts';

@Module({
  controllers: [PostsController],
  providers: [
    OwnWritingService,
    PostingLimitRepository,
    PostsRepository,
    PostsService,
    RepliesRepository,
    ReportsRepository,
  ],
})
export class PostsModule {}
