import { Command, InvalidArgumentError } from 'commander';
import type { Post } from '@sulear/core/contract';
import { withDatabase } from './with-database.ts';

function readId(text: string): string {
  if (!/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text)) {
    throw new InvalidArgumentError('Give an id that "reports list" shows.');
  }
  return text;
}

function describe(post: Post): string {
  const heading = [post.id, post.createdAt, post.kind, post.countryCode].filter(Boolean).join('  ');
  // Indented and without control characters, a post can neither pass for another nor steer
  // the terminal.
  const text = [`By ${post.authorName}`, post.title, post.body]
    .flatMap(part => part.split(/\r?\n/))
    .map(line => `    ${line.replace(/[\p{Control}\p{Bidi_Control}]/gu, ' ')}`);
  return [heading, ...text].join('\n');
}

function confirm(existed: boolean, outcome: string): void {
  if (!existed) {
    throw new Error('No post has that id.');
  }
  console.log(outcome);
}

export const reportsCommand = new Command('reports').description('Review reported posts');

reportsCommand
  .command('list')
  .description('Show the posts that reports have hidden, oldest first')
  .action(() =>
    withDatabase(async database => {
      const { PostsRepository } = await import('../posts/posts.repository.ts');
      const posts = await new PostsRepository(database).listHidden();
      console.log(posts.map(describe).join('\n\n') || 'No post is waiting for review.');
    }),
  );

reportsCommand
  .command('restore')
  .description('Show a post again, and dismiss its reports')
  .argument('<id>', "the post's id", readId)
  .action((id: string) =>
    withDatabase(async database => {
      const { ReportsRepository } = await import('../posts/reports.repository.ts');
      confirm(await new ReportsRepository(database).dismiss(id), 'The post is back in the feed.');
    }),
  );

reportsCommand
  .command('remove')
  .description('Delete a post and its replies for good')
  .argument('<id>', "the post's id", readId)
  .action((id: string) =>
    withDatabase(async database => {
      const { PostsRepository } = await import('../posts/posts.repository.ts');
      confirm(await new PostsRepository(database).remove(id), 'The post is deleted.');
    }),
  );
