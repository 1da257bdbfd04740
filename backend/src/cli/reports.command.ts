import { Command, InvalidArgumentError } from 'commander';
import type { Post, Reply } from '@sulear/core/contract';
import type { PostsRepository } from '../posts/posts.repository.ts';
import type { RepliesRepository } from '../posts/replies.repository.ts';
import type { ReportsRepository } from '../posts/reports.repository.ts';
import { withDatabase } from './with-database.ts';

function readId(text: string): string {
  if (!/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text)) {
    throw new InvalidArgumentError('Give an id that "reports list" shows.');
  }
  return text;
}

function describe(item: Post | Reply): string {
  const facts = 'title' in item ? [item.kind, item.countryCode] : ['reply'];
  const heading = [item.id, item.createdAt, ...facts].filter(Boolean).join('  ');
  // Indented and without control characters, a text can neither pass for another nor steer
  // the terminal.
  const text = [`By ${item.authorName}`, ...('title' in item ? [item.title] : []), item.body]
    .flatMap(part => part.split(/\r?\n/))
    .map(line => `    ${line.replace(/[\p{Control}\p{Bidi_Control}]/gu, ' ')}`);
  return [heading, ...text].join('\n');
}

interface Community {
  posts: PostsRepository;
  replies: RepliesRepository;
  reports: ReportsRepository;
}

/** Prints what `work` gives. It gives false when it finds nothing of its id. */
function review(work: (community: Community) => Promise<string | false>): Promise<void> {
  return withDatabase(async database => {
    const { PostsRepository } = await import('../posts/posts.repository.ts');
    const { RepliesRepository } = await import('../posts/replies.repository.ts');
    const { ReportsRepository } = await import('../posts/reports.repository.ts');
    const outcome = await work({
      posts: new PostsRepository(database),
      replies: new RepliesRepository(database),
      reports: new ReportsRepository(database),
    });
    if (!outcome) {
      throw new Error('No post or reply has that id.');
    }
    console.log(outcome);
  });
}

export const reportsCommand = new Command('reports').description(
  'Review reported posts and replies',
);

reportsCommand
  .command('list')
  .description('Show the posts, then the replies, that reports have hidden, oldest first')
  .option('--all', 'also those with too few reports to be hidden', false)
  .action(({ all }: { all: boolean }) =>
    review(async ({ posts, replies }) => {
      const waiting = [...(await posts.listForReview(all)), ...(await replies.listForReview(all))];
      return waiting.map(describe).join('\n\n') || 'No post or reply is waiting for review.';
    }),
  );

reportsCommand
  .command('restore')
  .description('Show a post or reply again, and dismiss its reports')
  .argument('<id>', 'its id', readId)
  .action((id: string) =>
    review(async ({ reports }) =>
      (await reports.dismiss('posts', id))
        ? 'The post is back in the feed.'
        : (await reports.dismiss('replies', id)) && 'The reply is back under its post.',
    ),
  );

reportsCommand
  .command('remove')
  .description('Delete for good a reply, or a post and its replies')
  .argument('<id>', 'its id', readId)
  .action((id: string) =>
    review(async ({ posts, replies }) =>
      (await posts.remove(id))
        ? 'The post is deleted.'
        : (await replies.remove(id)) && 'The reply is deleted.',
    ),
  );
