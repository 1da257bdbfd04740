import { beforeEach, expect, test } from 'vitest';
import { useProduct } from '../support/journey.ts';

const product = useProduct({ env: { POSTS_PER_EMAIL_PER_DAY: '100' } });

// Every account sees the one feed.
beforeEach(async () => void (await product.api.sql('DELETE FROM posts')));

test('acceptance check 12: Community', async () => {
  const author = await product.signedInPhone();
  await author.tap('Community');
  await author.tap('New Post');
  await author.field('Title').fill('Fuel at <b>Susques</b>');
  await author.field('Body').fill('Fill up before the pass.');
  await author.field('Country').selectOption('AR');
  await author.setOffline(true);
  await author.tap('Post');
  await author.see('No connection');
  expect(await author.accessibilityFaults()).toEqual([]);
  await author.setOffline(false);
  await author.tap('Post');
  await author.see('No replies');

  const reader = await product.signedInPhone();
  await reader.tap('Community');
  await reader.field('Country').selectOption('CL');
  await reader.see('Nothing here yet');
  await reader.field('Country').selectOption('AR');
  await reader.tap('Tips');
  await reader.tap(/Fuel at <b>Susques<\/b>/);
  await reader.tap('Reply');
  await reader.field('Your reply').fill('Cash only last week.');
  expect(await reader.accessibilityFaults()).toEqual([]);
  await reader.tap('Send');
  await reader.see('1 reply');
  expect(await reader.control('Delete post').count()).toBe(0);
  expect(await reader.accessibilityFaults()).toEqual([]);
  await reader.tap('Report post');
  await reader.tap('Report');
  await reader.see('The post was reported.');

  await author.tap('Settings');
  await author.tap('Community');
  await author.see('1 reply');
  expect(await author.accessibilityFaults()).toEqual([]);
  await author.tap(/Fuel at/);
  await author.see('Cash only last week.');
  await author.tap('Delete post');
  await author.tap('Delete');
  await author.see('Nothing here yet');

  await reader.tap('Reply');
  await reader.field('Your reply').fill('Too late.');
  await reader.tap('Send');
  await reader.see('This is no longer there.');
  await reader.tap('Close');
  await reader.tap('Discard');
  await reader.see('This post was deleted');

  await reader.tap('Settings');
  await reader.tap('Sign out');
  await reader.signIn();
  await reader.tap('Community');
  expect(await reader.field('Country').inputValue()).toBe('');
});

test('what is mended after a lost answer is there once, and its author can delete it', async () => {
  const phone = await product.signedInPhone();
  const readers = await Promise.all([1, 2, 3].map(() => product.api.signIn()));
  async function sendTwice(path, button, field, text) {
    const loseAnswer = route =>
      route.request().method() === 'POST'
        ? route.fetch().then(() => route.abort())
        : route.fallback();
    await phone.page.route(path, loseAnswer);
    await phone.field(field).fill(`${text}x`);
    await phone.tap(button);
    await phone.see('No connection');
    await phone.page.unroute(path);
    await phone.field(field).fill(text);
    await phone.tap(button);
    await phone.field(field).waitFor({ state: 'detached' });
  }
  await phone.tap('Community');
  await phone.tap('New Post');
  await phone.field('Body').fill('Who can tow me?');
  await sendTwice('**/posts', 'Post', 'Title', 'Stuck in Susques');
  const { posts } = (await readers[0].get('/posts')).body;
  expect(posts).toMatchObject([{ title: 'Stuck in Susques' }]);

  const path = `/posts/${posts[0].id}`;
  await readers[0].post(`${path}/replies`, { body: 'Cheap watches!' });
  await phone.tap(/Stuck in Susques/);
  await phone.tap('Reply');
  await sendTwice('**/replies', 'Send', 'Your reply', 'Call 11 91234-5678');
  await phone.see('2 replies');
  await phone.tap('Report reply');
  await phone.tap('Report');
  await expect.poll(() => product.api.sql('SELECT FROM reports')).toHaveLength(1);
  await phone.tap('Delete reply');
  await phone.tap('Delete');
  await phone.seeNo('91234-5678');

  // On a signal that hangs, closing asks first, and the late answer closes nothing else. The
  // request's time limit is lifted, since a slow machine would race it.
  await phone.page.evaluate(
    `void Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })`,
  );
  const hung = Promise.withResolvers();
  await phone.page.route('**/replies', route =>
    route.request().method() === 'POST' ? hung.resolve(route) : route.fallback(),
  );
  await phone.tap('Reply');
  await phone.field('Your reply').fill('A lorry towed me.');
  await phone.tap('Send');
  const request = await hung.promise;
  await phone.tap('Close');
  await phone.tap('Close anyway');
  await phone.control('Delete post').waitFor();
  await request.fallback();
  await phone.control('Delete reply').waitFor();

  await Promise.all(readers.map(reader => reader.post(`${path}/report`)));
  await phone.tap('Back');
  await phone.see('Your post was reported');
  expect(await phone.accessibilityFaults()).toEqual([]);
  await phone.tap('Delete post');
  await phone.tap('Delete');
  await phone.seeNo('Stuck in Susques');
  expect(await product.api.sql('SELECT FROM posts')).toEqual([]);
});

test('the feed pages back to its oldest post', async () => {
  const user = await product.api.signIn();
  for (let day = 1; day <= 25; day++) {
    await user.post('/posts', { kind: 'report', title: `Day ${day}.`, body: 'Wind.' });
  }
  const phone = await product.signedInPhone();
  await phone.tap('Community');
  await phone.text('Day 25.').hover();
  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 800);
      return phone.text('Day 1.').count();
    })
    .toBe(1);
});

test('a post past the daily limit stays in its form, which says why', async () => {
  const user = await product.api.signIn();
  const tip = { kind: 'tip', title: 'Vento', body: 'Saia cedo.' };
  await Promise.all(Array.from({ length: 100 }, () => user.post('/posts', tip)));
  const phone = await product.signedInPhone({ email: user.email });
  await phone.tap('Community');
  await phone.tap('New Post');
  await phone.field('Title').fill('One more');
  await phone.field('Body').fill('Fill up before the pass.');
  await phone.tap('Post');
  await phone.see('the limit of posts for 24 hours');
  expect(await phone.field('Title').inputValue()).toBe('One more');
});
