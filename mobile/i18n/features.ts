import * as account from "./strings/account";
import * as categories from "./strings/categories";
import * as checkIn from "./strings/checkIn";
import * as city from "./strings/city";
import * as common from "./strings/common";
import * as curators from "./strings/curators";
import * as discover from "./strings/discover";
import * as duel from "./strings/duel";
import * as how from "./strings/how";
import * as known from "./strings/known";
import * as picks from "./strings/picks";
import * as profile from "./strings/profile";
import * as questions from "./strings/questions";
import * as refusals from "./strings/refusals";
import * as report from "./strings/report";
import * as saved from "./strings/saved";
import * as search from "./strings/search";
import * as share from "./strings/share";
import * as suggest from "./strings/suggest";
import * as sync from "./strings/sync";
import * as top10 from "./strings/top10";
import * as venue from "./strings/venue";

/** Each feature's strings, read as `t("<feature>.<key>")`. */
export const features = {
  account,
  categories,
  checkIn,
  city,
  common,
  curators,
  discover,
  duel,
  how,
  known,
  picks,
  profile,
  questions,
  refusals,
  report,
  saved,
  search,
  share,
  suggest,
  sync,
  top10,
  venue,
};
