import { actionGradient, palette } from "./tokens";

const TEXT_TONES = [
  "primary",
  "secondary",
  "muted",
  "accent",
  "info",
  "success",
  "warning",
  "danger",
];
const TINT_OPACITY = 0.14;

function parseChannels(hex) {
  return [1, 3, 5].map((index) => Number.parseInt(hex.slice(index, index + 2), 16) / 255);
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(TEXT_TONES)("%s text has a contrast of 4.5 on the lightest surface", (tone) => {
  expect(
    getContrastRatio(parseChannels(palette[tone]), parseChannels(palette.surfaceRaised)),
  ).toBeGreaterThanOrEqual(4.5);
});

it.each(TEXT_TONES)("%s text has a contrast of 4.5 on its own tint", (tone) => {
  const text = parseChannels(palette[tone]);
  const tint = parseChannels(palette.surface).map(
    (value, index) => value + (text[index] - value) * TINT_OPACITY,
  );

  expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(4.5);
});

it.each([...actionGradient, palette.warning, palette.danger])(
  "dark text has a contrast of 4.5 on %s",
  (background) => {
    expect(
      getContrastRatio(parseChannels(palette.onAccent), parseChannels(background)),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
