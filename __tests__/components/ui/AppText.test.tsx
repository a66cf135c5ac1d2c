import { render, screen } from "@testing-library/react-native";
import { AppText } from "@/components/ui/AppText";

test("displayed text keeps a number with its unit", () => {
  render(<AppText>1,200 ft</AppText>);
  expect(screen.toJSON().children).toEqual(["1,200\u00a0ft"]);
});

test("text that can be copied keeps its plain spaces", () => {
  render(<AppText selectable>1,200 ft</AppText>);
  expect(screen.toJSON().children).toEqual(["1,200 ft"]);
});
