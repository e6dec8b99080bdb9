import type { RouteProp } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useCity } from "@/components/city/useCity";
import { useDevice } from "@/data/hooks";
import { useSharedList } from "@/data/reads/lists";
import { useVenue } from "@/data/reads/venue";
import { FirstLaunchScreen } from "@/screens/FirstLaunchScreen";
import { guardScreen } from "./guardScreen";
import type { StackParams } from "./routes";

type Route = { [Name in keyof StackParams]: RouteProp<StackParams, Name> }[keyof StackParams];
type Layout = { route: Route; children: ReactNode };

/** What the server's pages link to. Someone who comes for one of these is not asked for a city. */
const LINKED: readonly Route["name"][] = ["Venue", "SharedList", "Top10Link", "Email"];

function useChooseCity(city?: string): null {
  const { preferences } = useDevice();
  useEffect(() => {
    if (city) preferences.setState({ city });
  }, [city, preferences]);
  return null;
}

const CityOfVenue = ({ id }: { id: string }) => useChooseCity(useVenue(id).data?.city);

const CityOfList = ({ token }: { token: string }) =>
  useChooseCity(useSharedList(token).data?.venues.find(({ status }) => status === "active")?.city);

/** Until there is a city, a linked screen takes its own, and any other asks for one. */
function CityGate({ route, children }: Layout) {
  const isNewcomer = !useCity();
  const named = useCity(route.name === "PlacesYouKnow" ? route.params?.city : undefined);
  useChooseCity(isNewcomer ? named?.slug : undefined);
  if (isNewcomer && !named && !LINKED.includes(route.name)) return <FirstLaunchScreen />;
  return (
    <>
      {isNewcomer && route.name === "Venue" && <CityOfVenue id={route.params.id} />}
      {isNewcomer && route.name === "SharedList" && <CityOfList token={route.params.token} />}
      {children}
    </>
  );
}

export const gateScreen = ({
  route,
  children,
}: {
  route: RouteProp<StackParams>;
  children: ReactNode;
}) => guardScreen({ route, children: <CityGate route={route as Route}>{children}</CityGate> });
