import { io, type ManagerOptions, type Socket } from "socket.io-client";
import type { LiveEvents } from "@domain/events";
import type { Reservation } from "@domain/schemas/records";
import type { Invitation, SignedIn } from "@domain/schemas/accounts";
import type { NewReservationBody } from "@domain/schemas/requests";
import type { MemberRole, Status } from "@domain/vocabulary";
import { FRIDAY, guest, OWNER, PASSWORD } from "./fixtures";

export interface Reply<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

/** An outside client of the API, for tests, drills and benchmarks. A request reads "GET /venue". */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string
  ) {}

  async send<Body>(request: string, body?: unknown, headers = {}): Promise<Reply<Body>> {
    const [method, path] = request.split(" ");
    const response = await fetch(this.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { "content-type": "application/json" }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  /** The body of a reply that has to succeed. */
  async ask<Body>(request: string, body?: unknown): Promise<Body> {
    const reply = await this.send<Body>(request, body);
    if (reply.status >= 300) throw new Error(`${request}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  async signUp(email: string, fields = {}): Promise<SignedInClient> {
    const body = { email, password: PASSWORD, venueName: "Lale Lounge", ...fields };
    return new SignedInClient(this.url, await this.ask("POST /auth/signup", body));
  }

  async signIn(email: string, fields = {}): Promise<SignedInClient> {
    const body = { email, password: PASSWORD, ...fields };
    return new SignedInClient(this.url, await this.ask("POST /auth/signin", body));
  }

  /** Listeners that are added at once hear everything, since connecting takes a round trip. */
  socket(options: Partial<ManagerOptions> = {}): Socket<LiveEvents> {
    const auth = { token: this.token };
    return io(this.url, {
      auth,
      transports: ["websocket"],
      forceNew: true,
      reconnection: false,
      ...options,
    });
  }
}

export class SignedInClient extends Client {
  override readonly token: string;
  readonly member: SignedIn["member"];
  readonly venue: SignedIn["venue"];

  constructor(url: string, { token, member, venue }: SignedIn) {
    super(url, token);
    this.token = token;
    this.member = member;
    this.venue = venue;
  }

  async setCapacities(
    capacityNormal: number,
    capacityOkey: number,
    capacityGame: number
  ): Promise<void> {
    await this.ask("PATCH /venue", { capacityNormal, capacityOkey, capacityGame });
  }

  async book({
    status,
    ...fields
  }: Partial<NewReservationBody> & { status?: Status } = {}): Promise<Reservation> {
    const reservation = await this.ask<Reservation>("POST /reservations", guest(fields));
    return status ? this.setStatus(reservation, status) : reservation;
  }

  setStatus({ id }: Reservation, status: Status): Promise<Reservation> {
    return this.ask(`POST /reservations/${id}/status`, { status });
  }

  edit({ id }: Reservation, changes: object): Promise<Reservation> {
    return this.ask(`PATCH /reservations/${id}`, changes);
  }

  async remove({ id }: Reservation): Promise<void> {
    await this.ask(`DELETE /reservations/${id}`);
  }

  list(from = FRIDAY, to = from): Promise<Reservation[]> {
    return this.ask(`GET /reservations?from=${from}&to=${to}`);
  }

  /** Invites someone, and signs them in with the code. */
  async hire(role: MemberRole, email = `${role}@example.com`): Promise<SignedInClient> {
    const { code } = await this.ask<Invitation>("POST /members", { email, role });
    return this.signIn(email, { code });
  }
}

export function connected(socket: Socket): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.once("connect", resolve).once("connect_error", reject);
  });
}

/** Signs up a venue with the capacities 10 / 2 / 2. */
export async function openVenueAt(url: string, email = OWNER): Promise<SignedInClient> {
  const owner = await new Client(url).signUp(email);
  await owner.setCapacities(10, 2, 2);
  return owner;
}
