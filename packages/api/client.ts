import { ApiError } from "./api-error";
import { refusalSchema } from "./refusals";
import type { ParamsOf, ReplyOf, Route, SentBodyOf } from "./route";
import { ROUTES, type RouteName, type Routes } from "./routes";

const TIMEOUT_MS = 15_000;
/** For the routes that carry whole documents. */
const LONG_TIMEOUT_MS = 180_000;
const LONG_ROUTES: RouteName[] = ["project", "saveProject", "downloadData"];

/** A route's `:params` by name, and its `body`. */
export type Input<Name extends RouteName> = ParamsOf<Routes[Name]> &
  (SentBodyOf<Routes[Name]> extends undefined ? unknown : { body: SentBodyOf<Routes[Name]> });
export type Reply<Name extends RouteName> = ReplyOf<Routes[Name]>;

export interface Endpoint {
  baseUrl: string;
  token?: string;
  signal?: AbortSignal;
}

export function pathOf(route: Route, params: object): string {
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(Reflect.get(params, name)));
}

/** Calls a route and checks its reply, or throws an ApiError. */
export async function callRoute<Name extends RouteName>(
  { baseUrl, token, signal }: Endpoint,
  name: Name,
  input: Input<Name>,
): Promise<Reply<Name>> {
  const route: Route = ROUTES[name];
  // A guest never gets this far, and so never loads it.
  const { default: axios } = await import("axios");
  const { data } = await axios
    .request({
      baseURL: baseUrl,
      url: pathOf(route, input),
      method: route.method,
      data: (input as { body?: unknown }).body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: LONG_ROUTES.includes(name) ? LONG_TIMEOUT_MS : TIMEOUT_MS,
      signal,
    })
    .catch((error: { response?: { data: unknown } }) => {
      throw new ApiError(refusalSchema.safeParse(error.response?.data).data);
    });
  const reply = route.reply?.safeParse(data);
  if (reply?.error) throw new ApiError();
  return reply?.data as Reply<Name>;
}
