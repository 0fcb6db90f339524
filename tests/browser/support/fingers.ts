/** Real touch input, through Chromium's own protocol. */
export function fingers(cdp) {
  const send = (type, points, timestamp) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ id, ...point })),
      timestamp,
    });
  const between = (a, b, part) => ({ x: a.x + (b.x - a.x) * part, y: a.y + (b.y - a.y) * part });

  const hand = {
    down: (point, timestamp) => send('touchStart', [point], timestamp),
    move: (point, timestamp) => send('touchMove', [point], timestamp),
    up: timestamp => send('touchEnd', [], timestamp),
    cancel: () => send('touchCancel', []),
    async tap(point) {
      await Promise.all([hand.down(point), hand.up()]);
    },
    async slide(from, to, steps = 6) {
      for (let step = 1; step <= steps; step++) await hand.move(between(from, to, step / steps));
    },
    /** Drags through each point in turn. */
    async drag(...points) {
      await hand.down(points[0]);
      for (let i = 1; i < points.length; i++) await hand.slide(points[i - 1], points[i]);
      await hand.up();
    },
    /** Takes two fingers through each of these distances apart. */
    async pinch({ x, y }, gaps, steps = 10) {
      const pair = gap => [-1, 1].map(side => ({ x: x + (side * gap) / 2, y }));
      await send('touchStart', pair(gaps[0]));
      for (let i = 1; i < gaps.length; i++) {
        for (let step = 1; step <= steps; step++)
          await send('touchMove', pair(gaps[i - 1] + ((gaps[i] - gaps[i - 1]) * step) / steps));
      }
      await hand.up();
    },
    send,
  };
  return hand;
}
