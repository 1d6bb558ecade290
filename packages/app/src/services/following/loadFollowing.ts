import type { Services } from "../types";

export function loadFollowing({ stores }: Services): void {
  stores.following.setState({ route: null });
}
