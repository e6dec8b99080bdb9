import type { Socket } from "node:net";
import type { FastifyReply } from "fastify";
import { groupBy } from "../infrastructure/collections";

interface Unread {
  client: number | string;
  socket: Socket;
  bytes: number;
}

const bytesOf = (answers: readonly Unread[]): number =>
  answers.reduce((sum, { bytes }) => sum + bytes, 0);

/** Answers stay in memory until their clients read them. Past `budget` bytes, the greediest is cut off. */
export class UnreadAnswers {
  private readonly answers = new Set<Unread>();
  private bytes = 0;

  constructor(private readonly budget: number) {}

  add({ request, raw }: FastifyReply, bytes: number): void {
    if (this.bytes + bytes > this.budget) this.makeRoom(bytes);
    const client = request.maybeCaller?.key ?? request.network?.name;
    const answer = { client, socket: request.raw.socket, bytes };
    this.answers.add(answer);
    this.bytes += bytes;
    raw.once("close", () => this.forget(answer));
  }

  private forget(answer: Unread): void {
    if (this.answers.delete(answer)) this.bytes -= answer.bytes;
  }

  private makeRoom(bytes: number): void {
    // An answer that never got its socket, as a pipelined one may not, hears of no close.
    for (const answer of this.answers) if (answer.socket.destroyed) this.forget(answer);
    const clients = [...groupBy(this.answers, ({ client }) => client).values()];
    for (const answers of clients.sort((a, b) => bytesOf(b) - bytesOf(a))) {
      if (this.bytes + bytes <= this.budget) return;
      for (const answer of answers) {
        answer.socket.destroy();
        this.forget(answer);
      }
    }
  }
}
