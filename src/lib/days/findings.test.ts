import { fatigue, pooledSides, standingOn, weakerSide } from './findings';

const scores = (...all) => all.map(score => ({ score, scoreVersion: score && 2 }));
const side = (count, edgeAngleDeg) => ({ count, edgeAngleDeg, radiusM: null, quality: 70 });

test('a day has faded only when its last third is lower by more than scores scatter', () => {
  expect(fatigue(scores(80, 78, 82, 70, 70, 70, 62, 66, 64))).toEqual({
    count: 3,
    first: 80,
    last: 64,
    trend: 'faded',
  });
  expect(fatigue(scores(80, 78, null, 70, 70, 72, 74)).trend).toBe('held');
  expect(fatigue(scores(50, 52, 60, 60, 70, 72)).trend).toBe('rose');
  expect(fatigue(scores(90, 80, 70, 60, 50))).toBeNull();
  expect(fatigue([{ score: 99, scoreVersion: 1 }, ...scores(90, 80, 70, 60, 50)])).toBeNull();
});

test('the weaker side has clearly less edge, over enough measured turns', () => {
  expect(weakerSide({ left: side(9, 30), right: side(9, 34) })).toEqual({
    side: 'left',
    degrees: 4,
  });
  expect(weakerSide({ left: side(9, 36), right: side(9, 30) })).toEqual({
    side: 'right',
    degrees: 6,
  });
  expect(weakerSide({ left: side(9, 31), right: side(9, 34) }).side).toBe('even');
  expect(weakerSide({ left: side(2, 10), right: side(9, 34) })).toBeNull();
  expect(weakerSide({ left: side(9, null), right: side(9, null) })).toBeNull();
});

test('days weigh by their turns, and one without a figure does not pull it to 0', () => {
  const days = [side(30, 20), side(10, 40), side(0, null)].map(left => ({
    left,
    right: side(0, null),
  }));
  const { left, right } = pooledSides(days);
  expect(left).toEqual({ count: 40, edgeAngleDeg: 25, radiusM: null, quality: 70 });
  expect(right.edgeAngleDeg).toBeNull();
});

test('a descent is the best on its piste only against scores on its own scales', () => {
  const visit = (startT, score, scoreVersion = score && 2) => ({
    runId: 'a',
    startT,
    endT: startT + 5,
    score,
    scoreVersion,
  });
  const visits = [visit(0, 95, 1), visit(10, 60), visit(20, null), visit(30, 70)];
  const at = t => standingOn(visits, { runId: 'a', t });
  expect(at(32)).toMatchObject({ nth: 4, best: true, rival: { score: 60 } });
  expect(at(12)).toMatchObject({ nth: 2, best: false, rival: { score: 70 } });
  expect(at(22)).toMatchObject({ nth: 3, best: false, rival: null });
  expect(at(2)).toMatchObject({ nth: 1, best: false, rival: null });
  expect(at(7)).toBeNull();
});
