import { layOutCallouts } from '../callout-layout';

describe('layOutCallouts', () => {
  const anchor = { x: 200, y: 200 };

  it('puts a callout above its marker', () => {
    expect(layOutCallouts([anchor], [anchor])[0]?.y).toBeLessThan(anchor.y);
  });

  it('puts a callout below its marker when another marker is above', () => {
    const [callout] = layOutCallouts([anchor], [anchor, { x: 220, y: 150 }]);

    expect(callout?.y).toBeGreaterThan(anchor.y);
  });

  it('leaves out a callout when earlier ones take both sides', () => {
    const anchors = ['first', 'second', 'third'].map((id) => ({ ...anchor, id }));

    expect(layOutCallouts(anchors, []).map(({ id }) => id)).toEqual(['first', 'second']);
  });
});
