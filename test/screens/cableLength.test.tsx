import { buildCable, buildHdmiCable } from "../support/builders";
import {
  chooseOption,
  expectButton,
  expectChosen,
  expectToast,
  getField,
  getListedCableNames,
  pressButton,
  typeText,
} from "../support/interactions";
import { renderApp } from "../support/renderApp";

const PREFILLED_FORM = "/cables/new?endA=usb-c&endB=hdmi";

async function saveAndReadLength(repository) {
  await pressButton("Save");
  return repository.getSnapshot().cables.at(-1).lengthCm;
}

describe("after Save and add another", () => {
  it.each([
    ["a preset", "1 m", "cm"],
    ["the switch", "m", "m"],
  ])(
    "the unit that was set by %s with “%s” becomes %s",
    async (_control, optionName, expectedUnit) => {
      await renderApp(PREFILLED_FORM);
      await typeText("Length", "2");
      await chooseOption(optionName);

      await pressButton("Save and add another");

      expectChosen(expectedUnit);
    },
  );

  it("the toast names the length saved", async () => {
    await renderApp(PREFILLED_FORM);
    await typeText("Length", "20");

    await pressButton("Save and add another");

    expectToast("USB-C to HDMI · 20 cm");
  });
});

describe("switching the unit", () => {
  function openImperialForm(lengthCm) {
    return renderApp("/cables/cable/edit", {
      cables: [buildCable({ id: "cable", lengthCm })],
      settings: { unit: "imperial" },
    });
  }

  it("converts a stored length", async () => {
    await openImperialForm(182.88);

    await chooseOption("in");

    expect(getField("Length")).toHaveDisplayValue("72");
  });

  it("does not round a stored length", async () => {
    const { repository } = await openImperialForm(100);

    await chooseOption("ft");

    expect(await saveAndReadLength(repository)).toBe(100);
  });

  it("converts a preset", async () => {
    await renderApp(PREFILLED_FORM);
    await chooseOption("1.5 m");

    await chooseOption("cm");

    expect(getField("Length")).toHaveDisplayValue("150");
  });

  it("keeps a typed number", async () => {
    const { repository } = await renderApp(PREFILLED_FORM);
    await typeText("Length", "2");

    await chooseOption("m");

    expect(await saveAndReadLength(repository)).toBe(200);
  });
});

describe("Not measured", () => {
  const unmeasuredCable = buildCable({ id: "dongle", name: "Dongle", lengthCm: null });
  const cables = [unmeasuredCable, buildHdmiCable({ lengthCm: 300 })];

  it("stores a null length", async () => {
    const { repository } = await renderApp(PREFILLED_FORM);

    await chooseOption("Not measured");

    expect(await saveAndReadLength(repository)).toBeNull();
  });

  it("is replaced by a typed length", async () => {
    const { repository } = await renderApp("/cables/dongle/edit", { cables: [unmeasuredCable] });

    await typeText("Length", "15");

    expect(await saveAndReadLength(repository)).toBe(15);
  });

  it("shows no length in a row", async () => {
    await renderApp("/cables", { cables });

    expectButton("Dongle, USB-C to USB-C, Unassigned");
  });

  it("sorts last by length", async () => {
    await renderApp("/cables", { cables, settings: { listSort: "length" } });

    expect(getListedCableNames()).toEqual(["HDMI TV", "Dongle"]);
  });

  it.each([{ minLengthCm: 0 }, { maxLengthCm: 500 }])(
    "does not match the range %j",
    async (listFilters) => {
      await renderApp("/cables", { cables, settings: { listFilters } });

      expect(getListedCableNames()).toEqual(["HDMI TV"]);
    },
  );

  it("is counted beside the total length", async () => {
    await renderApp("/insights", { cables });

    expectButton("Total length, 3 m, 1 not measured");
  });
});
