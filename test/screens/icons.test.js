import { render, screen } from "@testing-library/react-native";
import { Glyph } from "@/components/ui/Glyph";
import * as icons from "@/components/ui/icons";

const drawnBy = (icon) => {
  render(<Glyph icon={icon} size={24} color="black" />);
  return screen.root.findAll(({ type }) => /^RNSVG(?!Svg|Group)/.test(type));
};

test("every icon draws its paths as one view, and each other shape as its own", () => {
  for (const [name, icon] of Object.entries(icons)) {
    const shapes = icon.node.map(([shape]) => shape);
    const others = shapes.filter((shape) => shape !== "path");
    expect([name, drawnBy(icon).length]).toEqual([name, others.length + Number(shapes.includes("path"))]);
  }
});

test("a path that begins with a relative move doesn't start where the one before it ended", () => {
  expect(drawnBy(icons.XIcon).map(({ props }) => props.d)).toEqual(["M0 0M18 6 6 18M0 0m6 6 12 12"]);
});
