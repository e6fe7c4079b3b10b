import { range } from "es-toolkit";
import { screen } from "expo-router/testing-library";
import {
  buildCable,
  buildConnector,
  buildDevice,
  buildHdmiCable,
  buildLocation,
} from "../support/builders";
import {
  chooseOption,
  expectButton,
  expectText,
  getStackedRouteNames,
  pressButton,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const workBag = buildLocation({ name: "Work bag", kind: "bag" });
const laptop = buildDevice(["usb-c", "usb-a"], { id: "laptop" });
const tv = buildDevice(["hdmi", "usb-a"], { id: "tv", name: "Lounge TV", kind: "display" });
const dongle = buildCable({ name: "Dongle", endB: "hdmi-socket", locationId: workBag.id });
const projectorLead = buildCable({ name: "Projector lead", endB: "hdmi" });

function renderCheck(cables, url = "/compatibility?deviceId=laptop&otherDeviceId=tv") {
  return renderApp(url, { cables, devices: [laptop, tv], locations: [workBag] });
}

describe.each([
  [
    [projectorLead, { ...projectorLead, id: "faulty", condition: "faulty" }],
    "You have a cable for picture",
    "Picture: 1 cable",
  ],
  [
    [dongle, buildHdmiCable()],
    "You have an adapter and a cable for picture",
    "Picture: with an adapter",
  ],
  [
    [{ ...projectorLead, condition: "faulty" }],
    "Only faulty cables for picture",
    "Picture: only faulty cables",
  ],
  [[], "No cable for picture", "Picture: no cable"],
])("status %#", (cables, verdict, pickerLine) => {
  it(`gives the verdict “${verdict}”`, async () => {
    await renderCheck(cables);

    expectText(verdict);
  });

  it(`gives the picker line “${pickerLine}”`, async () => {
    await renderCheck(cables, "/devices/laptop");

    await pressButton("Connect to another device");

    expect(screen.getByRole("radio", { name: `Lounge TV, ${pickerLine}` })).toBeOnTheScreen();
  });
});

it("omits the purpose from the verdict under Other", async () => {
  const connector = buildConnector();
  await renderApp("/compatibility?deviceId=watch&otherDeviceId=tv", {
    cables: [buildCable({ endA: connector.key, endB: "usb-a" })],
    connectors: [connector],
    devices: [buildDevice([connector.key], { id: "watch", kind: "other" }), tv],
  });

  expectText("You have a cable");
});

it("shows a route as two steps, the adapter first", async () => {
  await renderCheck([buildHdmiCable(), dongle]);

  const texts = screen
    .getAllByText(/^(Into|From there|Dongle|HDMI TV)/)
    .map((element) => element.props.children);

  expect(texts).toEqual(["Into Work laptop", "Dongle", "From there to Lounge TV", "HDMI TV"]);
});

it("counts identical cables in one row", async () => {
  await renderCheck(range(6).map((index) => ({ ...projectorLead, id: `lead-${index}` })));

  expectText("× 6");
});

it("warns about USB-A to USB-A", async () => {
  await renderCheck([buildCable({ endA: "usb-a", endB: "usb-a" })]);

  expectText("Don’t connect these: it can damage them");
});

it.each([
  [
    "Device detail",
    "/devices/laptop",
    "Connect to another device",
    ["(tabs)", "devices/[id]/index", "compatibility"],
  ],
  [
    "the check",
    "/compatibility?deviceId=laptop&otherDeviceId=tv",
    /^Second device/,
    ["(tabs)", "compatibility"],
  ],
])(
  "chooses a device that is added from the picker of %s",
  async (_origin, url, pickerButtonName, expectedStack) => {
    await renderCheck([], url);
    await pressButton(pickerButtonName);
    await pressButton("New device");

    await typeText("Name", "Wall charger");
    await chooseOption("Charger");
    await pressButton("Add USB-C port");
    await pressButton("Save");

    expectButton("Second device, Wall charger");
    expect(getStackedRouteNames()).toEqual(expectedStack);
  },
);
