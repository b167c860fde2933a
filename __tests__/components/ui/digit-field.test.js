import { extractDigits } from '@/components/ui/digit-field';

it.each([
  '481062',
  '481 062',
  ' 481-062\n',
  '４８１０６２',
  'For 10 minutes, your code is 481062.',
])('extracts the code from %j', (text) => {
  expect(extractDigits(text, 6)).toBe('481062');
});
