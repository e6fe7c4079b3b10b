import { fireEvent, screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";
import { buildCable, buildLocation, buildRoomWithDrawer } from "../support/builders";
import {
  chooseConnector,
  chooseOption,
  expectButton,
  expectNoText,
  expectText,
  fillCableForm,
  getField,
  pressButton,
  pressButtonTwice,
  toggleCheckbox,
  typeText,
} from "../support/interactions";
import { CURRENT_TIME, renderApp } from "../support/renderApp";

const PREFILLED_FORM = "/cables/new?endA=usb-c&endB=hdmi";

function getSavedCable(repository) {
  return repository.getSnapshot().cables.at(-1);
}

async function openEditForm(overrides = {}, settings = {}) {
  const cable = buildCable(overrides);
  return { cable, ...(await renderApp(`/cables/${cable.id}/edit`, { cables: [cable], settings })) };
}

describe("a new cable", () => {
  it("is saved with every field, trimmed", async () => {
    const { drawer, locations } = buildRoomWithDrawer();
    const { repository } = await renderApp("/cables/new", { locations });

    await fillCableForm("USB-C", "Lightning", "2 m");
    await chooseOption("Blue");
    await chooseOption("Worn");
    await pressButton("Location, Unassigned");
    await chooseOption(/^Drawer 2/);
    await typeText("Name", " Bedside ");
    await typeText("Purpose", "Phone ");
    await chooseOption("Power");
    await typeText("Notes", "20 W\nBraided\n");
    await toggleCheckbox("Favourite");
    await pressButton("Save");

    expect(getSavedCable(repository)).toEqual(
      buildCable({
        id: expect.any(String),
        name: "Bedside",
        category: "power",
        endB: "lightning",
        lengthCm: 200,
        colour: "Blue",
        purpose: "Phone",
        condition: "worn",
        locationId: drawer.id,
        notes: "20 W\nBraided",
        favourite: true,
        createdAt: CURRENT_TIME,
        updatedAt: CURRENT_TIME,
        lastViewedAt: CURRENT_TIME,
      }),
    );
  });

  it("takes its category from end A", async () => {
    const { repository } = await renderApp("/cables/new?endA=hdmi&endB=usb-c");

    await chooseOption("1 m");
    await pressButton("Save");

    expect(getSavedCable(repository).category).toBe("hdmi");
  });

  it("shows the generated name as the placeholder", async () => {
    await renderApp(PREFILLED_FORM);

    expect(getField("Name")).toHaveProp("placeholder", "USB-C to HDMI");
  });

  it("swaps its ends", async () => {
    await renderApp(PREFILLED_FORM);

    await pressButton("Swap ends");

    expect(getField("Name")).toHaveProp("placeholder", "HDMI to USB-C");
  });

  it("takes a free-text colour", async () => {
    const { repository } = await renderApp(PREFILLED_FORM);

    await chooseOption("1 m");
    await chooseOption("Other colour");
    await typeText("Colour name", "Silver braid");
    await pressButton("Save");

    expect(getSavedCable(repository).colour).toBe("Silver braid");
  });

  it("brings back a typed colour after a swatch replaced it", async () => {
    await renderApp(PREFILLED_FORM);
    await chooseOption("Other colour");
    await typeText("Colour name", "Silver braid");
    await chooseOption("Blue");

    await chooseOption("Other colour");

    expect(getField("Colour name")).toHaveDisplayValue("Silver braid");
  });

  it("starts another with only the location kept", async () => {
    const drawer = buildLocation();
    await renderApp(`${PREFILLED_FORM}&locationId=${drawer.id}`, { locations: [drawer] });
    await chooseOption("2 m");
    await typeText("How many", "3");

    await pressButton("Save and add another");

    expectButton("Location, Drawer 2");
    expectButton("Choose end A");
    expect(getField("Length")).toHaveDisplayValue("");
    expect(getField("How many")).toHaveDisplayValue("1");
  });

  it("ignores route parameters that name nothing", async () => {
    await renderApp("/cables/new?endA=bogus&locationId=missing");

    expectButton("Choose end A");
    expectButton("Location, Unassigned");
  });

  it.each(["Save", "Save and add another"])(
    "is written once when %s is pressed twice",
    async (buttonName) => {
      const { repository } = await renderApp(PREFILLED_FORM);
      await chooseOption("1 m");

      await pressButtonTwice(buttonName);

      expect(repository.getSnapshot().cables).toHaveLength(1);
    },
  );
});

describe("validation", () => {
  it("shows no error before the first Save", async () => {
    await renderApp("/cables/new");

    await typeText("Length", "abc");

    expectNoText(/^Enter just/);
  });

  it("names each missing required field", async () => {
    await renderApp("/cables/new");

    await pressButton("Save");

    expectText("Choose a connector for end A");
    expectText("Choose a connector for end B");
    expectText("Enter a length, or choose Not measured");
  });

  it.each([
    ["Name", 80, "80"],
    ["Purpose", 120, "120"],
    ["Notes", 2000, "2,000"],
  ])(
    "keeps all of an overlong %s, with a counter and an error",
    async (label, limit, limitText) => {
      await renderApp(PREFILLED_FORM);
      const text = "a".repeat(limit + 1);

      await typeText(label, text);
      await pressButton("Save");

      expectText(`Use at most ${limitText} characters`);
      expectText(new RegExp(`1 / ${limitText}$`));
      expect(getField(label)).toHaveDisplayValue(text);
    },
  );

  it("scrolls to the first field with an error", async () => {
    await renderApp(PREFILLED_FORM);
    fireEvent(getField("Purpose"), "layout", { nativeEvent: { layout: { y: 700 } } });
    fireEvent(getField("Notes"), "layout", { nativeEvent: { layout: { y: 900 } } });
    await chooseOption("1 m");
    await typeText("Notes", "a".repeat(2001));
    await typeText("Purpose", "a".repeat(121));

    await pressButton("Save");

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 692, animated: true });
  });
});

describe("the pickers", () => {
  it("advance from end A to an empty end B", async () => {
    await renderApp("/cables/new");

    await pressButton("Choose end A");
    await chooseConnector("USB-A");

    expect(screen.getByRole("heading", { name: "End B" })).toBeOnTheScreen();
  });

  it("create a custom connector without losing the form", async () => {
    const { repository } = await renderApp("/cables/new?endA=usb-a");
    await chooseOption("1 m");

    await pressButton("Choose end B");
    await typeText("Search connectors", "Watch puck");
    await pressButton("Add this connector");
    await pressButton("Save");
    await pressButton("Save");

    expect(getSavedCable(repository)).toMatchObject({ name: "USB-A to Watch puck", lengthCm: 100 });
  });

  it("create a location without losing the form", async () => {
    const { repository } = await renderApp(PREFILLED_FORM);
    await chooseOption("1 m");

    await pressButton("Location, Unassigned");
    await pressButton("New location");
    await typeText("Location name", "Grey box");
    await pressButton("Save");
    await pressButton("Save");

    expect(getSavedCable(repository)).toMatchObject({
      lengthCm: 100,
      locationId: repository.getSnapshot().locations[0].id,
    });
  });
});

describe("an edited cable", () => {
  async function changeEndA() {
    await pressButton("End A, USB-C");
    await chooseConnector("Lightning");
    await pressButton("Save");
  }

  it("follows a changed end with its generated name and default category", async () => {
    const { repository } = await openEditForm({ name: "USB-C to USB-C" });

    await changeEndA();

    expect(getSavedCable(repository)).toMatchObject({
      name: "Lightning to USB-C",
      category: "lightning",
    });
  });

  it("keeps a chosen name and category when an end changes", async () => {
    const { repository } = await openEditForm({ category: "power" });

    await changeEndA();

    expect(getSavedCable(repository)).toMatchObject({ name: "Desk charger", category: "power" });
  });

  it("keeps exactly 100 cm when it is saved in imperial with the length untouched", async () => {
    const { repository, cable } = await openEditForm({ lengthCm: 100 }, { unit: "imperial" });

    await pressButton("Save");

    expect(getSavedCable(repository)).toEqual({ ...cable, updatedAt: CURRENT_TIME });
  });
});

describe("Cancel", () => {
  it("leaves an unchanged form at once", async () => {
    await renderApp("/cables/new");

    await pressButton("Cancel");

    expect(screen).toHavePathname("/");
  });

  it("keeps the input after Keep editing", async () => {
    await renderApp("/cables/new");
    await typeText("Name", "Spare");

    await pressButton("Cancel");
    await pressButton("Keep editing");

    expect(getField("Name")).toHaveDisplayValue("Spare");
  });

  it("leaves a changed form after Discard", async () => {
    await renderApp("/cables/new");
    await typeText("Name", "Spare");

    await pressButton("Cancel");
    await pressButton("Discard");

    expect(screen).toHavePathname("/");
  });
});
