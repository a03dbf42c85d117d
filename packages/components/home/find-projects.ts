import type { ProjectSummary } from "@/packages/store/library";

export const PROJECT_ORDERS = ["recent", "name", "longest"] as const;
export type ProjectOrder = (typeof PROJECT_ORDERS)[number];

/** Without case or accents, so that "cafe" finds "Café". */
function plain(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Those whose name holds every word of the search. */
export function findProjects<Project extends ProjectSummary>(
  projects: readonly Project[],
  search: string,
  order: ProjectOrder,
  language: string,
): Project[] {
  const words = plain(search).split(/\s+/).filter(Boolean);
  const found = projects.filter(({ name }) => words.every((word) => plain(name).includes(word)));
  if (order === "recent") return found.sort((a, b) => b.updatedAtMs - a.updatedAtMs);
  if (order === "longest") return found.sort((a, b) => b.durationMs - a.durationMs);
  const collator = new Intl.Collator(language, { numeric: true });
  return found.sort((a, b) => collator.compare(a.name, b.name));
}
