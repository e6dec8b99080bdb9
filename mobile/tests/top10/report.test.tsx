import { go, launch, press } from "../shell/harness";
import { screen } from "@testing-library/react-native";
import { aVenue } from "../support/fixtures";

it("files a report once, although its first answer is lost", async () => {
  const venue = aVenue();
  const filed = [];
  const routes = { "POST /reports": ({ body }) => ({ report: filed.push(body) }) };
  const server = await launch({ venues: [venue], routes });
  await go("Venue", { id: venue.id });
  await press("Report a problem");
  expect(screen.getByRole("button", { name: "Send report" })).toBeDisabled();
  await press("It has closed for good", "radio");

  server.fate = ({ path }) => (path === "/reports" ? "answer_lost" : "delivered");
  await press("Send report");
  expect(screen.getByRole("alert")).toBeOnTheScreen();
  server.fate = () => "delivered";
  await press("Send report");
  expect(filed).toMatchObject([{ venue_id: venue.id, reason: "closed" }]);
  expect(screen.queryByText("Send report")).toBeNull();
  expect(screen.getAllByText("Thanks, the team will check it.")[0]).toBeOnTheScreen();
});
