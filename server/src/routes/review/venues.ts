import { MAX_PHOTO_BYTES, PHOTO } from "@pulse/domain/rules/review";
import { IdParams } from "@pulse/domain/schemas/common";
import {
  PhotoQuery,
  VenueAnswer,
  VenueEdit,
  VenueFields,
  VenueMove,
  VenuePage,
  VenuesQuery,
} from "@pulse/domain/schemas/review-catalogue";
import { addPhoto, removePhoto } from "../../services/review/photos";
import {
  addVenue,
  editVenue,
  findVenues,
  moveVenues,
  setVenueStatus,
} from "../../services/review/venues";
import { done, DONE, reading, writing, type ReviewRoutes } from "./route";

const ONE_VENUE = { params: IdParams, response: { 200: VenueAnswer } };

export const venueRoutes: ReviewRoutes = (api) => {
  api.get(
    "/venues",
    reading({
      summary: "Find a city's venues, hidden ones too",
      querystring: VenuesQuery,
      response: { 200: VenuePage },
    }),
    ({ desk, query }) => findVenues(desk, query)
  );

  api.post(
    "/venues",
    writing("add_venue", {
      summary: "Add a venue",
      body: VenueFields,
      response: { 200: VenueAnswer },
    }),
    ({ desk, body }) => addVenue(desk, body)
  );

  api.patch(
    "/venues/:id",
    writing("edit_venue", { summary: "Correct a venue", body: VenueEdit, ...ONE_VENUE }),
    ({ desk, params, body }) => editVenue(desk, params.id, body)
  );

  api.post(
    "/venues/:id/hide",
    writing("hide_venue", { summary: "Take a venue out of decks and rankings", ...ONE_VENUE }),
    ({ desk, params }) => setVenueStatus(desk, params.id, "hidden")
  );

  api.post(
    "/venues/:id/unhide",
    writing("unhide_venue", { summary: "List a hidden venue again", ...ONE_VENUE }),
    ({ desk, params }) => setVenueStatus(desk, params.id, "active")
  );

  api.post(
    "/venues/move",
    writing("move_venues", {
      summary: "Move venues to another category",
      body: VenueMove,
      response: DONE,
    }),
    ({ desk, body }) => moveVenues(desk, body).then(done)
  );

  api.delete(
    "/venues/:id/photos",
    writing("remove_photo", { summary: "Remove a photo", querystring: PhotoQuery, ...ONE_VENUE }),
    ({ desk, params, query }) => removePhoto(desk, params.id, query.url)
  );
};

export const uploadRoutes: ReviewRoutes = (api) => {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser([...PHOTO.types], { parseAs: "buffer" }, (_request, file, finish) =>
    finish(null, file)
  );

  api.post(
    "/venues/:id/photos",
    {
      bodyLimit: MAX_PHOTO_BYTES,
      ...writing("add_photo", {
        summary: `Add a photo. The body is a JPEG, PNG or WebP file of up to ${PHOTO.maxMegabytes} MB`,
        ...ONE_VENUE,
      }),
    },
    ({ desk, params, body }) => addPhoto(desk, params.id, body as Buffer)
  );
};
