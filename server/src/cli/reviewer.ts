import { Command } from "commander";

export const reviewerCommand = new Command("reviewer");
