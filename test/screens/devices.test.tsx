import { screen } from "expo-router/testing-library";
import { buildCable, buildDevice } from "../support/builders";
import {
  chooseConnector,
  chooseOption,
  expectButton,
  expectText,
  getAccessibleName,
  pressButton,
  typeText,
} from "../support/interactions";
import { CURRENT_TIME, renderApp } from "../support/renderApp";

it("groups devices by kind", async () => {
  await renderApp("/devices", {
    devices: [buildDevice(), buildDevice([], { name: "Pixel", kind: "phone" })],
  });

  expect(screen.getAllByRole("heading").map((heading) => heading.props.children)).toEqual([
    "Devices",
    "Phones",
    "Laptops",
  ]);
});

it("counts the ports of a device and those without a cable", async () => {
  await renderApp("/devices", {
    cables: [buildCable()],
    devices: [buildDevice(["usb-c", "hdmi"])],
  });

  expectButton("Work laptop, 2 ports, 1 without a cable");
});

describe("the form", () => {
  async function saveNewDevice(editPorts) {
    const { repository } = await renderApp("/devices/new");
    await typeText("Name", "Work laptop");
    await chooseOption("Laptop");
    await editPorts();
    await pressButton("Save");
    return repository
      .getSnapshot()
      .devices[0].ports.map(({ connector, count }) => [connector, count]);
  }

  it("saves no port by default", async () => {
    expect(await saveNewDevice(async () => undefined)).toEqual([]);
  });

  it("raises the count when the same connector is chosen again", async () => {
    const ports = await saveNewDevice(async () => {
      await pressButton("Add USB-C port");
      await pressButton("Add port");
      await chooseConnector("USB-C");
      await pressButton("One more USB-C");
    });

    expect(ports).toEqual([["usb-c", 3]]);
  });

  it("removes a port", async () => {
    const ports = await saveNewDevice(async () => {
      await pressButton("Add USB-C port");
      await pressButton("Add HDMI port");
      await pressButton("Remove USB-C");
    });

    expect(ports).toEqual([["hdmi", 1]]);
  });

  it("offers no extension socket as a port", async () => {
    await renderApp("/devices/new");

    await pressButton("Add port");
    await typeText("Search connectors", "hdmi");

    expect(screen.getAllByRole("radio").map(getAccessibleName)).toEqual([
      "HDMI",
      "Mini HDMI",
      "Micro HDMI",
    ]);
  });

  it.each([
    ["", "Enter a name"],
    ["WORK LAPTOP", "You already have a device with this name"],
  ])("refuses the name %j", async (name, expectedMessage) => {
    await renderApp("/devices/new", { devices: [buildDevice()] });

    await typeText("Name", name);
    await pressButton("Save");

    expectText(expectedMessage);
  });

  it("asks for a kind instead of assuming one", async () => {
    await renderApp("/devices/new");
    await typeText("Name", "Lounge TV");

    await pressButton("Save");

    expectText("Choose a kind");
  });

  it("offers no mains plug as a port", async () => {
    await renderApp("/devices/new");
    await pressButton("Add port");

    await typeText("Search connectors", "mains");

    expectText("No connectors match");
  });

  it("keeps a stored mains port through an edit", async () => {
    const device = buildDevice(["mains-uk"]);
    const { repository } = await renderApp(`/devices/${device.id}/edit`, { devices: [device] });

    await pressButton("Save");

    expect(repository.getSnapshot().devices[0].ports).toEqual(device.ports);
  });

  it("asks before discarding an added port", async () => {
    await renderApp("/devices/new");
    await pressButton("Add USB-C port");

    await pressButton("Cancel");

    expectText("Discard your changes?");
  });
});

it("shows an edit on Device detail", async () => {
  await renderApp("/devices", { devices: [buildDevice()] });
  await pressButton(/^Work laptop/);

  await pressButton("Add ports");
  await pressButton("Add HDMI port");
  await pressButton("Save");

  expectText("Laptop · 1 port");
});

it("deletes a device after a confirmation and returns to the list", async () => {
  await renderApp("/devices", { devices: [buildDevice(["hdmi"])] });
  await pressButton(/^Work laptop/);
  await pressButton("Edit device");

  await pressButton("Delete device");
  await pressButton("Delete");

  expectText("No devices yet");
});

it("counts every port of a connector", async () => {
  const device = buildDevice(["hdmi"]);
  await renderApp("/devices", {
    devices: [{ ...device, ports: [{ ...device.ports[0], count: 3 }] }],
  });

  expectButton("Work laptop, 3 ports, 3 without a cable");
});

it("changes only updatedAt when a device is saved unedited", async () => {
  const device = buildDevice(["hdmi"]);
  const { repository } = await renderApp(`/devices/${device.id}/edit`, { devices: [device] });

  await pressButton("Save");

  expect(repository.getSnapshot().devices).toEqual([{ ...device, updatedAt: CURRENT_TIME }]);
});

it("flags the ports that have only faulty cables", async () => {
  await renderApp("/devices", {
    cables: [buildCable({ condition: "faulty" })],
    devices: [buildDevice(["usb-c"])],
  });

  expectButton("Work laptop, 1 port, 1 with only faulty cables");
});
