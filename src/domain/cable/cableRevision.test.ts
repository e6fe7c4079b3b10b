import { applyCatalogueChanges } from "@/domain/catalogueChanges";
import {
  buildCable,
  buildCatalogue,
  buildLocation,
  getTimestamp,
} from "../../../test/support/builders";
import { createRevisionChanges, invertRevisions } from "./cableRevision";

const drawer = buildLocation();
const before = buildCable({ locationId: drawer.id });
const after = { ...before, locationId: null, updatedAt: getTimestamp(9) };
const move = { id: before.id, before, after };

function undoRevision(revision, cables, locations = [drawer]) {
  const catalogue = buildCatalogue({ cables, locations });
  return applyCatalogueChanges(
    catalogue,
    createRevisionChanges(invertRevisions([revision], catalogue)),
  ).cables;
}

it("restores every field of an edited cable", () => {
  expect(undoRevision(move, [after])).toEqual([before]);
});

it("restores a deleted cable", () => {
  expect(undoRevision({ id: before.id, before }, [])).toEqual([before]);
});

it("deletes a created cable", () => {
  expect(undoRevision({ id: after.id, after }, [after])).toEqual([]);
});

it("keeps a later change", () => {
  const starredCable = { ...after, favourite: true };

  expect(undoRevision(move, [starredCable])).toEqual([starredCable]);
});

it("does not restore a cable that was deleted later", () => {
  expect(undoRevision(move, [])).toEqual([]);
});

it("restores a cable that was only viewed later, with that view time", () => {
  const lastViewedAt = getTimestamp(10);

  expect(undoRevision(move, [{ ...after, lastViewedAt }])).toEqual([{ ...before, lastViewedAt }]);
});

it("does not move a cable back to a deleted location", () => {
  expect(undoRevision(move, [after], [])).toEqual([after]);
});
