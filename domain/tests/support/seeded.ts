export { seeded } from "../../rules/random";
