import { readFileSync } from 'node:fs';
import { expect } from 'vitest';
import { importFile } from '../../../src/utils/formats/importFile';
import { finishJob } from '../../../src/utils/job';
import { passedLimit } from '../../../src/utils/pattern/measure';
import { nameProblem } from '../../../src/utils/pattern/names';
import { makeEvents } from '../../../src/utils/pattern/repair';
import { meanErrors } from './players';

/** Imports bytes, text, or a value as its JSON. */
export function open(content, name = 'File.json') {
  const isRaw = typeof content === 'string' || content instanceof Uint8Array;
  return finishJob(importFile(name, Buffer.from(isRaw ? content : JSON.stringify(content))));
}

export const awkwardBytes = name => readFileSync(`tests/fixtures/awkward/${name}`);
export const openAwkward = name => open(awkwardBytes(name), name);
export const eventsOf = content => open(content).designs[0].events;
export const designOf = (...drafts) => ({ name: 'Design', events: makeEvents(drafts) });

export function expectValid({ designs }) {
  for (const { name, events } of designs) {
    expect(nameProblem(name)).toBeNull();
    expect(passedLimit(events)).toBeNull();
    // Through JSON, so that a NaN can't pass for equal.
    expect(JSON.parse(JSON.stringify(events))).toEqual(makeEvents(events));
  }
}

const parameterList = parameters =>
  Object.entries({ HapticIntensity: 1, HapticSharpness: 0.5, ...parameters }).map(
    ([ParameterID, ParameterValue]) => ({ ParameterID, ParameterValue }),
  );

export const ahap = (...Pattern) => ({ Version: 1, Pattern });

export const tap = (Time, parameters = {}) => ({
  Event: { EventType: 'HapticTransient', Time, EventParameters: parameterList(parameters) },
});

export const buzz = (Time, EventDuration, parameters = {}) => ({
  Event: { EventType: 'HapticContinuous', Time, EventDuration, EventParameters: parameterList(parameters) },
});

export const curve = (Time, points, ParameterID = 'HapticIntensityControl') => ({
  ParameterCurve: {
    ParameterID,
    Time,
    ParameterCurveControlPoints: points.map(([time, value]) => ({ Time: time, ParameterValue: value })),
  },
});

export const setting = (Time, ParameterValue, ParameterID = 'HapticIntensityControl') => ({
  Parameter: { ParameterID, Time, ParameterValue },
});

/** A .haptic clip from [time, amplitude, emphasis] and [time, frequency] rows. */
export const clip = (amplitudes, frequencies?) => ({
  version: { major: 1, minor: 0, patch: 0 },
  signals: {
    continuous: {
      envelopes: {
        amplitude: amplitudes.map(([time, amplitude, emphasis]) => ({ time, amplitude, emphasis })),
        frequency: frequencies?.map(([time, frequency]) => ({ time, frequency })),
      },
    },
  },
});

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Every transient to 1 ms and 0.001, and the continuous levels to a mean error of 0.01. */
export function expectSameFeel(actual, expected, options?) {
  expect(actual.taps).toHaveLength(expected.taps.length);
  expected.taps.forEach((wanted, index) => {
    for (const key of ['time', 'intensity', 'sharpness']) {
      expect(Math.abs(actual.taps[index][key] - wanted[key]), key).toBeLessThan(0.001);
    }
  });
  const errors = meanErrors(actual, expected, options);
  expect(errors.intensity).toBeLessThan(0.01);
  expect(errors.sharpness).toBeLessThan(0.01);
}
