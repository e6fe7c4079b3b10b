import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { advanceTime, expectNoRawText } from "./renderApp";

type Name = string | RegExp;

/** Two rounds, because React commits at the end of each, and a commit can start further work. */
export async function flushUpdates() {
  await advanceTime();
  await advanceTime();
  expectNoRawText();
}

async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export const pressButton = (name: Name) => pressControl("button", name);
export const chooseOption = (name: Name) => pressControl("radio", name);
export const toggleCheckbox = (name: Name) => pressControl("checkbox", name);
export const toggleSwitch = (name: Name) => pressControl("switch", name);
export const openTab = (name: string) =>
  pressControl(Platform.OS === "ios" ? "button" : "tab", new RegExp(`^${name}, (tab, )?\\d of 5$`));

/** Presses a button twice before any render or write can finish. */
export async function pressButtonTwice(name: Name) {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

export function getField(label: string) {
  return screen.getByLabelText(label);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await flushUpdates();
}

export async function searchCables(query: string) {
  await typeText("Search cables", query);
  await advanceTime(200);
}

/** Presses the tile of a connector in the open picker. A recent connector has two. */
export async function chooseConnector(label: string) {
  fireEvent.press(screen.getAllByRole("radio", { name: label })[0]);
  await flushUpdates();
}

/** Fills the required fields of the open cable form. */
export async function fillCableForm(endA = "USB-C", endB = "USB-C", lengthPreset = "1 m") {
  await pressButton("Choose end A");
  await chooseConnector(endA);
  await chooseConnector(endB);
  await chooseOption(lengthPreset);
}

/** Performs the accessibility action that stands for a swipe on the row named `name`. */
export async function performRowAction(name: Name, actionName: string) {
  const row = screen.getByRole("button", { name });
  expect(row.props.accessibilityActions).toEqual([{ name: actionName, label: actionName }]);
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } });
  await flushUpdates();
}

export function getAccessibleName(element) {
  return element.props.accessibilityLabel ?? element.props["aria-label"];
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the names of the starred cable rows on the current screen, in order. */
export function getListedCableNames() {
  return screen
    .queryAllByRole("checkbox", { name: /^Favourite / })
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((star) => getAccessibleName(star).replace("Favourite ", ""));
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).toBeNull();
}

export function expectButton(name: Name) {
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
}

export function expectChosen(name: Name) {
  expect(screen.getByRole("radio", { name })).toBeChecked();
}

/** Includes a toast behind a dialog, whose modality hides its siblings from queries. */
export function expectToast(text: Name) {
  expect(screen.getByRole("alert", { includeHiddenElements: true })).toHaveTextContent(text, {
    exact: false,
  });
}

/** Returns the names of the screens in the root stack, from the bottom up. */
export function getStackedRouteNames() {
  return screen.getRouterState().routes[0].state.routes.map(({ name }) => name);
}
