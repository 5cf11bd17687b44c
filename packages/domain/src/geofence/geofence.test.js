import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {computeDistanceM, resolveSite} from './geofence.js';

const pointArbitrary = fc.record({
  lat: fc.double({min: -90, max: 90, noNaN: true}),
  lng: fc.double({min: -180, max: 180, noNaN: true}),
});
const SITE = {name: 'North Office', lat: 0, lng: 0, radiusM: 200};
const matchErrorCode = code => expect.objectContaining({code});

describe('computeDistanceM', () => {
  test('returns 111.195 km for one degree of latitude', () => {
    expect(computeDistanceM({lat: 0, lng: 0}, {lat: 1, lng: 0})).toBeCloseTo(111195, 0);
  });

  test('takes the short way across the antimeridian', () => {
    expect(computeDistanceM({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995})).toBeCloseTo(111, 0);
  });

  test('is symmetric', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, (from, to) => {
        expect(computeDistanceM(from, to)).toBeCloseTo(computeDistanceM(to, from), 3);
      }),
    );
  });

  test('satisfies the triangle inequality', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, pointArbitrary, (from, via, to) => {
        const detourM = computeDistanceM(from, via) + computeDistanceM(via, to);
        expect(computeDistanceM(from, to)).toBeLessThanOrEqual(detourM + 1);
      }),
    );
  });
});

describe('resolveSite', () => {
  test('accepts a distance equal to radiusM', () => {
    const location = {lat: 0.001, lng: 0, accuracyM: 10};
    const site = {...SITE, radiusM: computeDistanceM(location, SITE)};

    expect(resolveSite([site], location).site).toBe(site);
  });

  test('skips a nearer site whose geofence does not contain the location', () => {
    const nearerSite = {...SITE, lat: 0.0016, radiusM: 50};

    expect(resolveSite([nearerSite, SITE], {lat: 0.001, lng: 0, accuracyM: 10}).site).toBe(SITE);
  });

  test('throws OUTSIDE_GEOFENCE when there is no site', () => {
    expect(() => resolveSite([], {lat: 0, lng: 0, accuracyM: 10})).toThrow(
      matchErrorCode('OUTSIDE_GEOFENCE'),
    );
  });
});
