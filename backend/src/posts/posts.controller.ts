import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiCreatedResponse, ApiOkResponse, ApiOperation } from '@nestjs/swagger';
import {
  feedPageSchema,
  feedQuerySchema,
  newPostSchema,
  newReplySchema,
  ownWritingPageSchema,
  ownWritingQuerySchema,
  ownWritingSchema,
  pageQuerySchema,
  postSchema,
  repliesPageSchema,
  replySchema,
  type Post as CommunityPost,
  type FeedPage,
  type FeedQuery,
  type NewPost,
  type NewReply,
  type OwnWriting,
  type OwnWritingPage,
  type PageQuery,
  type RepliesPage,
  type Reply,
} from '@sulear/core/contract';
import { z } from 'zod';
import { UserId } from '../http/session.decorators.ts';
import { OwnWritingService } from './own-writing.service.ts';
import { PostsService } from './posts.service.ts';

const PostId = (): ParameterDecorator => Param('id', { schema: z.guid() });
const ReplyId = (): ParameterDecorator => Param('replyId', { schema: z.guid() });

@Controller('posts')
export class PostsController {
  constructor(
    private readonly posts: PostsService,
    private readonly own: OwnWritingService,
  ) {}

  @Get()
  @ApiOperation({ summary: 'A page of the feed, newest first' })
  @ApiOkResponse({ standardSchema: feedPageSchema })
  feed(@Query({ schema: feedQuerySchema }) query: FeedQuery): Promise<FeedPage> {
    return this.posts.feed(query);
  }

  @Post()
  @ApiOperation({ summary: 'Publish a post' })
  @ApiCreatedResponse({ standardSchema: postSchema })
  publish(
    @UserId() userId: string,
    @Body({ schema: newPostSchema }) post: NewPost,
  ): Promise<CommunityPost> {
    return this.posts.publish(userId, post);
  }

  @Get('mine')
  @ApiOperation({ summary: 'Your posts and replies, hidden ones too, whole or in pages' })
  @ApiOkResponse({ standardSchema: ownWritingPageSchema })
  mine(
    @UserId() userId: string,
    @Query({ schema: ownWritingQuerySchema }) { cursor }: PageQuery,
  ): Promise<OwnWritingPage> {
    return cursor === undefined ? this.own.whole(userId) : this.own.page(userId, cursor);
  }

  @Get('mine/hidden')
  @ApiOperation({ summary: 'Your newest posts and replies that reports have hidden' })
  @ApiOkResponse({ standardSchema: ownWritingSchema })
  hidden(@UserId() userId: string): Promise<OwnWriting> {
    return this.own.hidden(userId);
  }

  @Get(':id')
  @ApiOperation({ summary: 'One post' })
  @ApiOkResponse({ standardSchema: postSchema })
  read(@PostId() id: string): Promise<CommunityPost> {
    return this.posts.read(id);
  }

  @Delete(':id')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete your own post, with its replies' })
  remove(@UserId() userId: string, @PostId() id: string): Promise<void> {
    return this.posts.remove(userId, id);
  }

  @Get(':id/replies')
  @ApiOperation({ summary: "A page of a post's replies, oldest first" })
  @ApiOkResponse({ standardSchema: repliesPageSchema })
  listReplies(
    @PostId() id: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<RepliesPage> {
    return this.posts.listReplies(id, cursor);
  }

  @Post(':id/replies')
  @ApiOperation({ summary: 'Reply to a post' })
  @ApiCreatedResponse({ standardSchema: replySchema })
  reply(
    @UserId() userId: string,
    @PostId() id: string,
    @Body({ schema: newReplySchema }) reply: NewReply,
  ): Promise<Reply> {
    return this.posts.reply(userId, id, reply);
  }

  @Post(':id/report')
  @HttpCode(204)
  @ApiOperation({ summary: "Report someone else's post" })
  report(@UserId() userId: string, @PostId() id: string): Promise<void> {
    return this.posts.report(userId, id);
  }

  @Delete(':id/replies/:replyId')
  @HttpCode(204)
  @ApiOperation({ summary: 'Delete your own reply' })
  removeReply(
    @UserId() userId: string,
    @PostId() postId: string,
    @ReplyId() id: string,
  ): Promise<void> {
    return this.posts.removeReply(userId, postId, id);
  }

  @Post(':id/replies/:replyId/report')
  @HttpCode(204)
  @ApiOperation({ summary: "Report someone else's reply" })
  reportReply(
    @UserId() userId: string,
    @PostId() postId: string,
    @ReplyId() id: string,
  ): Promise<void> {
    return this.posts.reportReply(userId, postId, id);
  }
}
