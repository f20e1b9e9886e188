import { expect, it } from 'vitest';
import { parsePostMetadata } from '../../src/processing/posts/postMetadata.js';

it.each([
  [
    'Instagram',
    '1,234 likes, 5 comments - home.cook on March 3, 2026: "Lemon pasta". ',
    'home.cook',
  ],
  ['Instagram', 'home.cook on March 3, 2026: "Lemon pasta"', 'home.cook'],
  ['', '12K likes, 1 comment - Home Cook (@home.cook) on Instagram: “Lemon pasta”', 'Home Cook'],
  ['Home Cook on Instagram: "Lemon pasta"', '', 'Home Cook'],
  [
    'TikTok',
    '1.2M Likes, 40 Comments. TikTok video from Home Cook (@cook): “Lemon pasta”. original sound.',
    'Home Cook',
  ],
  ['Home Cook on TikTok', '120 likes, 4 comments. “Lemon pasta”', 'Home Cook'],
  ['Home Cook on TikTok', 'Lemon pasta', 'Home Cook'],
  ['Home Cook (@cook) on X', 'Lemon pasta', 'Home Cook'],
  ['Home Cook on X: "Lemon pasta" / X', '', 'Home Cook'],
])('reads the caption from title %j and description %j', (title, description, author) => {
  expect(parsePostMetadata({ title, description })).toEqual({ author, caption: 'Lemon pasta' });
});

it('prefers the caption that is not truncated', () => {
  const title = 'Home Cook on Instagram: "The “best”…"';
  const description = '5 likes, 0 comments - cook on May 1, 2026: "The "best" pasta\n1. Boil".';
  expect(parsePostMetadata({ title, description }).caption).toBe('The "best" pasta\n1. Boil');
});

it('reads a caption whose closing quotation mark was truncated', () => {
  const description = '5 likes, 0 comments - cook on May 1, 2026: "Lemon pasta with…';
  expect(parsePostMetadata({ description }).caption).toBe('Lemon pasta with…');
});

it.each([
  ['Login • Instagram', 'Welcome back to Instagram.'],
  ['Instagram', 'Create an account or log in to Instagram'],
  ['Home Cook (@cook) • Instagram photos and videos', '10 Followers, 20 Following, 3 Posts'],
  ['Home Cook on Instagram', '5 likes, 0 comments - cook on May 1, 2026'],
  ['TikTok - Make Your Day', 'Trends start here.'],
  ['Home Cook on TikTok', 'TikTok video from Home Cook (@cook). original sound.'],
  ['X. It’s what’s happening', 'From breaking news to sports.'],
  [undefined, undefined],
])('gives nothing for title %j and description %j', (title, description) => {
  expect(parsePostMetadata({ title, description })).toBeUndefined();
});
