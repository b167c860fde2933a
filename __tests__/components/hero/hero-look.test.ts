import { defaultAppearance } from '@/components/hero/appearance-options';
import { getHeroLook } from '@/components/hero/hero-look';

describe('getHeroLook', () => {
  it.each([
    [8, false],
    [9, true],
  ])('at age %i sets isOlder to %s', (age, expected) => {
    expect(getHeroLook({ age }).isOlder).toBe(expected);
  });

  it('gives a hero with an appearance no animal head', () => {
    expect(getHeroLook({ age: 5, appearance: defaultAppearance }).animal).toBeUndefined();
  });

  it('selects the animal by heroIndex when there is no childId', () => {
    const animals = [0, 1, 2, 3].map((heroIndex) => getHeroLook({ age: 5 }, heroIndex).animal);

    expect(animals).toEqual(['fox', 'bear', 'rabbit', 'cat']);
  });

  it('keeps the look of a child at any heroIndex', () => {
    const hero = { childId: '0b9c6a52-51f7-4c0e-9d55-6f0f4f6f7a11', age: 5 };

    expect(getHeroLook(hero, 3)).toEqual(getHeroLook(hero, 0));
  });

  it('gives 32 consecutive heroes different combinations of animal and clothing', () => {
    const looks = Array.from({ length: 32 }, (_, heroIndex) => getHeroLook({ age: 5 }, heroIndex));

    expect(new Set(looks.map(({ animal, top }) => `${animal} ${top}`)).size).toBe(32);
  });

  it.each(['skinTone', 'hairStyle', 'hairColor', 'clothingColor'])(
    'uses the default for an unknown %s',
    (field) => {
      const look = getHeroLook({
        age: 5,
        appearance: { ...defaultAppearance, [field]: 'unknown' },
      });

      expect(look).toEqual(getHeroLook({ age: 5, appearance: defaultAppearance }));
    },
  );
});
