import { stopScreenColors, themes } from './theme';

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = ([a, b]: string[]) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

test.each(Object.entries(themes))(
  'every pair of text and ground in the %s theme meets WCAG AA',
  (_, { colors, tones }) => {
    const plain = [colors.ground, colors.surface];
    const pairs = [
      [stopScreenColors.ink, stopScreenColors.ground],
      ...Object.values(tones).flatMap(({ soft, ink }) => [
        [colors.onSolid, ink],
        ...[ink, colors.ink, colors.muted, colors.action].flatMap((text) =>
          [soft, ...plain].map((ground) => [text, ground]),
        ),
      ]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
    expect(plain.filter((ground) => contrast([colors.outline, ground]) < 3)).toEqual([]);
  },
);
