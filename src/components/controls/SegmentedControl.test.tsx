import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { SegmentedControl } from "./SegmentedControl";

// A browser lays such a view out on one line, so no browser test can see this fault.
it("wraps its segments in a view without the border or padding that makes Yoga break the line", () => {
  render(
    <SegmentedControl
      label="Unit"
      options={["cm", "m"]}
      labels={{ cm: "cm", m: "m" }}
      value="cm"
      onChange={jest.fn()}
    />,
  );

  const [wrappingView] = screen.toJSON().children;

  expect(StyleSheet.flatten(wrappingView.props.style)).toEqual({
    flexDirection: "row",
    flexWrap: "wrap",
  });
});
