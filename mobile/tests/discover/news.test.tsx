import { launch, press } from "../shell/harness";
import { screen } from "@testing-library/react-native";
import { navigationRef } from "@/navigation/navigationRef";
import { currentApp } from "../support/app";
import { someVenues } from "../support/fixtures";

async function comeBack(server) {
  screen.unmount();
  await launch({ server });
}

it("says once that a liked place has entered a Top 10, and leads to that list", async () => {
  const server = await launch();
  for (const answer of ["Like", "Like", "Skip"]) await press(answer);
  server.venues[0].ranks = { trend: 11, all_time: null };
  server.venues[1].ranks = { trend: 2, all_time: 10 };
  server.venues[2].ranks = { trend: 1, all_time: 1 };
  await comeBack(server);
  await press("Your pick Venue 2 is now #10 in Meyhane");
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: "Top10",
    params: { view: "all_time" },
  });
  expect(currentApp().device.preferences.getState().top10CategoryByCity).toEqual({
    izmir: "meyhane",
  });
  await comeBack(server);
  expect(screen.queryByTestId("news-line")).toBeNull();
});

it("says nothing of a place that was in its list when it was liked", async () => {
  const server = await launch({ venues: someVenues(3, { ranks: { trend: 3, all_time: null } }) });
  await press("Like");
  await comeBack(server);
  expect(screen.queryByTestId("news-line")).toBeNull();
});
