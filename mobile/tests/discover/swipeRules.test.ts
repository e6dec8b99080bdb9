import { COMMIT_DISTANCE, FLICK, swipeOnRelease } from "@/components/discover/swipeRules";

it.each([
  ["carried right", [COMMIT_DISTANCE, 0, 0, 0], "like"],
  ["carried left", [-COMMIT_DISTANCE, 0, 0, 0], "skip"],
  ["carried up", [0, -COMMIT_DISTANCE, 0, 0], "save"],
  ["carried nearly far enough", [COMMIT_DISTANCE - 1, 0, 0, 0], null],
  ["carried down", [10, COMMIT_DISTANCE, 0, 0], "pass"],
  ["carried more left than down", [-150, 149, 0, 0], "skip"],
  ["flicked down", [0, FLICK.distance, 0, FLICK.speed], "pass"],
  ["carried more right than up", [150, -149, 0, 0], "like"],
  ["carried more up than right", [150, -151, 0, 0], "save"],
  ["flicked", [FLICK.distance, 0, FLICK.speed, 0], "like"],
  ["flicked too gently", [FLICK.distance, 0, FLICK.speed - 1, 0], null],
  ["twitched", [FLICK.distance - 1, 0, 3000, 0], null],
  ["carried right and thrown back", [150, 0, -FLICK.speed, 0], null],
])("a card that is %s", (_, release, answer) => {
  expect(swipeOnRelease(...release)).toBe(answer);
});
