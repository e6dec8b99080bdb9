import type { Done } from "@pulse/domain/schemas/common";
import type { CityEdit, NewCity } from "@pulse/domain/schemas/review-catalogue";
import type { Client } from "../client";
import { fetchCities } from "../directory";

export const cityCalls = (client: Client) => ({
  list: () => fetchCities(client),
  add: (city: NewCity) => client.post<Done>("/review/cities", city),
  edit: (slug: string, edit: CityEdit) => client.put<Done>(`/review/cities/${slug}`, edit),
  launch: (slug: string) => client.post<Done>(`/review/cities/${slug}/launch`),
  unlaunch: (slug: string) => client.post<Done>(`/review/cities/${slug}/unlaunch`),
  remove: (slug: string) => client.delete<Done>(`/review/cities/${slug}`),
});
