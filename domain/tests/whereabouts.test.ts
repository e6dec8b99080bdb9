import { expect, test } from "vitest";
import { longWhereabouts, shortWhereabouts, whereaboutsInDistrict } from "../rules/whereabouts";

const BARE = { address: null, branch: null, neighbourhood: null, near_neighbourhood: null };
const venue = (known) => ({ ...BARE, district: "Kadıköy", ...known });

test.each([
  [{ address: "Moda Caddesi 42", branch: "Moda", neighbourhood: "Caferağa" }, "Moda Caddesi 42"],
  [{ branch: "Moda", neighbourhood: "Caferağa" }, "Moda"],
  [{ neighbourhood: "Caferağa", near_neighbourhood: "Osmanağa" }, "Caferağa"],
  [{ near_neighbourhood: "Osmanağa" }, "near Osmanağa"],
  [{ branch: "KADIKOY", near_neighbourhood: "Osmanağa" }, "near Osmanağa"],
])("the short form takes the most telling of %o", (known, landmark) => {
  expect(shortWhereabouts(venue(known), "en")).toBe(`${landmark} · Kadıköy`);
});

test("the longer forms say all that is known, and no name twice", () => {
  const full = venue({ address: "Moda Caddesi 42", branch: "Caferağa", neighbourhood: "caferaga" });
  expect(whereaboutsInDistrict(full, "en")).toBe("Moda Caddesi 42 · Caferağa");
  expect(longWhereabouts(full, "en")).toBe("Moda Caddesi 42, Caferağa, Kadıköy");
  const near = venue({ near_neighbourhood: "Osmanağa" });
  expect(longWhereabouts(near, "tr")).toBe("Osmanağa civarı, Kadıköy");
});

test("what is unknown leaves no separator", () => {
  expect(shortWhereabouts(venue({}), "tr")).toBe("Kadıköy");
  expect(whereaboutsInDistrict(venue({}), "tr")).toBe("");
  expect(shortWhereabouts(venue({ district: "", branch: "Moda" }), "tr")).toBe("Moda");
  expect(longWhereabouts(venue({ district: "" }), "tr")).toBe("");
});
