import { render } from '@testing-library/react-native';

import { defaultAppearance, hairColors } from '@/components/hero/appearance-options';
import { HeroAvatar } from '@/components/hero/hero-avatar';
import { HeroFigure } from '@/components/hero/hero-figure';
import type { HeroIdentity } from '@/components/hero/hero-look';

const hero = { age: 5, appearance: defaultAppearance };
const editedHero = { age: 5, appearance: { ...defaultAppearance, hairColor: hairColors[0].id } };

describe.each([
  ['HeroAvatar', (identity: HeroIdentity) => <HeroAvatar hero={identity} size={56} />],
  [
    'HeroFigure',
    (identity: HeroIdentity) => (
      <HeroFigure hero={identity} pose="wave" mood="happy" height={200} />
    ),
  ],
])('%s', (_, createElement) => {
  it('redraws when the appearance changes', () => {
    const view = render(createElement(hero));
    const initialTree = JSON.stringify(view.toJSON());

    view.rerender(createElement(editedHero));

    expect(JSON.stringify(view.toJSON())).not.toBe(initialTree);
  });
});
