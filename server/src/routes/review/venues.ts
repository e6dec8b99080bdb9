import { MAX_PHOTO_BYTES, PHOTO } from "@pulse/domain/rules/review";
import { CityQuery, IdParams } from "@pulse/domain/schemas/common";
import {
  BatchAnswer,
  DistrictNames,
  PhotoQuery,
  VenueAnswer,
  VenueEdit,
  VenueFields,
  VenueMerge,
  VenueMove,
  VenuePage,
  VenueSelection,
  VenuesQuery,
} from "@pulse/domain/schemas/review-catalogue";
import { addPhoto, removePhoto } from "../../services/review/photos";
import {
  hideVenues,
  moveVenues,
  setVenueStatus,
  unhideVenues,
} from "../../services/review/venue-batches";
import { findVenues, listDistrictNames } from "../../services/review/venue-filter";
import { mergeVenues } from "../../services/review/venue-merge/merge";
import { addVenue, editVenue } from "../../services/review/venues";
import { reading, writing, type ReviewRoutes } from "./route";

const MANY_VENUES = { body: VenueSelection, response: { 200: BatchAnswer } };
const ONE_VENUE = { params: IdParams, response: { 200: VenueAnswer } };

export const venueRoutes: ReviewRoutes = (api) => {
  api.get(
    "/venues",
    reading({
      summary: "A city's venues by name, hidden ones too",
      querystring: VenuesQuery,
      response: { 200: VenuePage },
    }),
    ({ review, query }) => findVenues(review, query)
  );

  api.get(
    "/districts",
    reading({
      summary: "The districts that a city's venues name, hidden ones too",
      querystring: CityQuery,
      response: { 200: DistrictNames },
    }),
    ({ review, query }) => listDistrictNames(review, query.city)
  );

  api.post(
    "/venues",
    writing("add_venue", {
      summary: "Add a venue",
      body: VenueFields,
      response: { 200: VenueAnswer },
    }),
    ({ review, body }) => addVenue(review, body)
  );

  api.patch(
    "/venues/:id",
    writing("edit_venue", { summary: "Correct a venue", body: VenueEdit, ...ONE_VENUE }),
    ({ review, params, body }) => editVenue(review, params.id, body)
  );

  api.post(
    "/venues/:id/hide",
    writing("hide_venue", { summary: "Take a venue out of decks and rankings", ...ONE_VENUE }),
    ({ review, params }) => setVenueStatus(review, params.id, "hidden")
  );

  api.post(
    "/venues/:id/unhide",
    writing("unhide_venue", { summary: "List a hidden venue again", ...ONE_VENUE }),
    ({ review, params }) => setVenueStatus(review, params.id, "active")
  );

  api.post(
    "/venues/:id/merge",
    writing("merge_venue", {
      summary: "Merge a venue into a listed one, which gets its votes and answers to its id",
      body: VenueMerge,
      ...ONE_VENUE,
    }),
    ({ review, params, body }) => mergeVenues(review, params.id, body.into)
  );

  api.post(
    "/venues/move",
    writing("move_venues", {
      summary: "Move venues to another category",
      body: VenueMove,
      response: { 200: BatchAnswer },
    }),
    ({ review, body }) => moveVenues(review, body)
  );

  api.post(
    "/venues/hide",
    writing("hide_venues", { summary: "Hide venues", ...MANY_VENUES }),
    ({ review, body }) => hideVenues(review, body)
  );

  api.post(
    "/venues/unhide",
    writing("unhide_venues", {
      summary: "List venues again, but for those that would double a listed one",
      ...MANY_VENUES,
    }),
    ({ review, body }) => unhideVenues(review, body)
  );

  api.delete(
    "/venues/:id/photos",
    writing("remove_photo", { summary: "Remove a photo", querystring: PhotoQuery, ...ONE_VENUE }),
    ({ review, params, query }) => removePhoto(review, params.id, query.url)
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
    ({ review, params, body }) => addPhoto(review, params.id, body as Buffer)
  );
};
