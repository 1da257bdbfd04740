import { readFileSync } from 'node:fs';

export const PROMPTS = readFileSync(new URL('prompts.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter(line => line && !line.startsWith('#'))
  .map(line => {
    const [prompt, form, box, expected] = line.replace(/^\* /, '').split(' | ');
    const [days, country] = form.split(' ');
    const [south, north, west, east] = box.split(' ').map(Number);
    return {
      request: { prompt, vehicle: 'car', days: Number(days), country },
      onSample: line.startsWith('*'),
      isInRegion: ({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east,
      expected: expected?.split(', ') ?? [],
    };
  });
