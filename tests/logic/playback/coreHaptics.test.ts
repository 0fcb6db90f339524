import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fullOfPoints, piledEnvelopes } from '../../../dev/heavyPatterns';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { sampleContinuous } from '../../../src/utils/pattern/sampling';
import { sliceEvents } from '../../../src/utils/pattern/slice';
import { mixNotice } from '../../../src/utils/playback/coreHaptics/arrange';
import { mixEvents } from '../../../src/utils/playback/mix/mixEvents';
import { planCoreHaptics } from '../../../src/utils/playback/coreHaptics/plan';
import disabledEnvelope from '../../fixtures/awkward/disabled-envelope.json';
import tapsAndFade from '../../fixtures/awkward/taps-in-and-after-fade.json';
import { anyDraft, anyEvents } from '../support/arbitraries';
import { assertPlaysAsDrawn } from '../support/coreHapticsModel';

const layersOf = events => planCoreHaptics(events, 30).layers;
const fade = makeEvents(tapsAndFade.events);

describe('the Core Haptics plan', () => {
  test('plays any pattern as it is drawn', () => {
    fc.assert(fc.property(anyEvents(), events => assertPlaysAsDrawn(layersOf(events), events)));
  });

  test('plays any part of a pattern as it is drawn', () => {
    const seconds = fc.nat(2000).map(ms => ms / 1000);
    fc.assert(
      fc.property(anyEvents(), seconds, seconds, (events, a, b) => {
        fc.pre(a !== b);
        const [from, to] = [Math.min(a, b), Math.max(a, b)];
        assertPlaysAsDrawn(layersOf(sliceEvents(events, from, to)), events, from, to);
      }),
    );
  });

  test('plays any pile of shaped events as their capped sum', () => {
    const pile = fc.array(anyDraft(0.5), { minLength: 50, maxLength: 80 });
    fc.assert(
      fc.property(pile, fc.constantFrom(0.05, 0.15, 1), (drafts, scale) => {
        const events = makeEvents(
          drafts.map(draft => ({
            ...draft,
            type: 'continuous',
            duration: draft.duration + 0.3,
            intensity: draft.intensity * scale,
          })),
        );
        fc.pre(mixNotice(events) !== null);
        const layers = layersOf(events);
        expect(layers.filter(layer => layer.curves.length > 0)).toHaveLength(16);
        assertPlaysAsDrawn(layers, events);
      }),
      { numRuns: 30 },
    );
  });

  test.each([
    ['one long event', fullOfPoints(30, 1, 1), 1],
    ['256 events in a row', fullOfPoints(0.1, 1), 2],
    ['256 events in a pile', fullOfPoints(3, 1), 16],
  ])('carries 8,192 points in %s', (_, events, layerCount) => {
    expect(layersOf(events)).toHaveLength(layerCount);
    assertPlaysAsDrawn(layersOf(events), events);
  });

  test('keeps taps clear of a fade, which is sent as 0, 1, sustain, sustain, 0', () => {
    const [taps, buzz] = layersOf(fade);
    expect(taps).toMatchObject({ events: [{ intensity: 1 }, { intensity: 0.6 }], curves: [] });
    expect(buzz.events).toMatchObject([{ intensity: 0.8 }]);
    expect(buzz.curves[0].points.map(point => point.value)).toEqual([0, 1, 0.5, 0.5, 0]);
  });

  test('plays a disabled envelope flat', () => {
    expect(layersOf(makeEvents(disabledEnvelope.events))).toMatchObject([{ curves: [] }]);
  });

  test('leaves out silent events and keeps the duration', () => {
    const silent = makeEvents([{ type: 'transient', time: 1, intensity: 0 }]);
    expect(planCoreHaptics(silent, 1.03)).toEqual({ duration: 1.03, layers: [] });
  });

  test('tells of mixing from the 17th overlapping shaped event', () => {
    expect(mixNotice(piledEnvelopes(16, 1))).toBeNull();
    expect(mixNotice(piledEnvelopes(17, 1))).toContain('More than 16');
  });
});

test('a mix follows the intensity and the sharpness of the waveform', () => {
  const grid = { start: 0, step: 0.001, count: 2500 };
  fc.assert(
    fc.property(fc.array(anyDraft(0.5), { minLength: 2 }), drafts => {
      const events = makeEvents(drafts.map(draft => ({ ...draft, type: 'continuous' })));
      const drawn = sampleContinuous(events, grid);
      const mixed = sampleContinuous([mixEvents(events)], grid);
      const errors = drawn.intensity.map((level, i) =>
        Math.max(
          Math.abs(level - mixed.intensity[i]),
          level > 0.01 ? Math.abs(drawn.sharpness[i] - mixed.sharpness[i]) : 0,
        ),
      );
      expect(Math.max(...errors)).toBeLessThan(0.01);
    }),
  );
});

describe('the model of Core Haptics', () => {
  const [taps, buzz] = layersOf(fade);

  test('catches a fade that shares its player with taps', () => {
    const together = { events: [...taps.events, ...buzz.events], curves: buzz.curves };
    expect(() => assertPlaysAsDrawn([together], fade)).toThrow('transient event at 900 ms');
  });

  test('catches a curve that repeats the intensity of its event', () => {
    const points = buzz.curves[0].points.map(({ time, value }) => ({ time, value: value * 0.8 }));
    const literal = { ...buzz, curves: [{ ...buzz.curves[0], points }] };
    expect(() => assertPlaysAsDrawn([taps, literal], fade)).toThrow('continuous event at 0 ms');
  });

  test('catches a pile that lost its mixed layer', () => {
    const pile = piledEnvelopes(24, 1);
    expect(() => assertPlaysAsDrawn(layersOf(pile).slice(0, -1), pile)).toThrow('not played as drawn');
  });
});
