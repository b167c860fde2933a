import { fireEvent, render, screen } from '@testing-library/react-native';

import { SceneView } from '@/components/scene/scene-view';

import { createScene, createSceneHeroes, heroes } from './scene-fixtures';

const scene = createScene({
  heroes: createSceneHeroes(2),
  companion: { id: 'fox', expression: 'happy' },
  prop: 'lantern',
});

function resizeView(width: number, height: number) {
  fireEvent(screen.getByRole('image'), 'layout', { nativeEvent: { layout: { width, height } } });
}

function countHeroes() {
  return JSON.stringify(screen.toJSON()).match(/"type":"RNSVGSvgView\w*"/g)?.length ?? 0;
}

describe('SceneView', () => {
  it('is one image to screen readers, named by the description', () => {
    render(<SceneView scene={scene} heroes={heroes} />);
    resizeView(390, 390);

    expect(screen.getByRole('image')).toHaveAccessibleName(scene.description);
  });

  it.each([false, true])('draws the heroes once measured, with isAnimated %s', (isAnimated) => {
    render(<SceneView scene={scene} heroes={heroes} isAnimated={isAnimated} />);
    resizeView(390, 520);

    expect(countHeroes()).toBe(2);
  });

  it('keeps its picture when it measures zero', () => {
    render(<SceneView scene={scene} heroes={heroes} />);
    resizeView(390, 390);
    const measuredTree = JSON.stringify(screen.toJSON());

    resizeView(0, 0);

    expect(JSON.stringify(screen.toJSON())).toBe(measuredTree);
  });
});
