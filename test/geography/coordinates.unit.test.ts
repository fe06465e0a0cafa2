import { parseCoordinates } from '@safety/core/geography/coordinates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const expectNear = (lat, lng) => ({ lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) });

test.for([
  '-1.2864, 36.8172',
  '-1.2864,36.8172',
  '\u2066-1.28640, 36.81720\u2069',
  '\u200e-1.2864,\u200f 36.8172',
  ' −1.2864   36.8172 ',
  '-1,2864; 36,8172',
  '-1,2864 36,8172',
  '(-1.2864, 36.8172)',
  'Lat: -1.2864, Long: 36.8172',
  '1.2864s 36.8172e',
  '1.2864° S, 36.8172° E',
  `1°17'11.0"S 36°49'01.9"E`,
  '1°17’11”S 36°49’02”E',
  'S 1° 17.184 E 36° 49.032',
  '-١٫٢٨٦٤، ٣٦٫٨١٧٢',
  'geo:-1.2864,36.8172;u=10',
  'https://maps.example/maps/@-1.2864,36.8172,15z',
  'https://maps.example/maps/place/Depot/@-1.3,36.9,15z/data=!3d-1.2864!4d36.8172',
  'https://maps.example/?q=-1.2864%2C36.8172',
  'https://maps.example/?mlat=-1.2864&mlon=36.8172#map=15',
])('"%s" is read as Nairobi', (text) => {
  expect(parseCoordinates(text)).toEqual(expectNear(-1.2864, 36.8172));
});

test.for([
  ['12.00000, 30.00000', 12, 30],
  ['14.7N 17.4O', 14.7, -17.4],
  [`-0°30'00", -0°15'00"`, -0.5, -0.25],
])('"%s" is read as %d, %d', ([text, lat, lng]) => {
  expect(parseCoordinates(text)).toEqual(expectNear(lat, lng));
});

test.for([
  '',
  'Nairobi',
  '-1.2864',
  '12,5',
  '95.1, 10.2',
  '37M 257000 9857000',
  `1°77'S 36°49'E`,
  '36.8172E 1.2864S',
  `36°49'02"E 1°17'11"S`,
  'Long: 36.8172 Lat: -1.2864',
])('"%s" is refused instead of guessed', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('degrees, minutes and seconds are read exactly in every hemisphere', () => {
  const createAngleArbitrary = (maxDegrees, [positive, negative]) =>
    fc
      .tuple(fc.nat(maxDegrees), fc.nat(59), fc.nat(599), fc.boolean())
      .map(([degrees, minutes, tenths, isNegative]) => ({
        text: `${degrees}°${minutes}'${(tenths / 10).toFixed(1)}"${isNegative ? negative : positive}`,
        value: (degrees + minutes / 60 + tenths / 36_000) * (isNegative ? -1 : 1),
      }));
  const property = fc.property(
    createAngleArbitrary(89, 'NS'),
    createAngleArbitrary(179, 'EW'),
    (lat, lng) => {
      expect(parseCoordinates(`${lat.text} ${lng.text}`)).toEqual(expectNear(lat.value, lng.value));
    },
  );
  fc.assert(property, { seed: 1 });
});
