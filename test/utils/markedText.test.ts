import { splitMarkedText } from '@/utils/markedText';

test('returns unmarked text as one segment', () => {
  expect(splitMarkedText('salt', [])).toEqual([{ content: 'salt', tone: undefined }]);
});

test('splits at unordered marks that touch both ends of the text', () => {
  const segments = splitMarkedText('lard, E120', [
    { start: 6, end: 10, tone: 'warning' },
    { start: 0, end: 4, tone: 'danger' },
  ]);
  expect(segments).toEqual([
    { content: 'lard', tone: 'danger' },
    { content: ', ', tone: undefined },
    { content: 'E120', tone: 'warning' },
  ]);
});

test('prefers the danger tone where marks overlap', () => {
  const segments = splitMarkedText('pork gelatine', [
    { start: 0, end: 13, tone: 'warning' },
    { start: 0, end: 4, tone: 'danger' },
  ]);
  expect(segments).toEqual([
    { content: 'pork', tone: 'danger' },
    { content: ' gelatine', tone: 'warning' },
  ]);
});
