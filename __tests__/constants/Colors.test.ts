import { Colors, getToneColors } from "@/constants/Colors";

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = Number.parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.040_45 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const ACCENTS = ["primary", "balloon", "success", "warning", "error"];

describe.each(Object.entries(Colors))("the %s palette", (_scheme, colors) => {
  test.each(["text", "secondaryText", ...ACCENTS])("%s is legible on screens and cards", (name) => {
    expect(getContrast(colors[name], colors.background)).toBeGreaterThanOrEqual(4.5);
    expect(getContrast(colors[name], colors.surface)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(ACCENTS)("text on a %s fill is legible", (name) => {
    expect(getContrast(colors.onAccent, colors[name])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...ACCENTS, "neutral"])("a %s badge is legible", (tone) => {
    const { container, content } = getToneColors(colors, tone);
    expect(getContrast(content, container)).toBeGreaterThanOrEqual(4.5);
  });
});
